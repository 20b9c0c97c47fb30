import {
  getCatalogueEntry,
  type CatalogueId,
} from '../../../../src/lib/catalogue/documentCatalogue';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import {
  getTermText,
  hasConcept,
  hasKind,
  isUnknownTerm,
  listValues,
  type Term,
} from '../lexicon/term';

/** The words with which a question refers to one kind of document. */
export interface DocumentMention {
  tokens: string[];
  catalogueIds: CatalogueId[];
  /** Set when the mention names a whole category, such as "visa". */
  category: DocumentCategory | null;
  /** The words that the document's name must contain. */
  nameTokens: string[];
  countries: string[];
  /** Whether an unknown word, a rank ("master licence") or a vessel type may name another document. */
  hasUnknownQualifier: boolean;
}

interface TermGroup {
  terms: Term[];
  firstIndex: number;
  lastIndex: number;
}

export function isDocumentTerm(term: Term): boolean {
  // A certificate's alias can also be a rank ("Chief Mate"), and its name can contain a vessel's.
  if (hasKind(term, 'rank', 'vesselName')) return false;
  return (
    hasKind(term, 'catalogueId', 'category', 'documentName') || hasConcept(term, 'otherDocument')
  );
}

/** Returns whether `term` only classifies `specificTerm`, as in "Schengen visa" or "GMDSS licence". */
function isClassifierOf(term: Term, specificTerm: Term): boolean {
  const specificIds = listValues([specificTerm], 'catalogueId');
  const [category] = listValues([term], 'category');
  if (specificIds.length === 0 || hasConcept(specificTerm, 'document')) return false;
  return (
    hasConcept(term, 'document') ||
    specificIds.some((id) => getCatalogueEntry(id).category === category)
  );
}

function isSameMention(first: Term, second: Term): boolean {
  const areBothCatalogued = [first, second].every((term) =>
    hasKind(term, 'catalogueId', 'category'),
  );
  const areBothCourses = [first, second].every(
    (term) => listValues([term], 'category')[0] === 'stcw',
  );
  return (
    !areBothCatalogued ||
    areBothCourses ||
    isClassifierOf(first, second) ||
    isClassifierOf(second, first)
  );
}

function groupDocumentTerms(terms: readonly Term[]): TermGroup[] {
  const groups: TermGroup[] = [];
  for (const [index, term] of terms.entries()) {
    if (!isDocumentTerm(term)) continue;
    const group = groups.at(-1);
    if (group?.lastIndex === index - 1 && group.terms.some((other) => isSameMention(other, term))) {
      group.terms.push(term);
      group.lastIndex = index;
    } else {
      groups.push({ terms: [term], firstIndex: index, lastIndex: index });
    }
  }
  return groups;
}

function findNearestGroup(groups: readonly TermGroup[], index: number): TermGroup | undefined {
  const distances = groups.map((group) =>
    Math.max(group.firstIndex - index, index - group.lastIndex),
  );
  return groups[distances.indexOf(Math.min(...distances))];
}

export function findDocumentMentions(questionTerms: readonly Term[]): DocumentMention[] {
  const terms = questionTerms.filter(
    (term) => !hasConcept(term, 'particle') || getTermText(term) === ',',
  );
  const groups = groupDocumentTerms(terms);
  const countryGroups = terms.map((term, index) =>
    hasKind(term, 'country') ? findNearestGroup(groups, index) : undefined,
  );

  return groups.map((group) => {
    const specificTerms = group.terms.filter(
      (term) => !group.terms.some((other) => other !== term && isClassifierOf(term, other)),
    );
    const nameTerms = group.terms.filter((term) => !hasKind(term, 'catalogueId', 'category'));
    const countryTerms = terms.filter((_term, index) => countryGroups[index] === group);
    const adjacentTerms = [terms[group.firstIndex - 1], terms[group.lastIndex + 1]];
    const unknownTerms = adjacentTerms.filter(isUnknownTerm);
    // Beside a word for a whole class, as in "pilot licence", an unknown word is part of the name.
    const isGeneric = group.terms.every(
      (term) => hasKind(term, 'category') || hasConcept(term, 'document'),
    );
    return {
      tokens: specificTerms.flatMap(({ tokens }) => tokens),
      catalogueIds: listValues(specificTerms, 'catalogueId'),
      category: listValues(specificTerms, 'category')[0] ?? null,
      nameTokens: (isGeneric ? unknownTerms : nameTerms).flatMap((term) => term?.tokens ?? []),
      countries: listValues(countryTerms, 'country'),
      hasUnknownQualifier:
        unknownTerms.length > 0 || hasKind(adjacentTerms[0], 'rank', 'vesselType'),
    };
  });
}
