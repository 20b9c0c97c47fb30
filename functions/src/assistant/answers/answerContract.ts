import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import { getUpcomingContract } from '../../../../src/lib/readiness/plannedContract';
import { calculateContractCountdown } from '../../../../src/lib/seaService/contractCountdown';
import type { VoyageSummary } from '../../../../src/lib/seaService/voyage';
import {
  findActiveVoyage,
  getVoyageStatus,
  sortVoyagesNewestFirst,
} from '../../../../src/lib/seaService/voyageDates';
import { hasAnyConcept } from '../parsing/question';
import { joinSentences, type AnswerContext, type Reply } from './reply';

function describeActiveVoyage(
  voyage: VoyageSummary,
  { currentDate, t, formatDate }: AnswerContext,
): Reply {
  const vessel = voyage.vesselName;
  const countdown = calculateContractCountdown(voyage, currentDate);
  const day = countDaysBetween(voyage.signOn, currentDate) + 1;
  const dayOnBoard = t('answers.contract.dayOnBoard', {
    vessel,
    day,
    date: formatDate(voyage.signOn),
  });
  if (!countdown) return [dayOnBoard, t('answers.contract.noSignOff')];

  const date = formatDate(countdown.plannedSignOff);
  if (getVoyageStatus(voyage, currentDate) === 'overdue') {
    return [t('contract.overdueMessage', { vessel, date })];
  }
  return [
    t('answers.contract.daysLeft', { vessel, date, count: countdown.remainingDays }),
    dayOnBoard,
  ];
}

function describeLastSignOff({ vault, currentDate, t, formatDate }: AnswerContext): string {
  const voyage = sortVoyagesNewestFirst(vault.voyages).find(
    ({ signOff }) => signOff !== null && signOff <= currentDate,
  );
  if (!voyage?.signOff) return '';
  return t('answers.contract.lastSignOff', {
    vessel: voyage.vesselName,
    date: formatDate(voyage.signOff),
    days: t('common.days', { count: countDaysBetween(voyage.signOff, currentDate) }),
  });
}

function describeNextSignOn({ vault, currentDate, t, formatDate }: AnswerContext): string {
  const voyage = sortVoyagesNewestFirst(vault.voyages).findLast(
    ({ signOn }) => signOn > currentDate,
  );
  const savedContract = getUpcomingContract(vault, currentDate);
  if (voyage) {
    return t('answers.contract.upcoming', {
      vessel: voyage.vesselName,
      date: formatDate(voyage.signOn),
    });
  }
  return savedContract
    ? t('answers.contract.planned', { date: formatDate(savedContract.signOn) })
    : '';
}

export function answerContract(context: AnswerContext): Reply {
  const { question, vault, currentDate, t } = context;
  const activeVoyage = findActiveVoyage(vault.voyages, currentDate);
  if (!activeVoyage) {
    return [
      joinSentences(
        t('answers.contract.none'),
        describeLastSignOff(context),
        describeNextSignOn(context),
      ),
    ];
  }
  return [
    ...describeActiveVoyage(activeVoyage, context),
    hasAnyConcept(question, 'join', 'next') && describeNextSignOn(context),
  ];
}
