import { hasAnyConcept, hasTimeExpression, type ParsedQuestion } from '../parsing/question';
import { asksDuration, asksValidity } from './commonRules';
import { describesPlannedContract } from './readinessRules';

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
  if (describesPlannedContract(question) || hasAnyConcept(question, 'join')) return false;
  if (hasAnyConcept(question, 'promotion')) {
    return (
      question.unknownTokenCount <= 1 ||
      asksDuration(question) ||
      hasAnyConcept(question, 'seaTime', 'enough')
    );
  }
  const asksShortfall = hasAnyConcept(question, 'need', 'enough', 'remaining', 'missing');
  const namesRank = question.voyageFilter.ranks.length > 0;
  if (hasAnyConcept(question, 'seaTime')) {
    const asksEligibility = asksShortfall || (namesRank && hasAnyConcept(question, 'ready'));
    return asksEligibility && !hasAnyConcept(question, 'contract');
  }
  const namesOnlyRank =
    namesRank &&
    question.voyageFilter.vesselTypes.length === 0 &&
    !hasTimeExpression(question) &&
    !asksValidity(question) &&
    !hasAnyConcept(question, 'contract', 'signOff', 'vessel');
  if (!namesOnlyRank) return false;
  if (question.mentions.length > 0 || hasAnyConcept(question, 'document', 'sail')) {
    return (
      hasAnyConcept(question, 'enough') ||
      (asksDuration(question) && hasAnyConcept(question, 'need', 'missing', 'howFar'))
    );
  }
  return asksShortfall || hasAnyConcept(question, 'ready', 'until', 'before', 'can');
}
