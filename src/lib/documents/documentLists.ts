import { compareDates, MAX_DATE, type IsoDate } from '../dates/isoDate';
import { DOCUMENT_CATEGORIES, type DocumentCategory } from './documentFields';
import { getDocumentStatus, hasExpiryDate, isCurrentDocument } from './documentStatus';
import type { VaultDocument } from './vaultDocument';

/** In display order. Only `archived` includes archived documents. */
export const DOCUMENT_FILTERS = [
  'all',
  'expired',
  'expiring',
  'pendingExtraction',
  'valid',
  'noExpiry',
  'archived',
] as const;

export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

interface DocumentSection {
  /** `newScans` holds the scans that have no name or category yet. */
  key: DocumentCategory | 'newScans';
  data: VaultDocument[];
}

const SECTION_KEYS = ['newScans', ...DOCUMENT_CATEGORIES] as const;

function compareByExpiry(first: VaultDocument, second: VaultDocument): number {
  const dateOrder = compareDates(first.expiryDate ?? MAX_DATE, second.expiryDate ?? MAX_DATE);
  if (dateOrder !== 0 || first.name === second.name) return dateOrder;
  // `localeCompare` makes one platform call per comparison on Hermes.
  return first.name < second.name ? -1 : 1;
}

export function groupDocumentsByFilter(
  documents: readonly VaultDocument[],
  currentDate: IsoDate,
): Record<DocumentFilter, VaultDocument[]> {
  const groups: Record<DocumentFilter, VaultDocument[]> = {
    all: documents.filter(isCurrentDocument),
    expired: [],
    expiring: [],
    pendingExtraction: [],
    valid: [],
    noExpiry: [],
    archived: documents.filter((document) => !isCurrentDocument(document)),
  };
  for (const document of groups.all) {
    groups[getDocumentStatus(document, currentDate)].push(document);
  }
  return groups;
}

/** Returns the non-empty sections, each ordered by expiry date. */
export function groupDocumentsByCategory(documents: readonly VaultDocument[]): DocumentSection[] {
  return SECTION_KEYS.map((key) => ({
    key,
    data: documents
      .filter(({ name, category }) => key === (name === '' ? 'newScans' : category))
      .sort(compareByExpiry),
  })).filter(({ data }) => data.length > 0);
}

/** Returns the current documents that have an expiry date, earliest first. */
function listDocumentsByExpiry(documents: readonly VaultDocument[]) {
  return documents.filter(isCurrentDocument).filter(hasExpiryDate).sort(compareByExpiry);
}

/** Divides the result of `listDocumentsByExpiry` at `currentDate`. */
export function partitionByExpiry(documents: readonly VaultDocument[], currentDate: IsoDate) {
  const datedDocuments = listDocumentsByExpiry(documents);
  return {
    expiredDocuments: datedDocuments.filter(({ expiryDate }) => expiryDate < currentDate),
    unexpiredDocuments: datedDocuments.filter(({ expiryDate }) => expiryDate >= currentDate),
  };
}

/** A document is valid on its expiry date, so one that expires on `plannedSignOff` is excluded. */
export function expiresBeforeSignOff(
  expiryDate: IsoDate,
  plannedSignOff: IsoDate | null,
  currentDate: IsoDate,
): boolean {
  return plannedSignOff !== null && currentDate <= expiryDate && expiryDate < plannedSignOff;
}
