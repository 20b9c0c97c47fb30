import { isFilterEmpty } from '../parsing/findVoyageFilter';
import { hasAny, hasTime, type ParsedQuestion } from '../parsing/parseQuestion';
import { asksDuration, asksValidity } from './commonRules';
import { statesContract } from './readinessRules';

/** Example: "Do I have enough sea time to renew my CoC?" */
export function asksRevalidation(question: ParsedQuestion): boolean {
  const mentionsService = hasAny(question, 'seaTime', 'sail', 'enough');
  const mentionsOtherDocument = question.mentions.some(
    ({ catalogueIds }) => !catalogueIds.includes('certificateOfCompetency'),
  );
  if (mentionsOtherDocument && !hasAny(question, 'seaTime')) return false;
  if (hasAny(question, 'revalidation')) {
    return mentionsService || !hasAny(question, 'when', 'first');
  }
  const concernsLicence =
    hasAny(question, 'seaTime') || (mentionsService && question.mentions.length > 0);
  const asksToKeepValid =
    hasAny(question, 'valid') &&
    hasAny(question, 'seaTime', 'sail') &&
    hasAny(question, 'enough', 'need');
  return concernsLicence && (asksToKeepValid || hasAny(question, 'renew'));
}

/** Example: "How many more days for chief mate?" */
export function asksPromotion(question: ParsedQuestion): boolean {
  if (statesContract(question) || hasAny(question, 'join')) return false;
  if (hasAny(question, 'promotion')) {
    return (
      question.unknownTokenCount <= 1 ||
      asksDuration(question) ||
      hasAny(question, 'seaTime', 'enough')
    );
  }
  const asksShortfall = hasAny(question, 'need', 'enough', 'remaining', 'missing');
  if (hasAny(question, 'seaTime')) return asksShortfall && !hasAny(question, 'contract');
  const namesOnlyRank =
    question.voyageFilter.ranks.length > 0 &&
    question.voyageFilter.vesselTypes.length === 0 &&
    !hasTime(question) &&
    !asksValidity(question) &&
    !hasAny(question, 'join', 'contract', 'signOff', 'vessel');
  if (!namesOnlyRank) return false;
  if (question.mentions.length > 0 || hasAny(question, 'document', 'sail')) {
    return (
      hasAny(question, 'enough') ||
      (asksDuration(question) && hasAny(question, 'need', 'missing', 'distance'))
    );
  }
  return asksShortfall || hasAny(question, 'ready', 'until', 'before', 'can');
}

/** Example: "When do I sign off?" */
export function asksContract(question: ParsedQuestion): boolean {
  if (hasAny(question, 'seaTime', 'total')) {
    return hasAny(question, 'current', 'remaining') && hasAny(question, 'contract');
  }
  if (hasAny(question, 'last', 'first', 'document')) return false;
  if (
    hasAny(question, 'remaining') &&
    hasAny(question, 'contract', 'onBoard', 'vessel', 'signOff')
  ) {
    return true;
  }
  if (hasAny(question, 'remaining') && !asksValidity(question)) {
    return (
      question.unknownTokenCount === 0 && (asksDuration(question) || hasAny(question, 'howMany'))
    );
  }
  if (!isFilterEmpty(question.voyageFilter) || hasTime(question)) return false;
  if (hasAny(question, 'signOff', 'onBoard', 'join')) return true;
  const asksProgress =
    asksDuration(question) || hasAny(question, 'when', 'end', 'expiry', 'valid', 'progress');
  const mentionsCurrentVessel = hasAny(question, 'vessel') && hasAny(question, 'current');
  return asksProgress && (hasAny(question, 'contract') || mentionsCurrentVessel);
}

/** Example: "What was my last ship?" */
export function asksSingleVoyage(question: ParsedQuestion): boolean {
  return (
    hasAny(question, 'vessel', 'contract', 'signOff', 'join', 'sail', 'onBoard') &&
    hasAny(question, 'last', 'first') &&
    !hasTime(question) &&
    !hasAny(question, 'document', 'renew')
  );
}

/** Example: "How long was I on tankers?" */
export function asksSeaTime(question: ParsedQuestion): boolean {
  if (hasAny(question, 'seaTime')) return true;
  if (asksValidity(question)) return false;
  const hasSubject =
    hasAny(question, 'sail', 'vessel', 'onBoard', 'total', 'rank', 'type') ||
    !isFilterEmpty(question.voyageFilter);
  const asksAmount =
    question.unknownTokenCount === 0 &&
    hasAny(question, 'howMany', 'total') &&
    !hasAny(question, 'vessel', 'contract', 'document');
  const asksTime =
    hasAny(question, 'time') &&
    (hasAny(question, 'total', 'sail', 'rank', 'type') || !isFilterEmpty(question.voyageFilter));
  return asksTime || (hasSubject && (asksDuration(question) || asksAmount));
}

/** Example: "Which ships have I sailed on?" */
export function asksVoyages(question: ParsedQuestion): boolean {
  if (asksValidity(question) || hasAny(question, 'document', 'next')) return false;
  if (question.voyageFilter.vesselNames.length > 0) return question.unknownTokenCount === 0;
  const hasFilter = !isFilterEmpty(question.voyageFilter);
  return (
    hasAny(question, 'vessel', 'contract', 'sail') &&
    (hasFilter || hasAny(question, 'which', 'all', 'howMany', 'total', 'current')) &&
    question.unknownTokenCount === 0
  );
}
