import {
  getTermText,
  hasConcept,
  hasKind,
  isNumericTerm,
  listValues,
  type Term,
} from '../lexicon/term';
import { TOPIC_CONCEPTS, type Concept } from '../vocabulary/vocabulary';
import { isDocumentTerm } from './findDocumentMentions';
import { parseCount } from './matchDuration';

const RANK_PREFIXES = ['as', 'a', 'an', 'to', 'for', 'from', 'until', 'be', 'become', 'toward'];
const VOYAGE_CONCEPTS: readonly Concept[] = ['signOff', 'join', 'contract', 'vessel', 'sail'];
// prettier-ignore
const DEADLINE_CONCEPTS: readonly Concept[] = [
  'end', 'day', 'dayOfMonthSuffix', 'month', 'year', 'thisMonth', 'thisYear', 'nextYear',
];

/** Beside a country, a word such as the Ukrainian "підтвердження" means that flag's endorsement. */
function isEndorsementTerm(terms: readonly Term[], index: number): boolean {
  return (
    hasConcept(terms[index], 'confirmation') &&
    (hasKind(terms[index - 1], 'country') || hasKind(terms[index + 1], 'country'))
  );
}

/** "Exp" abbreviates "expiry", but "experience" in "tanker exp" and "total exp". */
function isExperienceTerm(terms: readonly Term[], index: number): boolean {
  return (
    getTermText(terms[index]) === 'exp' &&
    terms.some(
      (term) => hasKind(term, 'vesselType', 'rank') || hasConcept(term, 'sail', 'total'),
    ) &&
    !terms.some((term) => isDocumentTerm(term) || hasConcept(term, 'document', 'join'))
  );
}

/** "Hi chief" and "safety officer" name no rank, whereas "as chief" and "as an officer" do. */
function lacksRankPrefix(terms: readonly Term[], index: number): boolean {
  return (
    hasConcept(terms[index], 'rankGroup') && !RANK_PREFIXES.includes(getTermText(terms[index - 1]))
  );
}

/** Replaces the meanings of each term that depend on an adjacent term. */
export function resolveGeneralWords(terms: readonly Term[]): Term[] {
  return terms.map((term, index) => {
    if (isEndorsementTerm(terms, index)) {
      return { ...term, meanings: [{ kind: 'category', value: 'flagEndorsement' }] };
    }
    if (isExperienceTerm(terms, index)) {
      return { ...term, meanings: [{ kind: 'concept', value: 'seaTime' }] };
    }
    return lacksRankPrefix(terms, index) ? { ...term, meanings: [] } : term;
  });
}

/** After a numeral, the Chinese "号" marks a day of the month instead of meaning `number`. */
function omitDayOfMonthSuffixes(terms: readonly Term[]): Term[] {
  return terms.filter(
    (term, index) =>
      !hasConcept(term, 'dayOfMonthSuffix') || parseCount(terms[index - 1]) === undefined,
  );
}

function isDateTerm(term: Term): boolean {
  return (
    isNumericTerm(term) ||
    hasKind(term, 'month') ||
    hasConcept(term, 'tomorrow', 'nextWeek', 'nextMonth')
  );
}

/** Returns whether a voyage event or a date directly precedes the `before` term or follows it. */
function hasObjectOfBefore(terms: readonly Term[]): boolean {
  const contentTerms = terms.filter((term) => !hasConcept(term, 'stopWord'));
  const index = contentTerms.findIndex((term) => hasConcept(term, 'before'));
  return contentTerms
    .slice(Math.max(0, index - 1))
    .some((term) => isDateTerm(term) || hasConcept(term, ...VOYAGE_CONCEPTS, ...DEADLINE_CONCEPTS));
}

/** Returns the concepts of `terms`, including those that a general word has only in context. */
export function listConcepts(terms: readonly Term[]): Concept[] {
  const concepts = listValues(omitDayOfMonthSuffixes(terms), 'concept');

  function includesConcept(...candidates: Concept[]): boolean {
    return candidates.some((candidate) => concepts.includes(candidate));
  }

  const hasDate = terms.some(isDateTerm);
  const hasVoyageContext =
    includesConcept('contract', 'vessel', 'can', 'before') ||
    (hasDate && !includesConcept('expiry'));
  if (includesConcept('start') && hasVoyageContext) concepts.push('join');
  if (includesConcept('become') && listValues(terms, 'rank').length > 0) concepts.push('promotion');
  if (includesConcept('travel') && !includesConcept('ready', 'valid', 'document', 'acceptable')) {
    concepts.push('outOfScope');
  }
  if (!includesConcept('before')) return concepts;

  // Hindi, Bengali and Vietnamese use one word for "before" and "first".
  if (includesConcept('renew') && !hasObjectOfBefore(terms)) {
    return concepts.map((concept) => (concept === 'before' ? 'first' : concept));
  }
  if (hasDate) return concepts;
  if (!includesConcept(...VOYAGE_CONCEPTS)) concepts.push('first');
  // "Which ship was I on before?" asks for the last vessel.
  const hasOtherSubject = includesConcept(...TOPIC_CONCEPTS, 'join', 'need', 'next');
  if (includesConcept('which') && includesConcept('vessel') && !hasOtherSubject)
    concepts.push('last');
  return concepts;
}
