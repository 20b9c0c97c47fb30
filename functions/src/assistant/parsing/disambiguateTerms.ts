import { getTermText, hasConcept, hasKind, type Meaning, type Term } from '../lexicon/term';
import { isDocumentTerm } from './findDocumentMentions';

/** Replaces the meanings of `terms[index]` with `meanings` where `matchesTerm` is true. */
interface WordSenseRule {
  matchesTerm: (terms: readonly Term[], index: number) => boolean;
  meanings: readonly Meaning[];
}

const RANK_PREFIXES = ['as', 'a', 'an', 'to', 'for', 'from', 'until', 'be', 'become', 'toward'];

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
  { matchesTerm: lacksRankPrefix, meanings: [] },
];

/** Selects the sense of each ambiguous term from the terms around it. */
export function disambiguateTerms(terms: readonly Term[]): Term[] {
  return terms.map((term, index) => {
    const rule = WORD_SENSE_RULES.find(({ matchesTerm }) => matchesTerm(terms, index));
    return rule ? { ...term, meanings: rule.meanings } : term;
  });
}
