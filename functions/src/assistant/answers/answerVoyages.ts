import { findOverlappingVoyages } from '../../../../src/lib/seaService/overlaps';
import { calculateSeaTime } from '../../../../src/lib/seaService/seaTime';
import type { VoyageSummary } from '../../../../src/lib/seaService/voyage';
import {
  findActiveVoyage,
  sortVoyagesNewestFirst,
} from '../../../../src/lib/seaService/voyageDates';
import { toLookupKey } from '../../../../src/lib/text/lookupKey';
import { hasAnyConcept, hasTime } from '../parsing/parseQuestion';
import { declineQuestion, declineUnclearDate } from './answerHelp';
import { describePosition, describeVoyageDates } from './describeVoyage';
import { filterVoyages } from './filterVoyages';
import { joinSentences, type AnswerContext, type Reply } from './reply';
import { resolvePastPeriod } from './resolvePeriod';

function sortVoyagesLongestFirst(
  voyages: readonly VoyageSummary[],
  { currentDate }: AnswerContext,
) {
  return voyages
    .map((voyage) => ({ voyage, dayCount: calculateSeaTime([voyage], currentDate).totalDays }))
    .sort((first, second) => second.dayCount - first.dayCount)
    .map(({ voyage }) => voyage);
}

function listVoyages(
  listName: 'list' | 'byLength' | 'overlaps',
  voyages: readonly VoyageSummary[],
  context: AnswerContext,
) {
  const { t } = context;
  const sortedVoyages =
    listName === 'byLength'
      ? sortVoyagesLongestFirst(voyages, context)
      : sortVoyagesNewestFirst(voyages);
  return {
    heading: t(`answers.voyages.${listName}`, { count: voyages.length }),
    items: sortedVoyages.map((voyage) =>
      t('answers.listItem', {
        name: voyage.vesselName,
        detail: describeVoyageDates(voyage, context),
      }),
    ),
  };
}

/** Describes the first, last or current voyage. Returns no paragraph when the question asks for a list. */
function describeSingleVoyages(
  voyages: readonly VoyageSummary[],
  context: AnswerContext,
): string[] {
  const { question, currentDate, t } = context;

  function describeVoyage(role: 'current' | 'last' | 'first', voyage?: VoyageSummary | null) {
    if (!voyage) return [];
    const sentence = t(`answers.voyages.${role}`, { vessel: voyage.vesselName });
    return [
      [sentence, describePosition(voyage, t), describeVoyageDates(voyage, context)].join('\n'),
    ];
  }

  if (hasTime(question) || !hasAnyConcept(question, 'first', 'last', 'current')) return [];
  const begunVoyages = sortVoyagesNewestFirst(voyages).filter(
    ({ signOn }) => signOn <= currentDate,
  );
  if (!hasAnyConcept(question, 'last', 'current'))
    return describeVoyage('first', begunVoyages.at(-1));
  // On board, "my last vessel" can mean this one or the one before it.
  const activeVoyage = findActiveVoyage(voyages, currentDate);
  const completedVoyage = begunVoyages.find(({ signOff }) => signOff !== null);
  return [
    ...describeVoyage('current', activeVoyage),
    ...(hasAnyConcept(question, 'last', 'before') || !activeVoyage
      ? describeVoyage('last', completedVoyage)
      : []),
  ];
}

export function answerVoyages(context: AnswerContext): Reply {
  const { question, vault, t } = context;
  if (question.hasUnknownFilter) return declineQuestion(context);
  if (vault.voyages.length === 0) return [t('answers.voyages.empty')];
  const period = resolvePastPeriod(context);
  if (hasTime(question) && !period) return declineUnclearDate(context);

  const { voyages, filterCaption } = filterVoyages(period, context);
  if (voyages.length === 0) return [t('answers.seaTime.noMatch', { filter: filterCaption })];
  const scope = joinSentences(
    filterCaption && t('answers.readiness.position', { details: filterCaption }),
    question.voyageFilter.hasVesselSubtype && t('answers.seaTime.subtypeNote'),
  );
  if (hasAnyConcept(question, 'longest', 'shortest')) {
    return [scope, listVoyages('byLength', voyages, context)];
  }
  const paragraphs = describeSingleVoyages(voyages, context);
  if (paragraphs.length > 0) return [scope, ...paragraphs];

  const vesselCount = new Set(voyages.map(({ vesselName }) => toLookupKey(vesselName))).size;
  return [
    scope,
    listVoyages('list', voyages, context),
    hasAnyConcept(question, 'howMany') && t('answers.voyages.vesselCount', { value: vesselCount }),
  ];
}

export function answerOverlaps(context: AnswerContext): Reply {
  const { vault, currentDate, t } = context;
  const voyages = [...findOverlappingVoyages(vault.voyages, currentDate)];
  if (voyages.length === 0) return [t('answers.voyages.noOverlaps')];
  return [listVoyages('overlaps', voyages, context), t('answers.voyages.overlapNote')];
}
