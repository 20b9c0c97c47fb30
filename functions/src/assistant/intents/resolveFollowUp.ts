import { isFilterEmpty, type VoyageFilter } from '../parsing/findVoyageFilter';
import { hasAny, hasTime, type ParsedQuestion } from '../parsing/parseQuestion';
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

function selectNonEmpty<Value>(values: Value[], fallbackValues: Value[]): Value[] {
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
    ranks: selectNonEmpty(ranks, previous.voyageFilter.ranks),
    vesselTypes: selectNonEmpty(vesselTypes, previous.voyageFilter.vesselTypes),
    flags: selectNonEmpty(flags, previous.voyageFilter.flags),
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
    hasAny(question, 'all', 'next', 'first', 'seaTime', 'sail', 'vessel', 'promotion', 'ready');
  if (hasOwnSubject) return false;
  if (hasAny(question, 'number', 'issuer', 'issue')) return true;
  if (hasAny(question, 'which', 'document') || classifyIntent(question) === 'contract') {
    return false;
  }
  return asksDocumentField(question) || (hasTime(question) && !hasAny(question, 'join'));
}

/** Completes an elliptical `question` from `previous`. Any other question is returned unchanged. */
export function resolveFollowUp(
  question: ParsedQuestion,
  previous: ParsedQuestion,
): ParsedQuestion {
  const previousIntent = classifyIntent(previous);
  const isElliptical = !hasAny(question, ...TOPIC_CONCEPTS);

  if (question.mentions.length > 0) {
    if (
      previousIntent !== 'document' ||
      !isElliptical ||
      hasAny(question, 'possess', 'need', 'when')
    ) {
      return question;
    }
    const { periods, durations } = hasTime(question) ? question : previous;
    return { ...addConcepts(question, ...previous.concepts), periods, durations };
  }
  if (question.unknownTokenCount > 0) return question;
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
    const namesSignOff = hasAny(question, 'before') && hasAny(question, 'signOff');
    return namesPeriod || namesSignOff ? addConcepts(question, 'which', 'expiry') : question;
  }
  if (!isElliptical || hasAny(question, 'which', 'when')) return question;

  const hasArgument = hasTime(question) || !isFilterEmpty(question.voyageFilter);
  const isSelfContained = ['seaTime', 'promotion', 'voyages'].includes(classifyIntent(question));
  if (previousIntent === 'readiness' && hasArgument && !isSelfContained) {
    return amendContract(question, previous);
  }
  if (classifyIntent(question) !== 'unsupported') return question;
  if (previousIntent === 'seaTime' && (hasArgument || hasAny(question, 'rank', 'type'))) {
    return addConcepts(question, 'seaTime');
  }
  const namesTarget = previousIntent === 'promotion' && question.voyageFilter.ranks.length > 0;
  return namesTarget ? addConcepts(question, 'promotion') : question;
}
