import type { CatalogueId } from '../../../../src/lib/catalogue/documentCatalogue';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import type { Rank } from '../../../../src/lib/seaService/ranks';
import type { VesselType } from '../../../../src/lib/seaService/voyage';
import type { Concept } from '../vocabulary/concepts';

interface MeaningValues {
  concept: Concept;
  catalogueId: CatalogueId;
  category: DocumentCategory;
  rank: Rank;
  vesselType: VesselType;
  country: string;
  number: number;
  month: number;
  documentName: string;
  vesselName: string;
}

export type MeaningKind = keyof MeaningValues;

export interface Meaning<Kind extends MeaningKind = MeaningKind> {
  kind: Kind;
  value: MeaningValues[Kind];
}

/** One or more consecutive tokens of a question. */
export interface Term {
  tokens: string[];
  /** Empty for digits and for a word that no lexicon contains. */
  meanings: readonly Meaning[];
}

/** Returns the distinct values of `kind` that `terms` have. */
export function listValues<Kind extends MeaningKind>(
  terms: readonly (Term | undefined)[],
  kind: Kind,
): MeaningValues[Kind][] {
  const values = terms
    .flatMap((term) => term?.meanings ?? [])
    .filter((meaning): meaning is Meaning<Kind> => meaning.kind === kind)
    .map(({ value }) => value);
  return [...new Set(values)];
}

export function hasKind(term: Term | undefined, ...kinds: MeaningKind[]): boolean {
  return term?.meanings.some(({ kind }) => kinds.includes(kind)) ?? false;
}

export function hasConcept(term: Term | undefined, ...concepts: Concept[]): boolean {
  return concepts.some((concept) =>
    term?.meanings.some(({ kind, value }) => kind === 'concept' && value === concept),
  );
}

export function getTermText(term: Term | undefined): string {
  return term?.tokens.join(' ') ?? '';
}

export function isNumericTerm(term: Term | undefined): boolean {
  return term?.meanings.length === 0 && /^\d/.test(getTermText(term));
}

export function isUnknownTerm(term: Term | undefined): boolean {
  return term?.meanings.length === 0 && !isNumericTerm(term);
}
