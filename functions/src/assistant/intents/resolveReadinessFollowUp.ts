import type { VoyageFilter } from '../parsing/findVoyageFilter';
import {
  addConcepts,
  hasAnyConcept,
  hasTimeExpression,
  hasTopic,
  hasVoyageFilter,
  type ParsedQuestion,
} from '../parsing/question';
import { classifyIntent, type Intent } from './classifyIntent';
import { namesOnlyVoyages } from './isFragment';

const SEA_SERVICE_INTENTS: readonly Intent[] = ['seaTime', 'promotion', 'voyages'];

function selectNonEmptyList<Value>(values: Value[], fallbackValues: Value[]): Value[] {
  return values.length > 0 ? values : fallbackValues;
}

/** Replaces only those fields of the contract that `question` restates. */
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

/** Examples: "What about 9 months?" and "And on a tanker?" */
export function resolveReadinessFollowUp(
  question: ParsedQuestion,
  previous: ParsedQuestion,
): ParsedQuestion {
  // "A bulk ship?" describes the planned contract; a vessel's name refers to a logged voyage.
  const describesVessel =
    namesOnlyVoyages(question) && question.voyageFilter.vesselNames.length === 0;
  const isSelfContained =
    question.mentions.length > 0 ||
    hasTopic(question) ||
    hasAnyConcept(question, 'which', 'when') ||
    (SEA_SERVICE_INTENTS.includes(classifyIntent(question)) && !describesVessel);
  // The reply states the amended dates, so an unknown word is accepted beside a date.
  const changesContract =
    hasTimeExpression(question) || (hasVoyageFilter(question) && question.unknownTokenCount === 0);
  return changesContract && !isSelfContained ? amendContract(question, previous) : question;
}
