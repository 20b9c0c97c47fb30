import { isFilterEmpty } from '../parsing/findVoyageFilter';
import { hasAny, hasTime, type ParsedQuestion } from '../parsing/parseQuestion';
import { asksDuration, asksValidity } from './commonRules';

/** "1 May, 6 months" and "a 9-month contract" describe a contract that has not begun. */
export function statesContract(question: ParsedQuestion): boolean {
  if (
    question.durations.length === 0 ||
    hasAny(question, 'seaTime', 'last', 'remaining', 'current', 'howMany')
  ) {
    return false;
  }
  return question.periods.length > 0 || hasAny(question, 'contract');
}

/** Example: "Can I join on 1 July?" */
export function asksReadiness(question: ParsedQuestion): boolean {
  if (statesContract(question)) return true;
  const mentionsNextContract = hasAny(question, 'next') && hasAny(question, 'contract', 'vessel');
  const mentionsJoining = hasAny(question, 'join') || mentionsNextContract;
  if (
    !mentionsJoining &&
    (asksValidity(question) || asksDuration(question) || hasAny(question, 'seaTime', 'signOff'))
  ) {
    return false;
  }
  if (hasAny(question, 'ready', 'missing')) return true;

  if (!mentionsJoining) {
    const mentionsVoyage =
      hasAny(question, 'sail', 'contract', 'vessel', 'onBoard') ||
      !isFilterEmpty(question.voyageFilter);
    const asksSufficiency =
      hasAny(question, 'need', 'enough', 'acceptable') &&
      hasAny(question, 'document', 'which', 'all');
    return (
      question.unknownTokenCount === 0 &&
      (asksSufficiency || (mentionsVoyage && hasAny(question, 'can')))
    );
  }
  if (asksValidity(question) || hasAny(question, 'document', 'need', 'acceptable', 'enough')) {
    return true;
  }
  return (
    !hasAny(question, 'when', 'last', 'first', 'howMany', 'howLong', 'seaTime') &&
    (hasTime(question) || hasAny(question, 'can') || !isFilterEmpty(question.voyageFilter))
  );
}
