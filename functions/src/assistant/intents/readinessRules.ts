import { isFilterEmpty } from '../parsing/findVoyageFilter';
import { hasAnyConcept, hasTime, type ParsedQuestion } from '../parsing/parseQuestion';
import { asksDuration, asksValidity } from './commonRules';

/** "1 May, 6 months" and "a 9-month contract" describe a contract that has not begun. */
export function statesContract(question: ParsedQuestion): boolean {
  if (
    question.durations.length === 0 ||
    hasAnyConcept(question, 'seaTime', 'last', 'remaining', 'current', 'howMany')
  ) {
    return false;
  }
  return question.periods.length > 0 || hasAnyConcept(question, 'contract');
}

/** Example: "Will my certificates cover me from 20 May to 20 November?" */
function asksCoverageOfDateRange(question: ParsedQuestion): boolean {
  if (question.periods.length !== 2 || hasAnyConcept(question, 'seaTime')) return false;
  return (
    hasAnyConcept(question, 'enough') ||
    (hasAnyConcept(question, 'valid') && !hasAnyConcept(question, 'expiry', 'expired'))
  );
}

/** Example: "Can I join on 1 July?" */
export function asksReadiness(question: ParsedQuestion): boolean {
  if (statesContract(question) || asksCoverageOfDateRange(question)) return true;
  const mentionsNextContract =
    hasAnyConcept(question, 'next') && hasAnyConcept(question, 'contract', 'vessel');
  const mentionsJoining = hasAnyConcept(question, 'join') || mentionsNextContract;
  if (
    !mentionsJoining &&
    (asksValidity(question) ||
      asksDuration(question) ||
      hasAnyConcept(question, 'seaTime', 'signOff'))
  ) {
    return false;
  }
  if (hasAnyConcept(question, 'ready', 'missing')) return true;

  if (!mentionsJoining) {
    const mentionsVoyage =
      hasAnyConcept(question, 'sail', 'contract', 'vessel', 'onBoard') ||
      !isFilterEmpty(question.voyageFilter);
    const asksSufficiency =
      hasAnyConcept(question, 'need', 'enough', 'acceptable') &&
      hasAnyConcept(question, 'document', 'which', 'all') &&
      !hasAnyConcept(question, 'first');
    return (
      question.unknownTokenCount === 0 &&
      (asksSufficiency || (mentionsVoyage && hasAnyConcept(question, 'can')))
    );
  }
  if (
    asksValidity(question) ||
    hasAnyConcept(question, 'document', 'need', 'acceptable', 'enough')
  ) {
    return true;
  }
  return (
    !hasAnyConcept(question, 'when', 'last', 'first', 'howMany', 'howLong', 'seaTime') &&
    (hasTime(question) || hasAnyConcept(question, 'can') || !isFilterEmpty(question.voyageFilter))
  );
}
