import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { Language } from '../../../../src/lib/localization/languages';
import { hasConcept, hasKind, isUnknownTerm, listValues, type Term } from '../lexicon/term';
import type { Concept } from '../vocabulary/concepts';
import { disambiguateTerms } from './disambiguateTerms';
import { findDocumentMentions } from './findDocumentMentions';
import { findVoyageFilter } from './findVoyageFilter';
import { inferConcepts } from './inferConcepts';
import { parseTimeExpressions } from './parseTimeExpressions';
import { hasAnyConcept, type ParsedQuestion } from './question';

const MONTH_FIRST_LANGUAGES: readonly Language[] = ['fil', 'zh'];
const FUTURE_CONCEPTS: readonly Concept[] = [
  'ready',
  'acceptable',
  'document',
  'join',
  'can',
  'expiry',
  'valid',
  'before',
  'until',
];

/** A sea service question refers to the past unless one of `FUTURE_CONCEPTS` occurs in it. */
function refersToPast(question: Pick<ParsedQuestion, 'concepts'>): boolean {
  return (
    hasAnyConcept(question, 'seaTime', 'sail', 'vessel') &&
    !hasAnyConcept(question, ...FUTURE_CONCEPTS)
  );
}

function containsDocumentWord(terms: readonly (Term | undefined)[]): boolean {
  return terms.some((term) => hasConcept(term, 'document'));
}

/** A name precedes its document word ("forklift card") or follows it ("card for forklifts"). */
function containsUnknownName(terms: readonly Term[]): boolean {
  if (!containsDocumentWord(terms)) return terms.some(isUnknownTerm);
  return terms.some(
    (term, index) =>
      isUnknownTerm(term) &&
      containsDocumentWord([terms[index - 2], terms[index - 1], terms[index + 1]]),
  );
}

function containsUnknownFilter(terms: readonly Term[]): boolean {
  const contentTerms = terms.filter((term) => !hasConcept(term, 'stopWord'));
  return contentTerms.some((term, index) => {
    const previousTerm = contentTerms[index - 1];
    return (
      hasConcept(term, 'unsupportedFilter') ||
      (hasConcept(previousTerm, 'filterPrefix') && isUnknownTerm(term)) ||
      (hasConcept(previousTerm, 'before') && hasKind(term, 'vesselName'))
    );
  });
}

export function parseQuestion(
  questionTerms: readonly Term[],
  language: Language,
  currentDate: IsoDate,
): ParsedQuestion {
  const terms = disambiguateTerms(questionTerms);
  const concepts = inferConcepts(terms);
  const timeContext = {
    currentDate,
    isPast: false,
    isMonthFirst: MONTH_FIRST_LANGUAGES.includes(language),
  };
  const futureTime = parseTimeExpressions(terms, timeContext);
  // A date with a duration is the start of a planned contract.
  const isPast = refersToPast({ concepts }) && futureTime.durations.length === 0;
  return {
    ...(isPast ? parseTimeExpressions(terms, { ...timeContext, isPast }) : futureTime),
    concepts,
    mentions: findDocumentMentions(terms),
    voyageFilter: findVoyageFilter(terms),
    countries: listValues(terms, 'country'),
    tokenCount: terms.flatMap(({ tokens }) => tokens).length,
    unknownTokenCount: terms.filter(isUnknownTerm).length,
    hasUnknownName: containsUnknownName(terms),
    hasUnknownFilter: containsUnknownFilter(terms),
  };
}
