import {
  hasAnyConcept,
  hasTimeExpression,
  hasVoyageFilter,
  type ParsedQuestion,
} from '../parsing/question';
import { asksDuration, asksValidity } from './commonRules';

/** "1 May, 6 months" and "a 9-month contract" describe a contract that has not begun. */
export function describesPlannedContract(question: ParsedQuestion): boolean {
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
function asksReadinessToJoin(question: ParsedQuestion): boolean {
  const concernsDocuments =
    asksValidity(question) ||
    hasAnyConcept(question, 'ready', 'missing', 'document', 'need', 'acceptable', 'enough');
  if (concernsDocuments) return true;
  const asksAboutLoggedVoyage = hasAnyConcept(
    question,
    'when',
    'last',
    'first',
    'howMany',
    'howLong',
    'seaTime',
  );
  if (asksAboutLoggedVoyage) return false;
  return hasTimeExpression(question) || hasAnyConcept(question, 'can') || hasVoyageFilter(question);
}

/** Examples: "Are my documents OK?" and "Can I sail on tankers?" */
function asksDocumentSufficiency(question: ParsedQuestion): boolean {
  const hasOtherTopic =
    asksValidity(question) ||
    asksDuration(question) ||
    hasAnyConcept(question, 'seaTime', 'signOff');
  if (hasOtherTopic) return false;
  if (hasAnyConcept(question, 'ready', 'missing')) return true;
  if (question.unknownTokenCount > 0) return false;

  const mentionsVoyage =
    hasAnyConcept(question, 'sail', 'contract', 'vessel', 'onBoard') || hasVoyageFilter(question);
  if (mentionsVoyage && hasAnyConcept(question, 'can')) return true;
  return (
    hasAnyConcept(question, 'need', 'enough', 'acceptable') &&
    hasAnyConcept(question, 'document', 'which', 'all') &&
    !hasAnyConcept(question, 'first')
  );
}

export function asksReadiness(question: ParsedQuestion): boolean {
  if (describesPlannedContract(question) || asksCoverageOfDateRange(question)) return true;
  const mentionsJoining =
    hasAnyConcept(question, 'join') ||
    (hasAnyConcept(question, 'next') && hasAnyConcept(question, 'contract', 'vessel'));
  return mentionsJoining ? asksReadinessToJoin(question) : asksDocumentSufficiency(question);
}
