import { addDaysToDate } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { hasAnyConcept, type ParsedQuestion } from '../parsing/question';
import { addDuration, type Duration, type Period } from '../parsing/timeExpression';
import { findSignOffDate } from './findSignOffDate';
import type { AnswerContext } from './reply';

/** Accepts one duration, one period, or two periods that bound a range. */
function isSingleRange({ periods, durations, hasUnparsedTime }: ParsedQuestion): boolean {
  if (hasUnparsedTime) return false;
  return periods.length === 0
    ? durations.length === 1
    : periods.length <= 2 && durations.length === 0;
}

function createPeriod(startDate: IsoDate, endDate: IsoDate): Period | null {
  return startDate <= endDate ? { startDate, endDate } : null;
}

/** "6 months after sign-off" is counted from the sign-off date, any other duration from today. */
function findReferenceDate({ isOffset }: Duration, context: AnswerContext): IsoDate | null {
  const { question, currentDate } = context;
  const followsSignOff =
    !isOffset && hasAnyConcept(question, 'after') && hasAnyConcept(question, 'signOff', 'contract');
  return followsSignOff ? findSignOffDate(context) : currentDate;
}

/** Returns the days that "within 3 months", "before June" or "in 2028" covers, or `null` if unclear. */
export function resolveFuturePeriod(context: AnswerContext): Period | null {
  const { question, currentDate } = context;
  const [period, secondPeriod] = question.periods;
  const [duration] = question.durations;
  if (!isSingleRange(question)) return null;
  if (duration) {
    const referenceDate = findReferenceDate(duration, context);
    return referenceDate ? createPeriod(currentDate, addDuration(referenceDate, duration)) : null;
  }
  if (!period) return null;
  const { startDate, endDate } = period;
  if (secondPeriod) return createPeriod(startDate, secondPeriod.endDate);

  if (
    hasAnyConcept(question, 'before') &&
    !hasAnyConcept(question, 'periodEnd') &&
    startDate > currentDate
  ) {
    return createPeriod(currentDate, addDaysToDate(startDate, -1));
  }
  const isDeadline = hasAnyConcept(question, 'before', 'until', 'periodEnd');
  if (!isDeadline && hasAnyConcept(question, 'after')) return null;
  return isDeadline || startDate === endDate ? createPeriod(currentDate, endDate) : period;
}

/** Returns the days that "the last 5 years", "since 2024" or "in 2025" covers, or `null` if unclear. */
export function resolvePastPeriod({ question, currentDate }: AnswerContext): Period | null {
  const [period, secondPeriod] = question.periods;
  const [duration] = question.durations;
  if (!isSingleRange(question)) return null;
  if (duration) {
    return createPeriod(addDaysToDate(addDuration(currentDate, duration, -1), 1), currentDate);
  }
  if (!period) return null;
  if (secondPeriod) return createPeriod(period.startDate, secondPeriod.endDate);
  if (hasAnyConcept(question, 'before', 'until')) return null;
  return hasAnyConcept(question, 'after') ? createPeriod(period.startDate, currentDate) : period;
}
