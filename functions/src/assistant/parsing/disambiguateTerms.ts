import { getTermText, hasConcept, hasKind, type Meaning, type Term } from '../lexicon/term';
import { isDocumentTerm } from './findDocumentMentions';

/** Replaces the meanings of `terms[index]` with `meanings` where `matchesTerm` is true. */
interface WordSenseRule {
  matchesTerm: (terms: readonly Term[], index: number) => boolean;
  meanings: readonly Meaning[];
}

const RANK_PREFIXES = ['as', 'a', 'an', 'to', 'for', 'from', 'until', 'be', 'become', 'toward'];
// The tokenizer reduces "does" to "doe".
const AUXILIARY_VERBS = ['will', 'would', 'should', 'do', 'doe', 'gonna', 'going to'];

function isEndorsementTerm(terms: readonly Term[], index: number): boolean {
  return (
    hasConcept(terms[index], 'possibleEndorsement') &&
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

function isAuxiliaryVerb(term: Term | undefined): boolean {
  return AUXILIARY_VERBS.includes(getTermText(term));
}

/** "Last" is a verb in "Will my papers last?" and "lasts until June", but not in "my last ship". */
function isVerbLast(terms: readonly Term[], index: number): boolean {
  if (getTermText(terms[index]) !== 'last') return false;
  const previousTerm = terms[index - 1];
  if (isAuxiliaryVerb(previousTerm) || hasConcept(terms[index + 1], 'until')) return true;
  const followsSubject =
    hasKind(previousTerm, 'catalogueId', 'category', 'documentName') ||
    hasConcept(previousTerm, 'document', 'all', 'pronoun', 'contract');
  return followsSubject && terms.slice(0, index).some(isAuxiliaryVerb);
}

/** "Hi chief" and "safety officer" name no rank, whereas "as chief" and "as an officer" do. */
function lacksRankPrefix(terms: readonly Term[], index: number): boolean {
  return (
    hasConcept(terms[index], 'possibleRank') &&
    !RANK_PREFIXES.includes(getTermText(terms[index - 1]))
  );
}

const WORD_SENSE_RULES: readonly WordSenseRule[] = [
  { matchesTerm: isEndorsementTerm, meanings: [{ kind: 'category', value: 'flagEndorsement' }] },
  { matchesTerm: isExperienceTerm, meanings: [{ kind: 'concept', value: 'seaTime' }] },
  { matchesTerm: isVerbLast, meanings: [{ kind: 'concept', value: 'valid' }] },
  { matchesTerm: lacksRankPrefix, meanings: [] },
];

/** Selects the sense of each ambiguous term from the terms around it. */
export function disambiguateTerms(terms: readonly Term[]): Term[] {
  return terms.map((term, index) => {
    const rule = WORD_SENSE_RULES.find(({ matchesTerm }) => matchesTerm(terms, index));
    return rule ? { ...term, meanings: rule.meanings } : term;
  });
}
