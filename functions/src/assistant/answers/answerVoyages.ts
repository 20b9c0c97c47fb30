import { calculateSeaTime } from '../../../../src/lib/seaService/seaTime';
import type { VoyageSummary } from '../../../../src/lib/seaService/voyage';
import {
  findActiveVoyage,
  sortVoyagesNewestFirst,
} from '../../../../src/lib/seaService/voyageDates';
import { toLookupKey } from '../../../../src/lib/text/lookupKey';
import { hasAnyConcept, hasTimeExpression } from '../parsing/question';
import { declineQuestion, declineUnclearDate } from './declineQuestion';
import { buildVoyageList, describePosition, describeVoyageDates } from './describeVoyage';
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

/** Describes the first, last or current voyage. Returns `[]` when the question asks for a list. */
function describeSingleVoyages(
  voyages: readonly VoyageSummary[],
  context: AnswerContext,
): string[] {
  const { question, currentDate, t } = context;

  function describeVoyage(messageKey: 'current' | 'last' | 'first', voyage?: VoyageSummary | null) {
    if (!voyage) return [];
    const sentence = t(`answers.voyages.${messageKey}`, { vessel: voyage.vesselName });
    return [
      [sentence, describePosition(voyage, t), describeVoyageDates(voyage, context)].join('\n'),
    ];
  }

  if (hasTimeExpression(question) || !hasAnyConcept(question, 'first', 'last', 'current')) {
    return [];
  }
  const begunVoyages = sortVoyagesNewestFirst(voyages).filter(
    ({ signOn }) => signOn <= currentDate,
  );
  if (!hasAnyConcept(question, 'last', 'current')) {
    return describeVoyage('first', begunVoyages.at(-1));
  }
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
  if (hasTimeExpression(question) && !period) return declineUnclearDate(context);

  const { voyages, filterCaption } = filterVoyages(period, context);
  if (voyages.length === 0) return [t('answers.seaTime.noMatch', { filter: filterCaption })];
  const scope = joinSentences(
    filterCaption && t('answers.readiness.position', { details: filterCaption }),
    question.voyageFilter.hasVesselSubtype && t('answers.seaTime.subtypeNote'),
  );
  if (hasAnyConcept(question, 'longest', 'shortest')) {
    return [scope, buildVoyageList('byLength', sortVoyagesLongestFirst(voyages, context), context)];
  }
  const paragraphs = describeSingleVoyages(voyages, context);
  if (paragraphs.length > 0) return [scope, ...paragraphs];

  const vesselCount = new Set(voyages.map(({ vesselName }) => toLookupKey(vesselName))).size;
  return [
    scope,
    buildVoyageList('list', sortVoyagesNewestFirst(voyages), context),
    hasAnyConcept(question, 'howMany') && t('answers.voyages.vesselCount', { value: vesselCount }),
  ];
}
