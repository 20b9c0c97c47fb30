// These schemas check types and limits, not the forms' rules: an export also holds unreviewed scans.
import { array, boolean, lazy, number, object, string } from 'yup';

import { EXTRACTION_FAILURE_REASONS, MAX_PAGE_COUNT } from '../callables/extractDocument';
import {
  DOCUMENT_CATEGORIES,
  MAX_ISSUER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NUMBER_LENGTH,
} from '../documents/documentFields';
import { LANGUAGES } from '../localization/languages';
import { RECORD_ID_PATTERN } from '../records/vaultRecord';
import { MAX_RANK_LENGTH } from '../seaService/ranks';
import { MAX_VOYAGE_TEXT_LENGTH } from '../seaService/voyage';
import { optionalDateSchema, requiredDateSchema } from '../validation/fieldSchemas';
import {
  alertWindowDaysSchema,
  categorySchema,
  contractMonthsSchema,
  vesselTypeSchema,
} from '../validation/recordFieldSchemas';

// An id becomes a file name and a Firestore path segment.
const idSchema = string().required().matches(RECORD_ID_PATTERN);
const instantSchema = string()
  .datetime()
  .test({ skipAbsent: true, test: (text) => !Number.isNaN(Date.parse(text ?? '')) });
const textSchema = string().nullable();
const quantitySchema = number().min(0).nullable();

function createDictionarySchema(valueSchema: typeof textSchema | typeof quantitySchema) {
  return lazy((dictionary?: object | null) =>
    object(
      Object.fromEntries(Object.keys(dictionary ?? {}).map((key) => [key, valueSchema])),
    ).required(),
  );
}

const extractionResultSchema = object({
  fields: object({
    name: textSchema.defined(),
    category: categorySchema.nullable().defined(),
    number: textSchema.defined(),
    issuer: textSchema.defined(),
    issueDate: optionalDateSchema.defined(),
    expiryDate: optionalDateSchema.defined(),
    noExpiry: boolean().nullable().defined(),
  }).required(),
  fieldConfidence: createDictionarySchema(quantitySchema),
  ambiguousFields: array(
    object({
      field: string().oneOf(['issueDate', 'expiryDate']).required(),
      rawText: string().defined(),
      candidates: array(requiredDateSchema).required(),
    }).required(),
  ).required(),
  confidence: number().required(),
});

export const exportedDocumentSchema = object({
  id: idSchema,
  updatedAt: instantSchema.required(),
  name: string().max(MAX_NAME_LENGTH).defined(),
  category: categorySchema.required(),
  number: textSchema.max(MAX_NUMBER_LENGTH),
  issuer: textSchema.max(MAX_ISSUER_LENGTH),
  issueDate: optionalDateSchema,
  expiryDate: optionalDateSchema.defined(),
  noExpiry: boolean().required(),
  alertWindowDays: alertWindowDaysSchema,
  imageIds: array(idSchema).max(MAX_PAGE_COUNT).required(),
  scanMimeType: string().oneOf(['image/jpeg', 'application/pdf']).required(),
  extractionState: string().oneOf(['none', 'queued', 'needsReview']),
  extractionResult: extractionResultSchema.nullable(),
  extractionFailure: string().oneOf(EXTRACTION_FAILURE_REASONS).nullable(),
  extractionConfidence: quantitySchema,
  archivedAt: instantSchema.nullable(),
  predecessorId: idSchema.nullable(),
}).required();

export const exportedVoyageSchema = object({
  id: idSchema,
  updatedAt: instantSchema.required(),
  vesselName: string().max(MAX_VOYAGE_TEXT_LENGTH).defined(),
  vesselType: vesselTypeSchema.required(),
  flag: textSchema,
  rank: string().max(MAX_RANK_LENGTH).defined(),
  signOn: requiredDateSchema,
  signOff: optionalDateSchema,
  plannedSignOff: optionalDateSchema,
  imo: textSchema,
  company: textSchema.max(MAX_VOYAGE_TEXT_LENGTH),
  grossTonnage: quantitySchema,
  deadweightTonnage: quantitySchema,
  engineType: textSchema.max(MAX_VOYAGE_TEXT_LENGTH),
  enginePowerKw: quantitySchema,
}).required();

export const exportedScanSchema = object({
  imageId: idSchema,
  path: string().required(),
  byteCount: number().integer().min(0).required(),
  crc32: number().integer().min(0).required(),
}).required();

const exportedProfileSchema = object({
  updatedAt: instantSchema.required(),
  createdAt: instantSchema.nullable(),
  language: string().oneOf(LANGUAGES).nullable(),
  displayName: textSchema,
  nationality: textSchema,
  birthDate: optionalDateSchema,
  currentRank: textSchema,
  desiredRank: textSchema,
  availabilityDate: optionalDateSchema,
  phoneNumber: textSchema,
  contactEmail: textSchema,
  address: textSchema,
  nearestAirport: textSchema,
  spokenLanguages: textSchema,
  education: textSchema,
  nextOfKin: textSchema,
  dismissedRequirementIds: array(string().required()),
  linkedDocumentIds: createDictionarySchema(textSchema),
  defaultAlertWindowDays: object(
    Object.fromEntries(DOCUMENT_CATEGORIES.map((category) => [category, alertWindowDaysSchema])),
  ),
  targetRank: textSchema,
  plannedContract: object({
    signOn: requiredDateSchema,
    contractMonths: contractMonthsSchema,
    rank: textSchema.defined(),
    vesselType: vesselTypeSchema.nullable().defined(),
    flag: textSchema.defined(),
  }).nullable(),
  hiddenCvSectionIds: array(string().required()),
  isCvInInterfaceLanguage: boolean(),
}).required();

/** The elements of the three long lists are validated separately, in batches. */
export const manifestSchema = object({
  exportedAt: instantSchema.required(),
  userId: string().required(),
  profile: exportedProfileSchema,
  documents: array().required(),
  voyages: array().required(),
  scans: array().required(),
  missingImageIds: array(idSchema).required(),
}).required();
