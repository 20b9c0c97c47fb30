import { array, boolean, mixed, number, object, string } from 'yup';

import {
  MAX_ALERT_WINDOW_DAYS,
  MAX_ISSUER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NUMBER_LENGTH,
  MIN_ALERT_WINDOW_DAYS,
} from '../documents/documentFields';
import { MAX_DOCUMENT_COUNT } from '../documents/vaultDocument';
import { MAX_RANK_LENGTH } from '../seaService/ranks';
import { MAX_VOYAGE_COUNT, MAX_VOYAGE_TEXT_LENGTH } from '../seaService/voyage';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalDateSchema,
  requiredDateSchema,
} from '../validation/fieldSchemas';
import {
  categorySchema,
  contractMonthsSchema,
  vesselTypeSchema,
} from '../validation/recordFieldSchemas';

function isStringRecord(value: unknown): value is Record<string, string> {
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.values(value).every((entry) => typeof entry === 'string')
  );
}

const optionalRankSchema = createOptionalTextSchema(MAX_RANK_LENGTH);
const flagSchema = createOptionalTextSchema(2);

// Each extraction field is `null` for a scan that has not been read.
const documentSchema = object({
  id: string(),
  name: string().max(MAX_NAME_LENGTH).ensure(),
  category: categorySchema.transform((category: unknown) => category ?? 'other').required(),
  number: createOptionalTextSchema(MAX_NUMBER_LENGTH),
  issuer: createOptionalTextSchema(MAX_ISSUER_LENGTH),
  issueDate: optionalDateSchema,
  expiryDate: optionalDateSchema,
  noExpiry: boolean()
    .transform((noExpiry: unknown) => noExpiry ?? false)
    .required(),
  alertWindowDays: number().min(MIN_ALERT_WINDOW_DAYS).max(MAX_ALERT_WINDOW_DAYS).required(),
});

const voyageSchema = object({
  vesselName: createRequiredTextSchema(MAX_VOYAGE_TEXT_LENGTH),
  vesselType: vesselTypeSchema.required(),
  flag: flagSchema,
  rank: createRequiredTextSchema(MAX_RANK_LENGTH),
  signOn: requiredDateSchema,
  signOff: optionalDateSchema,
  plannedSignOff: optionalDateSchema,
});

const plannedContractSchema = object({
  signOn: requiredDateSchema,
  contractMonths: contractMonthsSchema,
  rank: optionalRankSchema,
  vesselType: vesselTypeSchema.nullable().default(null),
  flag: flagSchema,
});

export const vaultSummarySchema = object({
  currentRank: optionalRankSchema,
  documents: array(documentSchema.required()).max(MAX_DOCUMENT_COUNT).required(),
  voyages: array(voyageSchema.required()).max(MAX_VOYAGE_COUNT).required(),
  targetRank: optionalRankSchema,
  plannedContract: plannedContractSchema.nullable().default(null),
  dismissedRequirementIds: array(string().required()).default([]),
  linkedDocumentIds: mixed(isStringRecord).default({}),
});
