import { addDaysToDate, addMonthsToDate } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';

/** An inclusive range. Both dates are equal for a single day. */
export interface Period {
  startDate: IsoDate;
  endDate: IsoDate;
  /** The typed text, when its day and month could also be read in the opposite order. */
  ambiguousText?: string;
}

export interface Duration {
  count: number;
  unit: 'day' | 'month';
  /** `true` for "in 2 months", `false` for "for 2 months". */
  isOffset?: boolean;
}

export interface TimeContext {
  currentDate: IsoDate;
  /** Whether a date without a year is its latest occurrence instead of its next one. */
  isPast: boolean;
  /** Whether "03/04" is 4 March. */
  isMonthFirst: boolean;
}

/** A value that the first `termCount` terms of the input express. */
export interface TimeMatch<Value> {
  value: Value;
  termCount: number;
}

export function addDuration(date: IsoDate, { count, unit }: Duration, sign: 1 | -1 = 1): IsoDate {
  return unit === 'day' ? addDaysToDate(date, sign * count) : addMonthsToDate(date, sign * count);
}

export function createDayPeriod(date: IsoDate): Period {
  return { startDate: date, endDate: date };
}

export function createMonthsPeriod(startDate: IsoDate, monthCount: number): Period {
  return { startDate, endDate: addDaysToDate(addMonthsToDate(startDate, monthCount), -1) };
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the next occurrence of a period that has no year, or the latest one if `isPast`. */
export function findOccurrence(
  buildPeriod: (year: number) => Period | null,
  { currentDate, isPast }: TimeContext,
): Period | null {
  const year = getYear(currentDate);
  const occurrences = [year, isPast ? year - 1 : year + 1].map(buildPeriod);
  return (
    occurrences.find(
      (period) =>
        period && (isPast ? period.startDate <= currentDate : period.endDate >= currentDate),
    ) ?? null
  );
}
