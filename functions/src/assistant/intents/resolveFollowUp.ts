import {
  addConcepts,
  hasAnyConcept,
  hasTimeExpression,
  hasTopic,
  hasVoyageFilter,
  type ParsedQuestion,
} from '../parsing/question';
import { classifyIntent, type Intent } from './classifyIntent';
import { resolveDocumentFollowUp } from './resolveDocumentFollowUp';
import { resolveReadinessFollowUp } from './resolveReadinessFollowUp';

type FollowUpResolver = (question: ParsedQuestion, previous: ParsedQuestion) => ParsedQuestion;

function mayNameDocument({ mentions, unknownTokenCount }: ParsedQuestion): boolean {
  return mentions.length > 0 || unknownTokenCount > 0;
}

/** A fragment, such as "And in 2028?", has only known words and no intent of its own. */
function isFragment(question: ParsedQuestion): boolean {
  return (
    !mayNameDocument(question) && !hasTopic(question) && classifyIntent(question) === 'unsupported'
  );
}

/** Examples: "And within a year?" and "Before sign-off?" */
function resolveExpiryListFollowUp(question: ParsedQuestion): ParsedQuestion {
  if (mayNameDocument(question)) return question;
  const namesPeriod = isFragment(question) && hasTimeExpression(question);
  const namesSignOff = hasAnyConcept(question, 'before') && hasAnyConcept(question, 'signOff');
  return namesPeriod || namesSignOff ? addConcepts(question, 'which', 'expiry') : question;
}

/** Examples: "And on tankers?" and "By rank?" */
function resolveSeaTimeFollowUp(question: ParsedQuestion): ParsedQuestion {
  if (!isFragment(question) || hasAnyConcept(question, 'which', 'when')) return question;
  const changesScope =
    hasTimeExpression(question) ||
    hasVoyageFilter(question) ||
    hasAnyConcept(question, 'rank', 'type');
  return changesScope ? addConcepts(question, 'seaTime') : question;
}

/** Example: "And master?" */
function resolvePromotionFollowUp(question: ParsedQuestion): ParsedQuestion {
  if (!isFragment(question) || hasAnyConcept(question, 'which', 'when')) return question;
  return question.voyageFilter.ranks.length > 0 ? addConcepts(question, 'promotion') : question;
}

/** The key is the intent of the previous question. */
const FOLLOW_UP_RESOLVERS: Partial<Record<Intent, FollowUpResolver>> = {
  document: resolveDocumentFollowUp,
  readiness: resolveReadinessFollowUp,
  expired: resolveExpiryListFollowUp,
  nextExpiry: resolveExpiryListFollowUp,
  expiryInPeriod: resolveExpiryListFollowUp,
  expiryBeforeSignOff: resolveExpiryListFollowUp,
  renewalOrder: resolveExpiryListFollowUp,
  seaTime: resolveSeaTimeFollowUp,
  promotion: resolvePromotionFollowUp,
};

/** Completes an elliptical `question` from `previous`. Any other question is returned unchanged. */
export function resolveFollowUp(
  question: ParsedQuestion,
  previous: ParsedQuestion,
): ParsedQuestion {
  return FOLLOW_UP_RESOLVERS[classifyIntent(previous)]?.(question, previous) ?? question;
}
