import { isFilterEmpty } from '../parsing/findVoyageFilter';
import { hasAnyConcept, hasTime, type ParsedQuestion } from '../parsing/parseQuestion';
import { asksDuration, asksValidity } from './commonRules';
import { statesContract } from './readinessRules';

/** Example: "Do I have enough sea time to renew my CoC?" */
export function asksRevalidation(question: ParsedQuestion): boolean {
  const mentionsService = hasAnyConcept(question, 'seaTime', 'sail', 'enough');
  const mentionsOtherDocument = question.mentions.some(
    ({ catalogueIds }) => !catalogueIds.includes('certificateOfCompetency'),
  );
  if (mentionsOtherDocument && !hasAnyConcept(question, 'seaTime')) return false;
  if (hasAnyConcept(question, 'revalidation')) {
    return mentionsService || !hasAnyConcept(question, 'when', 'first');
  }
  const concernsLicence =
    hasAnyConcept(question, 'seaTime') || (mentionsService && question.mentions.length > 0);
  const asksToKeepValid =
    hasAnyConcept(question, 'valid') &&
    hasAnyConcept(question, 'seaTime', 'sail') &&
    hasAnyConcept(question, 'enough', 'need');
  return concernsLicence && (asksToKeepValid || hasAnyConcept(question, 'renew'));
}

/** Example: "How many more days for chief mate?" */
export function asksPromotion(question: ParsedQuestion): boolean {
  if (statesContract(question) || hasAnyConcept(question, 'join')) return false;
  if (hasAnyConcept(question, 'promotion')) {
    return (
      question.unknownTokenCount <= 1 ||
      asksDuration(question) ||
      hasAnyConcept(question, 'seaTime', 'enough')
    );
  }
  const asksShortfall = hasAnyConcept(question, 'need', 'enough', 'remaining', 'missing');
  if (hasAnyConcept(question, 'seaTime'))
    return asksShortfall && !hasAnyConcept(question, 'contract');
  const namesOnlyRank =
    question.voyageFilter.ranks.length > 0 &&
    question.voyageFilter.vesselTypes.length === 0 &&
    !hasTime(question) &&
    !asksValidity(question) &&
    !hasAnyConcept(question, 'join', 'contract', 'signOff', 'vessel');
  if (!namesOnlyRank) return false;
  if (question.mentions.length > 0 || hasAnyConcept(question, 'document', 'sail')) {
    return (
      hasAnyConcept(question, 'enough') ||
      (asksDuration(question) && hasAnyConcept(question, 'need', 'missing', 'distance'))
    );
  }
  return asksShortfall || hasAnyConcept(question, 'ready', 'until', 'before', 'can');
}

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
  if (!isFilterEmpty(question.voyageFilter) || hasTime(question)) return false;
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
    !hasTime(question) &&
    !hasAnyConcept(question, 'document', 'renew', 'shortest')
  );
}

/** Example: "How long was I on tankers?" */
export function asksSeaTime(question: ParsedQuestion): boolean {
  if (hasAnyConcept(question, 'seaTime')) return true;
  if (asksValidity(question)) return false;
  const hasSubject =
    hasAnyConcept(question, 'sail', 'vessel', 'onBoard', 'total', 'rank', 'type') ||
    !isFilterEmpty(question.voyageFilter);
  const asksAmount =
    question.unknownTokenCount === 0 &&
    hasAnyConcept(question, 'howMany', 'total') &&
    !hasAnyConcept(question, 'vessel', 'contract', 'document');
  const asksTime =
    hasAnyConcept(question, 'time') &&
    (hasAnyConcept(question, 'total', 'sail', 'rank', 'currentRank', 'type') ||
      !isFilterEmpty(question.voyageFilter));
  const asksBreakdown =
    hasAnyConcept(question, 'sail', 'longest') &&
    hasAnyConcept(question, 'rank', 'type') &&
    question.unknownTokenCount === 0 &&
    isFilterEmpty(question.voyageFilter);
  return asksTime || asksBreakdown || (hasSubject && (asksDuration(question) || asksAmount));
}

/** Example: "Which ships have I sailed on?" */
export function asksVoyages(question: ParsedQuestion): boolean {
  if (asksValidity(question) || hasAnyConcept(question, 'document', 'next')) return false;
  if (question.voyageFilter.vesselNames.length > 0) return question.unknownTokenCount === 0;
  const hasFilter = !isFilterEmpty(question.voyageFilter);
  return (
    hasAnyConcept(question, 'vessel', 'contract', 'sail') &&
    (hasFilter || hasAnyConcept(question, 'which', 'all', 'howMany', 'total', 'current')) &&
    question.unknownTokenCount === 0
  );
}
