import { normalizeForSearch } from '../text/normalizeText';
import type { DocumentFields } from './documentFields';

type SearchableDocument = Pick<DocumentFields, 'name' | 'number'>;

const SEPARATOR_PATTERN = /[\s\-–/.'’]/g;

export function toComparableText(text: string): string {
  return normalizeForSearch(text).replace(SEPARATOR_PATTERN, '');
}

/** Matches each word of `query` in the name or number, ignoring case, accents and separators. */
export function searchDocuments<Document extends SearchableDocument>(
  documents: readonly Document[],
  query: string,
): readonly Document[] {
  const terms = query.split(/\s+/).map(toComparableText).filter(Boolean);
  if (terms.length === 0) return documents;
  return documents.filter(({ name, number }) => {
    const text = toComparableText(`${name}|${number ?? ''}`);
    return terms.every((term) => text.includes(term));
  });
}
