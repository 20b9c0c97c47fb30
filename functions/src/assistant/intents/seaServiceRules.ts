import {
  hasAnyConcept,
  hasTimeExpression,
  hasVoyageFilter,
  type ParsedQuestion,
} from '../parsing/question';
import { asksDuration, asksValidity } from './commonRules';

/** Example: "Which ship am I on board?" */
function asksVesselName(question: ParsedQuestion): boolean {
  const asksTiming =
    asksDuration(question) ||
    hasAnyConcept(question, 'when', 'signOff', 'end', 'expiry', 'progress');
  return hasAnyConcept(question, 'which') && hasAnyConcept(question, 'vessel') && !asksTiming;
}

/** Example: "When do I sign off?" */
export function asksContract(question: ParsedQuestion): boolean {
  if (hasAnyConcept(question, 'seaTime', 'total')) {
    return hasAnyConcept(question, 'current', 'remaining') && hasAnyConcept(question, 'contract');
  }
  if (hasAnyConcept(question, 'last', 'first', 'longest', 'document')) return false;
  if (
    hasAnyConcept(question, 'remaining') &&
    hasAnyConcept(question, 'contract', 'onBoard', 'vessel', 'signOff')
  ) {
    return true;
  }
  if (hasAnyConcept(question, 'remaining') && !asksValidity(question)) {
    return (
      question.unknownTokenCount === 0 &&
      (asksDuration(question) || hasAnyConcept(question, 'howMany'))
    );
  }
  if (hasVoyageFilter(question) || hasTimeExpression(question)) return false;
  if (asksVesselName(question)) return false;
  if (hasAnyConcept(question, 'signOff', 'onBoard', 'join')) return true;
  const asksProgress =
    asksDuration(question) || hasAnyConcept(question, 'when', 'end', 'expiry', 'valid', 'progress');
  const mentionsCurrentVessel =
    hasAnyConcept(question, 'vessel') && hasAnyConcept(question, 'current');
  return (
    asksProgress &&
    question.unknownTokenCount <= 1 &&
    (hasAnyConcept(question, 'contract') || mentionsCurrentVessel)
  );
}

/** Example: "What was my longest contract?" */
export function asksVoyagesByLength(question: ParsedQuestion): boolean {
  return (
    hasAnyConcept(question, 'longest', 'shortest') &&
    hasAnyConcept(question, 'vessel', 'contract', 'onBoard') &&
    !hasAnyConcept(question, 'rank', 'type', 'flag', 'remaining', 'signOff')
  );
}

/** Example: "What was my last ship?" */
export function asksSingleVoyage(question: ParsedQuestion): boolean {
  return (
    hasAnyConcept(question, 'vessel', 'contract', 'signOff', 'join', 'sail', 'onBoard') &&
    hasAnyConcept(question, 'last', 'first') &&
    !hasTimeExpression(question) &&
    !hasAnyConcept(question, 'document', 'renew', 'shortest')
  );
}

/** Example: "How long was I on tankers?" */
export function asksSeaTime(question: ParsedQuestion): boolean {
  if (hasAnyConcept(question, 'seaTime')) return true;
  if (asksValidity(question)) return false;
  const hasSubject =
    hasAnyConcept(question, 'sail', 'vessel', 'onBoard', 'total', 'rank', 'type') ||
    hasVoyageFilter(question);
  const asksAmount =
    question.unknownTokenCount === 0 &&
    hasAnyConcept(question, 'howMany', 'total') &&
    !hasAnyConcept(question, 'vessel', 'contract', 'document');
  const asksTime =
    hasAnyConcept(question, 'time') &&
    (hasAnyConcept(question, 'total', 'sail', 'rank', 'currentRank', 'type') ||
      hasVoyageFilter(question));
  const asksBreakdown =
    hasAnyConcept(question, 'sail', 'longest') &&
    hasAnyConcept(question, 'rank', 'type') &&
    question.unknownTokenCount === 0 &&
    !hasVoyageFilter(question);
  return asksTime || asksBreakdown || (hasSubject && (asksDuration(question) || asksAmount));
}

/** Example: "Which ships have I sailed on?" */
export function asksVoyages(question: ParsedQuestion): boolean {
  if (asksValidity(question) || hasAnyConcept(question, 'document', 'next')) return false;
  if (question.voyageFilter.vesselNames.length > 0) return question.unknownTokenCount === 0;
  return (
    hasAnyConcept(question, 'vessel', 'contract', 'sail') &&
    (hasVoyageFilter(question) ||
      hasAnyConcept(question, 'which', 'all', 'howMany', 'total', 'current')) &&
    question.unknownTokenCount === 0
  );
}
