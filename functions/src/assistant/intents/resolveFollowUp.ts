import {
  addConcepts,
  hasAnyConcept,
  hasTimeExpression,
  hasVoyageFilter,
  type ParsedQuestion,
} from '../parsing/question';
import { classifyIntent, type Intent } from './classifyIntent';
import { isFragment } from './isFragment';
import { repeatForMentions, resolveDocumentFollowUp } from './resolveDocumentFollowUp';
import { resolveReadinessFollowUp } from './resolveReadinessFollowUp';

type FollowUpResolver = (question: ParsedQuestion, previous: ParsedQuestion) => ParsedQuestion;

/** Example: "Only the visas?" */
function namesOnlyCategory(question: ParsedQuestion): boolean {
  const { mentions } = question;
  return (
    mentions.length > 0 &&
    mentions.every(({ category, countries }) => category !== null && countries.length === 0)
  );
}

/** Examples: "And within a year?" and "Before sign-off?" */
function resolveExpiryListFollowUp(
  question: ParsedQuestion,
  previous: ParsedQuestion,
): ParsedQuestion {
  if (question.unknownTokenCount > 0) return question;
  if (namesOnlyCategory(question)) return repeatForMentions(question, previous);
  if (question.mentions.length > 0) return question;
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
