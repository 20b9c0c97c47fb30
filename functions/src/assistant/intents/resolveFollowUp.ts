import { isFilterEmpty, type VoyageFilter } from '../parsing/findVoyageFilter';
import { hasAnyConcept, hasTime, type ParsedQuestion } from '../parsing/parseQuestion';
import { TOPIC_CONCEPTS, type Concept } from '../vocabulary/vocabulary';
import { classifyIntent, type Intent } from './classifyIntent';
import { asksDocumentField } from './commonRules';

const EXPIRY_LIST_INTENTS: readonly Intent[] = [
  'expired',
  'nextExpiry',
  'expiryInPeriod',
  'expiryBeforeSignOff',
  'renewalOrder',
];

function selectNonEmptyList<Value>(values: Value[], fallbackValues: Value[]): Value[] {
  return values.length > 0 ? values : fallbackValues;
}

function addConcepts(question: ParsedQuestion, ...concepts: Concept[]): ParsedQuestion {
  return { ...question, concepts: [...question.concepts, ...concepts] };
}

/** Replaces only those terms of the contract that `question` restates. */
function amendContract(question: ParsedQuestion, previous: ParsedQuestion): ParsedQuestion {
  const { ranks, vesselTypes, flags } = question.voyageFilter;
  const voyageFilter: VoyageFilter = {
    ...question.voyageFilter,
    ranks: selectNonEmptyList(ranks, previous.voyageFilter.ranks),
    vesselTypes: selectNonEmptyList(vesselTypes, previous.voyageFilter.vesselTypes),
    flags: selectNonEmptyList(flags, previous.voyageFilter.flags),
  };
  const hasLength = question.durations.some(({ isOffset }) => !isOffset);
  const hasSignOn =
    question.periods.length > 0 || question.durations.some(({ isOffset }) => isOffset);
  const retainedDurations = previous.durations.filter(({ isOffset }) =>
    isOffset ? !hasSignOn : !hasLength,
  );
  const retainedConcepts = previous.concepts.filter(
    (concept) => !hasSignOn && (concept === 'periodMiddle' || concept === 'periodEnd'),
  );
  return {
    ...addConcepts(question, 'ready', 'join', ...retainedConcepts),
    voyageFilter,
    periods: hasSignOn ? question.periods : previous.periods.slice(0, hasLength ? 1 : 2),
    durations: [...question.durations, ...retainedDurations],
  };
}

/** "And its number?" refers to the document of the previous question. */
function refersToSameDocument(question: ParsedQuestion): boolean {
  const hasOwnSubject =
    question.mentions.length > 0 ||
    hasAnyConcept(
      question,
      'all',
      'next',
      'first',
      'seaTime',
      'sail',
      'vessel',
      'promotion',
      'ready',
    );
  if (hasOwnSubject) return false;
  if (hasAnyConcept(question, 'number', 'issuer', 'issue')) return true;
  if (hasAnyConcept(question, 'which', 'document') || classifyIntent(question) === 'contract') {
    return false;
  }
  return asksDocumentField(question) || (hasTime(question) && !hasAnyConcept(question, 'join'));
}

/** Completes an elliptical `question` from `previous`. Any other question is returned unchanged. */
export function resolveFollowUp(
  question: ParsedQuestion,
  previous: ParsedQuestion,
): ParsedQuestion {
  const previousIntent = classifyIntent(previous);
  const isElliptical = !hasAnyConcept(question, ...TOPIC_CONCEPTS);

  if (question.mentions.length > 0) {
    if (
      previousIntent !== 'document' ||
      !isElliptical ||
      hasAnyConcept(question, 'possess', 'need', 'when')
    ) {
      return question;
    }
    const { periods, durations } = hasTime(question) ? question : previous;
    return { ...addConcepts(question, ...previous.concepts), periods, durations };
  }
  // The reply states the dates of the amended contract, so an unknown verb beside one is harmless.
  const changesDates = previousIntent === 'readiness' && hasTime(question);
  if (question.unknownTokenCount > 0 && !changesDates) return question;
  if (previousIntent === 'document' && isElliptical && question.countries.length > 0) {
    const mentions = previous.mentions.map((mention) => ({
      ...mention,
      countries: question.countries,
    }));
    return classifyIntent(question) === 'unsupported' ? { ...previous, mentions } : question;
  }
  if (previousIntent === 'document' && refersToSameDocument(question)) {
    return { ...question, mentions: previous.mentions };
  }
  if (EXPIRY_LIST_INTENTS.includes(previousIntent)) {
    const namesPeriod =
      isElliptical && hasTime(question) && classifyIntent(question) === 'unsupported';
    const namesSignOff = hasAnyConcept(question, 'before') && hasAnyConcept(question, 'signOff');
    return namesPeriod || namesSignOff ? addConcepts(question, 'which', 'expiry') : question;
  }
  if (!isElliptical || hasAnyConcept(question, 'which', 'when')) return question;

  const hasArgument = hasTime(question) || !isFilterEmpty(question.voyageFilter);
  const isSelfContained = ['seaTime', 'promotion', 'voyages'].includes(classifyIntent(question));
  if (previousIntent === 'readiness' && hasArgument && !isSelfContained) {
    return amendContract(question, previous);
  }
  if (classifyIntent(question) !== 'unsupported') return question;
  if (previousIntent === 'seaTime' && (hasArgument || hasAnyConcept(question, 'rank', 'type'))) {
    return addConcepts(question, 'seaTime');
  }
  const namesTarget = previousIntent === 'promotion' && question.voyageFilter.ranks.length > 0;
  return namesTarget ? addConcepts(question, 'promotion') : question;
}
