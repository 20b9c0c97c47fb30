import type { CatalogueId } from '../catalogue/documentCatalogue';
import { findCatalogueEntry } from '../catalogue/findCatalogueEntry';
import { normalizeForSearch } from '../text/normalizeText';
import type { DocumentFields } from './documentFields';

type SearchableDocument = Pick<DocumentFields, 'name' | 'number' | 'category'>;

const SEPARATOR_PATTERN = /[\s\-–/.'’]/g;

export function toComparableText(text: string): string {
  return normalizeForSearch(text).replace(SEPARATOR_PATTERN, '');
}

/** A flag state's book has the same abbreviations as the national one. */
function findTypeId(name: string): CatalogueId | undefined {
  const id = findCatalogueEntry(name)?.id;
  return id === 'flagSeamansBook' ? 'seamansBook' : id;
}

/** Returns a predicate for the type that `term` abbreviates, such as "stcw", "cdc" or "pscrb". */
function createTypeMatcher(term: string): (document: SearchableDocument) => boolean {
  const entry = findCatalogueEntry(term);
  return ({ name, category }) =>
    category === term || (category === entry?.category && findTypeId(name) === entry.id);
}

/** Matches each word of `query` to the name, number or type, ignoring case, accents and separators. */
export function searchDocuments<Document extends SearchableDocument>(
  documents: readonly Document[],
  query: string,
): readonly Document[] {
  const terms = query.split(/\s+/).map(toComparableText).filter(Boolean);
  if (terms.length === 0) return documents;
  const criteria = terms.map((term) => ({ term, matchesType: createTypeMatcher(term) }));
  return documents.filter((document) => {
    const text = toComparableText(`${document.name}|${document.number ?? ''}`);
    return criteria.every(({ term, matchesType }) => text.includes(term) || matchesType(document));
  });
}
