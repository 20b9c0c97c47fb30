import { array, boolean, object, string, type ObjectSchema } from 'yup';

import type { IsoDate } from '../dates/isoDate';
import type { DocumentCategory } from '../documents/documentFields';

export const MAX_PAGE_COUNT = 4;
export const MAX_EXTRACTION_BYTE_COUNT = 6_000_000;

export interface ExtractDocumentRequest {
  hasConsent: boolean;
  pages: { mimeType: string; contentBase64: string }[];
}

const pageSchema = object({
  mimeType: string().oneOf(['image/jpeg', 'image/png', 'application/pdf']).required(),
  contentBase64: string().strict().required(),
});

export const extractDocumentRequestSchema: ObjectSchema<ExtractDocumentRequest> = object({
  hasConsent: boolean().required(),
  pages: array(pageSchema.required()).min(1).max(MAX_PAGE_COUNT).required(),
});

/** A field that was not read is `null`. */
export interface ExtractedFields {
  name: string | null;
  category: DocumentCategory | null;
  number: string | null;
  issuer: string | null;
  issueDate: IsoDate | null;
  expiryDate: IsoDate | null;
  noExpiry: boolean | null;
}

export interface AmbiguousField {
  field: 'issueDate' | 'expiryDate';
  rawText: string;
  candidates: IsoDate[];
}

export interface ExtractionResult {
  fields: ExtractedFields;
  /** 0 to 1 for each field that was read. */
  fieldConfidence: Partial<Record<keyof ExtractedFields, number>>;
  ambiguousFields: AmbiguousField[];
  /** The minimum of `fieldConfidence`, or 0. */
  confidence: number;
}

/** Review highlights a field whose confidence is below this value. */
export const CONFIDENCE_THRESHOLD = 0.6;

/** `details.reason` values with which a retry of the same pages cannot succeed. */
export const EXTRACTION_FAILURE_REASONS = [
  'invalidRequest',
  'uploadTooLarge',
  'imageUnreadable',
  'pdfPasswordProtected',
  'pdfDamaged',
] as const;

export type ExtractionFailureReason = (typeof EXTRACTION_FAILURE_REASONS)[number];
