import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { Language } from '../../../../src/lib/localization/languages';
import {
  hasConcept,
  hasKind,
  isNumericTerm,
  isUnknownTerm,
  listValues,
  type Term,
} from '../lexicon/term';
import type { Concept } from '../vocabulary/vocabulary';
import { findDocumentMentions, type DocumentMention } from './findDocumentMentions';
import { findVoyageFilter, type VoyageFilter } from './findVoyageFilter';
import { parseTimeExpressions, type TimeExpressions } from './parseTimeExpressions';

export interface ParsedQuestion extends TimeExpressions {
  concepts: readonly Concept[];
  mentions: DocumentMention[];
  voyageFilter: VoyageFilter;
  countries: string[];
  tokenCount: number;
  unknownTokenCount: number;
  /** Whether an unknown word stands where a filter would, as in "sea time with Maersk". */
  hasUnknownFilter: boolean;
  /** Whether an unknown word stands where a document's name would, as in "my forklift card". */
  hasUnknownName: boolean;
}

const MONTH_FIRST_LANGUAGES: readonly Language[] = ['fil', 'zh'];

/** Returns whether `question` contains any of `concepts`. */
export function hasAny(
  question: Pick<ParsedQuestion, 'concepts'>,
  ...concepts: Concept[]
): boolean {
  return concepts.some((concept) => question.concepts.includes(concept));
}

export function hasTime({ periods, durations, hasUnparsedTime }: TimeExpressions): boolean {
  return periods.length > 0 || durations.length > 0 || hasUnparsedTime;
}

/** Adds the concepts that a general word has only in context. */
function listConcepts(terms: readonly Term[]): Concept[] {
  const concepts = listValues(terms, 'concept');
  const hasDate =
    hasAny({ concepts }, 'tomorrow', 'nextWeek', 'nextMonth') ||
    terms.some((term) => isNumericTerm(term) || hasKind(term, 'month'));
  const hasVoyageContext =
    hasAny({ concepts }, 'contract', 'vessel', 'can', 'before') ||
    (hasDate && !hasAny({ concepts }, 'expiry'));
  if (hasAny({ concepts }, 'start') && hasVoyageContext) concepts.push('join');
  if (hasAny({ concepts }, 'become') && terms.some((term) => hasKind(term, 'rank'))) {
    concepts.push('promotion');
  }
  // Hindi, Bengali and Vietnamese use one word for "before" and "first".
  const hasReference =
    hasDate || hasAny({ concepts }, 'signOff', 'join', 'contract', 'vessel', 'sail');
  if (hasAny({ concepts }, 'before') && !hasReference) concepts.push('first');
  return concepts;
}

function refersToPast(question: Pick<ParsedQuestion, 'concepts'>): boolean {
  if (
    hasAny(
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
  return hasAny(question, 'seaTime', 'sail', 'vessel');
}

function containsUnknownName(terms: readonly Term[]): boolean {
  const isDocumentWord = terms.map((term) => hasConcept(term, 'document'));
  const hasDocumentWord = isDocumentWord.includes(true);
  return terms.some(
    (term, index) =>
      isUnknownTerm(term) &&
      (!hasDocumentWord || isDocumentWord.slice(Math.max(0, index - 2), index + 2).includes(true)),
  );
}

export function parseQuestion(
  terms: readonly Term[],
  language: Language,
  currentDate: IsoDate,
): ParsedQuestion {
  const concepts = listConcepts(terms);
  const contentTerms = terms.filter((term) => !hasConcept(term, 'stopWord'));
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
    hasUnknownFilter: contentTerms.some(
      (term, index) => isUnknownTerm(term) && hasConcept(contentTerms[index - 1], 'filterPrefix'),
    ),
  };
}
