import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { Language } from '../../../../src/lib/localization/languages';
import { hasConcept, hasKind, isUnknownTerm, listValues, type Term } from '../lexicon/term';
import type { Concept } from '../vocabulary/vocabulary';
import { findDocumentMentions, type DocumentMention } from './findDocumentMentions';
import { findVoyageFilter, type VoyageFilter } from './findVoyageFilter';
import { parseTimeExpressions, type TimeExpressions } from './parseTimeExpressions';
import { listConcepts, resolveGeneralWords } from './resolveGeneralWords';

export interface ParsedQuestion extends TimeExpressions {
  concepts: readonly Concept[];
  mentions: DocumentMention[];
  voyageFilter: VoyageFilter;
  countries: string[];
  tokenCount: number;
  unknownTokenCount: number;
  /** Whether `voyageFilter` omits a condition, as in "with Maersk" or "excluding cadet time". */
  hasUnknownFilter: boolean;
  /** Whether an unknown word stands where a document's name would, as in "my forklift card". */
  hasUnknownName: boolean;
}

const MONTH_FIRST_LANGUAGES: readonly Language[] = ['fil', 'zh'];

/** Returns whether `question` contains any of `concepts`. */
export function hasAnyConcept(
  question: Pick<ParsedQuestion, 'concepts'>,
  ...concepts: Concept[]
): boolean {
  return concepts.some((concept) => question.concepts.includes(concept));
}

export function hasTime({ periods, durations, hasUnparsedTime }: TimeExpressions): boolean {
  return periods.length > 0 || durations.length > 0 || hasUnparsedTime;
}

function refersToPast(question: Pick<ParsedQuestion, 'concepts'>): boolean {
  if (
    hasAnyConcept(
      question,
      'ready',
      'acceptable',
      'document',
      'join',
      'can',
      'expiry',
      'valid',
      'before',
      'until',
    )
  ) {
    return false;
  }
  return hasAnyConcept(question, 'seaTime', 'sail', 'vessel');
}

function containsDocumentWord(terms: readonly Term[]): boolean {
  return terms.some((term) => hasConcept(term, 'document'));
}

function containsUnknownName(terms: readonly Term[]): boolean {
  if (!containsDocumentWord(terms)) return terms.some(isUnknownTerm);
  return terms.some(
    (term, index) =>
      isUnknownTerm(term) && containsDocumentWord(terms.slice(Math.max(0, index - 2), index + 2)),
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
  const terms = resolveGeneralWords(questionTerms);
  const concepts = listConcepts(terms);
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
