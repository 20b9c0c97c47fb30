import { addDaysToDate, addMonthsToDate } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { CONFIDENCE } from '../fields/fieldReading';
import { mayDescribeOtherItem } from '../statements/parseStatement';
import type { Duration } from '../values/findDurations';
import type { DateReading } from './dateReading';
import type { ValidityPeriod } from './findValidityPeriods';

export function addDuration(date: IsoDate, { monthCount, dayCount }: Duration): IsoDate {
  return addDaysToDate(addMonthsToDate(date, monthCount), dayCount);
}

/**
 * Adds a stated period, such as "valid for five years", to `issueDate`. The confidence is always
 * low, because the period may start at another date or have conditions elsewhere on the pages.
 */
export function calculateExpiry(
  issueDate: DateReading,
  periods: ValidityPeriod[],
): DateReading | null {
  const period = periods.find(({ statement }) => !mayDescribeOtherItem(statement)) ?? periods[0];
  if (period === undefined) return null;
  const { duration, statement } = period;
  return {
    value: addDuration(issueDate.value, duration),
    possibleDates: issueDate.possibleDates.map((date) => addDuration(date, duration)),
    rawText: issueDate.rawText,
    statement,
    confidence: Math.min(issueDate.confidence, CONFIDENCE.low),
  };
}
