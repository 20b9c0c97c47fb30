import type { Rank } from '../../../../src/lib/seaService/ranks';
import { VESSEL_TYPE_KEYWORDS } from '../../../../src/lib/seaService/vesselTypeKeywords';
import { VESSEL_TYPES, type VesselType } from '../../../../src/lib/seaService/voyage';
import { getTermText, hasConcept, hasKind, listValues, type Term } from '../lexicon/term';
import { tokenizeText } from '../lexicon/tokenizeText';

/** The voyage fields that a question names. An empty list does not restrict its field. */
export interface VoyageFilter {
  ranks: Rank[];
  /** The normalised words for `ranks`, which can equal a rank that the user typed into a voyage. */
  rankTexts: string[];
  vesselTypes: VesselType[];
  /** Whether a word such as "LNG" names only a part of one of `vesselTypes`. */
  hasVesselSubtype: boolean;
  flags: string[];
  vesselNames: string[];
}

const VESSEL_SUBTYPE_TOKENS = VESSEL_TYPES.flatMap((vesselType) =>
  VESSEL_TYPE_KEYWORDS[vesselType].filter((keyword) => !keyword.startsWith(vesselType)),
).flatMap(tokenizeText);

function isVesselSubtype(term: Term): boolean {
  return (
    hasKind(term, 'vesselType') &&
    (hasConcept(term, 'vesselSubtype') ||
      term.tokens.some((token) => VESSEL_SUBTYPE_TOKENS.includes(token)))
  );
}

/** Returns the vessels whose names contain the most of the typed name words. */
function findVesselNames(terms: readonly Term[]): string[] {
  const matchCounts = new Map<string, number>();
  for (const name of terms.flatMap((term) => listValues([term], 'vesselName'))) {
    matchCounts.set(name, (matchCounts.get(name) ?? 0) + 1);
  }
  const maxMatchCount = Math.max(...matchCounts.values());
  return [...matchCounts.keys()].filter((name) => matchCounts.get(name) === maxMatchCount);
}

/** A country is a flag beside a word for a flag or a ship. Otherwise it may be a joining port. */
function findFlags(terms: readonly Term[]): string[] {
  const contentTerms = terms.filter((term) => !hasConcept(term, 'stopWord', 'particle'));
  const flagTerms = contentTerms.filter((_term, index) =>
    [contentTerms[index - 1], contentTerms[index + 1]].some(
      (term) => hasConcept(term, 'flag', 'vessel') || hasKind(term, 'vesselType'),
    ),
  );
  return listValues(flagTerms, 'country');
}

export function findVoyageFilter(terms: readonly Term[]): VoyageFilter {
  return {
    ranks: listValues(terms, 'rank'),
    rankTexts: terms.filter((term) => hasKind(term, 'rank')).map(getTermText),
    vesselTypes: listValues(terms, 'vesselType'),
    hasVesselSubtype: terms.some(isVesselSubtype),
    flags: findFlags(terms),
    vesselNames: findVesselNames(terms),
  };
}
