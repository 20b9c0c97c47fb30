import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { getRankName, joinCaptionParts } from '../../../../src/lib/localization/displayNames';
import {
  calculateSeaTime,
  calculateSeaTimeBy,
  DAYS_PER_MONTH,
  formatMonthsAndDays,
  type SeaTime,
} from '../../../../src/lib/seaService/seaTime';
import type { VoyageSummary } from '../../../../src/lib/seaService/voyage';
import { getVoyageEnd } from '../../../../src/lib/seaService/voyageDates';
import { hasAnyConcept, hasTimeExpression } from '../parsing/question';
import type { Period } from '../parsing/timeExpression';
import { declineQuestion, declineUnclearDate } from './declineQuestion';
import { filterVoyages } from './filterVoyages';
import { joinSentences, type AnswerContext, type Reply } from './reply';
import { resolvePastPeriod } from './resolvePeriod';

function clipVoyage(voyage: VoyageSummary, { startDate, endDate }: Period, currentDate: IsoDate) {
  const voyageEnd = getVoyageEnd(voyage, currentDate);
  return {
    ...voyage,
    signOn: voyage.signOn < startDate ? startDate : voyage.signOn,
    signOff: voyageEnd > endDate ? endDate : voyageEnd,
  };
}

function buildBreakdownLists(voyages: readonly VoyageSummary[], context: AnswerContext): Reply {
  const { question, currentDate, t } = context;

  function formatGroup(name: string, { totalDays, servedDays }: SeaTime): string {
    const detail = joinCaptionParts([
      t('common.days', { count: totalDays }),
      servedDays < totalDays && t('seaTime.servedSoFar', { days: servedDays }),
    ]);
    return t('answers.listItem', { name, detail });
  }

  return [
    hasAnyConcept(question, 'rank') && {
      heading: t('answers.seaTime.rank'),
      items: calculateSeaTimeBy('rank', voyages, currentDate).map((group) =>
        formatGroup(getRankName(group.key, t), group),
      ),
    },
    hasAnyConcept(question, 'type') && {
      heading: t('answers.seaTime.vesselType'),
      items: calculateSeaTimeBy('vesselType', voyages, currentDate).map((group) =>
        formatGroup(t(`vesselTypes.${group.key}`), group),
      ),
    },
  ];
}

export function answerSeaTime(context: AnswerContext): Reply {
  const { question, vault, currentDate, t } = context;
  if (question.hasUnknownFilter) return declineQuestion(context);
  if (vault.voyages.length === 0) return [t('answers.voyages.empty')];
  // In "Do I have 12 months of sea time?", the duration is an amount and not a period.
  const isAmount =
    question.durations.some(({ isOffset }) => !isOffset) && !hasAnyConcept(question, 'last');
  const hasPeriod = hasTimeExpression(question) && !isAmount;
  const period = hasPeriod ? resolvePastPeriod(context) : null;
  if (hasPeriod && !period) return declineUnclearDate(context);

  const { voyages, filterCaption: filter } = filterVoyages(period, context);
  if (voyages.length === 0) return [t('answers.seaTime.noMatch', { filter })];
  const countedVoyages = period
    ? voyages.map((voyage) => clipVoyage(voyage, period, currentDate))
    : voyages;
  const { totalDays, servedDays } = calculateSeaTime(countedVoyages, currentDate);
  const days = t('common.days', { count: totalDays });
  return [
    joinSentences(
      filter
        ? t('answers.seaTime.filtered', { filter, days })
        : t('answers.seaTime.total', { days }),
      totalDays >= DAYS_PER_MONTH &&
        t('answers.seaTime.inMonths', { duration: formatMonthsAndDays(totalDays, t) }),
      servedDays < totalDays &&
        t('answers.seaTime.planned', { days: t('common.days', { count: servedDays }) }),
    ),
    question.voyageFilter.hasVesselSubtype && t('answers.seaTime.subtypeNote'),
    ...buildBreakdownLists(countedVoyages, context),
  ];
}
