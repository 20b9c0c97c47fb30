import { hasConcept, hasKind, isNumericTerm, listValues, type Term } from '../lexicon/term';
import type { Concept } from '../vocabulary/concepts';
import { parseCount } from './matchDuration';
import { hasAnyConcept, hasTopic } from './question';

interface InferenceInput {
  terms: readonly Term[];
  concepts: readonly Concept[];
}

interface InferenceRule {
  /** The concept that a question must contain for the rule to be evaluated. */
  source: Concept;
  inferred: Concept;
  matchesQuestion: (question: InferenceInput) => boolean;
  /** Whether `inferred` replaces `source` instead of being added to it. */
  replacesSource?: boolean;
}

const VOYAGE_CONCEPTS: readonly Concept[] = ['signOff', 'join', 'contract', 'vessel', 'sail'];
const DEADLINE_CONCEPTS: readonly Concept[] = [
  ...VOYAGE_CONCEPTS,
  'end',
  'day',
  'dayOfMonthSuffix',
  'month',
  'year',
  'thisMonth',
  'thisYear',
  'nextYear',
];

function isDateTerm(term: Term): boolean {
  return (
    isNumericTerm(term) ||
    hasKind(term, 'month') ||
    hasConcept(term, 'tomorrow', 'nextWeek', 'nextMonth')
  );
}

function concernsVoyageStart(question: InferenceInput): boolean {
  return (
    hasAnyConcept(question, 'contract', 'vessel', 'can', 'before') ||
    (question.terms.some(isDateTerm) && !hasAnyConcept(question, 'expiry'))
  );
}

function namesRank({ terms }: InferenceInput): boolean {
  return terms.some((term) => hasKind(term, 'rank'));
}

/** Example: "Can I be chief mate with my sea time?" */
function asksEligibilityForRank(question: InferenceInput): boolean {
  const { terms } = question;
  return (
    hasAnyConcept(question, 'can') &&
    hasAnyConcept(question, 'seaTime') &&
    terms.some((term, index) => hasConcept(term, 'copula') && hasKind(terms[index + 1], 'rank'))
  );
}

function lacksDocumentContext(question: InferenceInput): boolean {
  return !hasAnyConcept(question, 'ready', 'valid', 'document', 'acceptable');
}

/** Examples: "Where is my CoC from?" and "Where is my medical done?" */
function asksOrigin(question: InferenceInput): boolean {
  return hasAnyConcept(question, 'issue', 'after', 'end');
}

/** Example: "Where is my passport?" No record has a location. */
function asksLocation(question: InferenceInput): boolean {
  return !hasTopic(question);
}

/** A deadline is a date or a voyage event that follows `before` or directly precedes it. */
function asksRenewalWithoutDeadline(question: InferenceInput): boolean {
  const contentTerms = question.terms.filter((term) => !hasConcept(term, 'stopWord'));
  const beforeIndex = contentTerms.findIndex((term) => hasConcept(term, 'before'));
  const hasDeadline = contentTerms
    .slice(Math.max(0, beforeIndex - 1))
    .some((term) => isDateTerm(term) || hasConcept(term, ...DEADLINE_CONCEPTS));
  return hasAnyConcept(question, 'renew') && !hasDeadline;
}

function lacksDateAndVoyage(question: InferenceInput): boolean {
  return !question.terms.some(isDateTerm) && !hasAnyConcept(question, ...VOYAGE_CONCEPTS);
}

/** Example: "Which ship was I on before?" */
function asksPreviousVessel(question: InferenceInput): boolean {
  return (
    hasAnyConcept(question, 'which') &&
    hasAnyConcept(question, 'vessel') &&
    !question.terms.some(isDateTerm) &&
    !hasTopic(question) &&
    !hasAnyConcept(question, 'join', 'need', 'next')
  );
}

/** Each rule sees the concepts that the earlier ones inferred. */
const INFERENCE_RULES: readonly InferenceRule[] = [
  { source: 'possibleJoin', inferred: 'join', matchesQuestion: concernsVoyageStart },
  { source: 'possiblePromotion', inferred: 'promotion', matchesQuestion: namesRank },
  { source: 'copula', inferred: 'promotion', matchesQuestion: asksEligibilityForRank },
  { source: 'possibleOutOfScope', inferred: 'outOfScope', matchesQuestion: lacksDocumentContext },
  { source: 'possibleIssuer', inferred: 'issuer', matchesQuestion: asksOrigin },
  { source: 'possibleIssuer', inferred: 'outOfScope', matchesQuestion: asksLocation },
  // Hindi, Bengali and Vietnamese use one word for "before" and "first".
  {
    source: 'before',
    inferred: 'first',
    matchesQuestion: asksRenewalWithoutDeadline,
    replacesSource: true,
  },
  { source: 'before', inferred: 'first', matchesQuestion: lacksDateAndVoyage },
  { source: 'before', inferred: 'last', matchesQuestion: asksPreviousVessel },
];

/** After a numeral, the Chinese "号" marks a day of the month instead of meaning `number`. */
function omitDayOfMonthSuffixes(terms: readonly Term[]): Term[] {
  return terms.filter(
    (term, index) =>
      !hasConcept(term, 'dayOfMonthSuffix') || parseCount(terms[index - 1]) === undefined,
  );
}

/** Returns the concepts of `terms` and those that they imply in combination. */
export function inferConcepts(terms: readonly Term[]): Concept[] {
  const concepts = new Set(listValues(omitDayOfMonthSuffixes(terms), 'concept'));
  for (const { source, inferred, matchesQuestion, replacesSource } of INFERENCE_RULES) {
    if (!concepts.has(source) || !matchesQuestion({ terms, concepts: [...concepts] })) continue;
    concepts.add(inferred);
    if (replacesSource) concepts.delete(source);
  }
  return [...concepts];
}
