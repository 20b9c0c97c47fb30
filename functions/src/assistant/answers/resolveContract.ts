import { addDaysToDate, countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import {
  createDefaultContract,
  getUpcomingContract,
} from '../../../../src/lib/readiness/plannedContract';
import type { ReadinessContract } from '../../../../src/lib/readiness/readiness';
import { hasAnyConcept } from '../parsing/question';
import { addDuration, type Period } from '../parsing/timeExpression';
import { listNamedRanks } from './listNamedRanks';
import { joinSentences, type AnswerContext } from './reply';

interface ResolvedContract {
  contract: ReadinessContract;
  /** Sentences that state the dates which the question did not give. */
  assumptions: string;
}

/** Returns the day that "in May", "mid May" or "end of May" stands for. */
function selectSignOnDate(
  { startDate, endDate }: Period,
  { question, currentDate }: AnswerContext,
): IsoDate {
  if (hasAnyConcept(question, 'periodEnd') && question.periods.length === 1) return endDate;
  const dayOffset = hasAnyConcept(question, 'periodMiddle')
    ? Math.floor((countDaysBetween(startDate, endDate) - 1) / 2)
    : 0;
  const date = addDaysToDate(startDate, Math.max(0, dayOffset));
  return date < currentDate && currentDate <= endDate ? currentDate : date;
}

/** Returns the stated sign-on, sign-off and length, or `null` if the question's dates conflict. */
function getStatedDates(context: AnswerContext) {
  const { question, currentDate } = context;
  const { periods, durations, hasUnparsedTime } = question;
  const statesOnlySignOff =
    periods.length === 1 &&
    durations.length === 0 &&
    hasAnyConcept(question, 'until') &&
    !hasAnyConcept(question, 'join');
  const [signOnPeriod, signOffPeriod] = statesOnlySignOff ? [undefined, ...periods] : periods;
  const offset = signOnPeriod ? undefined : durations.find(({ isOffset }) => isOffset);
  const lengths = durations.filter((duration) => duration !== offset);
  if (hasUnparsedTime || periods.length > 2 || lengths.length > 1) return null;

  const statedSignOn = signOnPeriod
    ? selectSignOnDate(signOnPeriod, context)
    : offset && addDuration(currentDate, offset);
  return {
    signOn: statedSignOn ?? (hasAnyConcept(question, 'today') ? currentDate : undefined),
    isSignOnExact: signOnPeriod ? signOnPeriod.startDate === signOnPeriod.endDate : !offset,
    signOff: signOffPeriod?.endDate,
    length: lengths[0],
  };
}

/** Completes the contract in the question from the one on the Readiness screen. */
export function resolveContract(context: AnswerContext): ResolvedContract | null {
  const { question, vault, currentDate, t, formatDate } = context;
  const dates = getStatedDates(context);
  if (!dates) return null;

  const savedContract = getUpcomingContract(vault, currentDate);
  const defaults = savedContract ?? createDefaultContract(vault, vault.voyages, currentDate);
  const signOn = dates.signOn ?? defaults.signOn;
  const length = dates.length ?? { count: defaults.contractMonths, unit: 'month' };
  const signOff = dates.signOff ?? addDuration(signOn, length);
  if (signOff < signOn || signOff < currentDate) return null;

  const { vesselTypes, flags } = question.voyageFilter;
  const ranks = listNamedRanks(context);
  const isSignOnAssumed = dates.signOn ? !dates.isSignOnExact : !savedContract;
  const defaultLengthSentence = savedContract
    ? t('answers.readiness.savedLength')
    : t('answers.readiness.assumedLength', { count: defaults.contractMonths });
  return {
    contract: {
      signOn,
      signOff,
      rank: ranks.find((rank) => rank === defaults.rank) ?? ranks.at(-1) ?? defaults.rank,
      vesselType: vesselTypes[0] ?? defaults.vesselType,
      flag: flags[0] ?? defaults.flag,
    },
    assumptions: joinSentences(
      !dates.signOn && savedContract && t('answers.readiness.savedSignOn'),
      isSignOnAssumed && t('answers.readiness.assumedSignOn', { date: formatDate(signOn) }),
      !dates.signOff && !dates.length && defaultLengthSentence,
    ),
  };
}
