import {
  addConcepts,
  hasAnyConcept,
  hasTimeExpression,
  hasTopic,
  type ParsedQuestion,
} from '../parsing/question';
import { classifyIntent } from './classifyIntent';
import { asksDocumentField } from './commonRules';

/** Example: "And the Liberian one?" */
function namesOnlyCountry(question: ParsedQuestion): boolean {
  return question.countries.length > 0 && !hasTopic(question);
}

/** Example: "And its number?" */
function refersToSameDocument(question: ParsedQuestion): boolean {
  const asksList = hasAnyConcept(question, 'all', 'next', 'first');
  const hasOtherSubject = hasAnyConcept(
    question,
    'seaTime',
    'sail',
    'vessel',
    'promotion',
    'ready',
  );
  if (asksList || hasOtherSubject) return false;
  if (hasAnyConcept(question, 'number', 'issuer', 'issue')) return true;
  // In "Will it last the contract?", the subject is the document.
  const asksCoverage = hasAnyConcept(question, 'pronoun') && hasAnyConcept(question, 'valid');
  const hasContractSubject = classifyIntent(question) === 'contract' && !asksCoverage;
  if (hasContractSubject || hasAnyConcept(question, 'which', 'document')) return false;
  return (
    asksDocumentField(question) || (hasTimeExpression(question) && !hasAnyConcept(question, 'join'))
  );
}

/** "And my visa?" repeats `previous` for the documents that `question` mentions. */
export function repeatForMentions(
  question: ParsedQuestion,
  previous: ParsedQuestion,
): ParsedQuestion {
  if (hasTopic(question) || hasAnyConcept(question, 'possess', 'need', 'when')) return question;
  const { periods, durations } = hasTimeExpression(question) ? question : previous;
  return { ...addConcepts(question, ...previous.concepts), periods, durations };
}

export function resolveDocumentFollowUp(
  question: ParsedQuestion,
  previous: ParsedQuestion,
): ParsedQuestion {
  const { mentions, countries, unknownTokenCount } = question;
  if (mentions.length > 0) return repeatForMentions(question, previous);
  if (unknownTokenCount > 0) return question;
  if (namesOnlyCountry(question)) {
    if (classifyIntent(question) !== 'unsupported') return question;
    return {
      ...previous,
      mentions: previous.mentions.map((mention) => ({ ...mention, countries })),
    };
  }
  return refersToSameDocument(question) ? { ...question, mentions: previous.mentions } : question;
}
