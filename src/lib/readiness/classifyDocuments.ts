import {
  getCatalogueEntry,
  type CatalogueEntry,
  type CatalogueId,
} from '../catalogue/documentCatalogue';
import { findCatalogueEntry } from '../catalogue/findCatalogueEntry';
import { compareDates, MAX_DATE, MIN_DATE, type IsoDate } from '../dates/isoDate';
import type { DocumentCategory, DocumentFields } from '../documents/documentFields';
import { normalizeForSearch } from '../text/normalizeText';
import { createIssuingCountryFinder } from './createIssuingCountryFinder';

export interface ClassifiedDocument<Document> {
  document: Document;
  catalogueId: CatalogueId | null;
  /** ISO 3166-1 alpha-2 code. It is determined only for the types that a flag state issues. */
  issuingCountry: string | null;
}

/** Unrelated names contain these types' aliases ("Passport photos", "Driving licence"). */
const CATEGORY_DEPENDENT_IDS: readonly CatalogueId[] = [
  'passport',
  'medicalFitness',
  'certificateOfCompetency',
  'flagEndorsement',
];

/** These names have the type's category, but do not meet a requirement for that type. */
const NON_QUALIFYING_NAME_PATTERNS: Partial<Record<CatalogueId, RegExp>> = {
  medicalFitness: /vaccin|insurance|covid|dental/i,
  flagEndorsement: /\b(gmdss|goc|tanker|sso|security)\b/i,
};

/** The type of a document whose name is not in the catalogue, such as a licence named "Master". */
const DEFAULT_IDS: Partial<Record<DocumentCategory, CatalogueId>> = {
  coc: 'certificateOfCompetency',
  flagEndorsement: 'flagEndorsement',
  seamansBook: 'seamansBook',
};

const FLAG_STATE_CATEGORIES: readonly DocumentCategory[] = [
  'coc',
  'flagEndorsement',
  'seamansBook',
];
const REVALIDATED_CATEGORIES: readonly DocumentCategory[] = ['coc', 'flagEndorsement', 'passport'];

/** The parts of a name that prevent an abbreviation from matching, as in "H.V." and "PP (new)". */
const NAME_QUALIFIER_PATTERN = /\.|\(.*?\)|\b(?:new|old|\d{4})\b/gi;

function isEntryPlausible(entry: CatalogueEntry, { name, category }: DocumentFields): boolean {
  if (entry.category === category) return true;
  // An endorsement is named after the certificate that it endorses.
  if (category === 'flagEndorsement') return false;
  if (!CATEGORY_DEPENDENT_IDS.includes(entry.id)) return true;
  return [entry.title, ...entry.aliases].map(normalizeForSearch).includes(normalizeForSearch(name));
}

function findDocumentType(document: DocumentFields): CatalogueEntry | null {
  const entry =
    findCatalogueEntry(document.name) ??
    findCatalogueEntry(document.name.replace(NAME_QUALIFIER_PATTERN, ''));
  const id = entry && isEntryPlausible(entry, document) ? entry.id : DEFAULT_IDS[document.category];
  if (!id || NON_QUALIFYING_NAME_PATTERNS[id]?.test(document.name)) return null;
  return getCatalogueEntry(id);
}

/**
 * An original certificate often has no expiry while its refresher or endorsement has one. For a
 * type that must be revalidated, a dated document therefore takes precedence over an undated one.
 */
function getSortDate(document: DocumentFields, entry: CatalogueEntry | null): IsoDate {
  if (!document.noExpiry) return document.expiryDate ?? MIN_DATE;
  const requiresRevalidation =
    entry !== null &&
    (entry.refresherYears !== undefined ||
      entry.id === 'medicalFitness' ||
      REVALIDATED_CATEGORIES.includes(entry.category));
  return requiresRevalidation ? MIN_DATE : MAX_DATE;
}

/** Assigns a catalogue type to each of `documents` and orders them by validity, longest first. */
export function classifyDocuments<Document extends DocumentFields>(
  documents: readonly Document[],
): ClassifiedDocument<Document>[] {
  const findIssuingCountry = createIssuingCountryFinder();
  return documents
    .map((document) => {
      const entry = findDocumentType(document);
      const isFromFlagState = entry !== null && FLAG_STATE_CATEGORIES.includes(entry.category);
      return {
        document,
        catalogueId: entry?.id ?? null,
        issuingCountry: isFromFlagState ? findIssuingCountry(document) : null,
        sortDate: getSortDate(document, entry),
      };
    })
    .sort((first, second) => compareDates(second.sortDate, first.sortDate));
}
