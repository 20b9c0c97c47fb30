import type { IsoDate } from '../dates/isoDate';

/** In display order. */
export const DOCUMENT_CATEGORIES = [
  'medical',
  'stcw',
  'coc',
  'flagEndorsement',
  'passport',
  'seamansBook',
  'visa',
  'other',
] as const;

export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

export const MAX_NAME_LENGTH = 120;
export const MAX_NUMBER_LENGTH = 40;
export const MAX_ISSUER_LENGTH = 120;
export const MIN_ALERT_WINDOW_DAYS = 7;
export const MAX_ALERT_WINDOW_DAYS = 365;

export const DEFAULT_ALERT_WINDOW_DAYS: Record<DocumentCategory, number> = {
  medical: 90,
  stcw: 180,
  coc: 60,
  flagEndorsement: 90,
  passport: 60,
  seamansBook: 60,
  visa: 42,
  other: 60,
};

/** The fields that the user edits. */
export interface DocumentFields {
  /** Empty only while a scan waits for extraction or review. */
  name: string;
  category: DocumentCategory;
  number: string | null;
  issuer: string | null;
  issueDate: IsoDate | null;
  expiryDate: IsoDate | null;
  noExpiry: boolean;
  alertWindowDays: number;
}

export function pickDocumentFields(document: DocumentFields): DocumentFields {
  const { name, category, number, issuer, issueDate, expiryDate, noExpiry, alertWindowDays } =
    document;
  return { name, category, number, issuer, issueDate, expiryDate, noExpiry, alertWindowDays };
}
