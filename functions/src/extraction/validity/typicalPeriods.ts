import { distance } from 'fastest-levenshtein';

import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
} from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';

const DAYS_PER_MONTH = 365.25 / 12;
const ROUND_DAY_COUNTS = [90, 180, 360];
const MIN_MONTH_COUNT = 0.9;

/** The validity may start at an examination before the issue date, or shortly after that date. */
export const MAX_START_OFFSET_DAY_COUNT = 31;

/** A maximum allows for early revalidation, which adds up to a year to the usual period. */
const VALIDITY_MONTHS: Record<DocumentCategory, { typical: number[]; maximum: number }> = {
  medical: { typical: [12, 24], maximum: 27 },
  stcw: { typical: [60], maximum: 72 },
  coc: { typical: [60], maximum: 72 },
  flagEndorsement: { typical: [3, 60], maximum: 72 },
  passport: { typical: [60, 120], maximum: 130 },
  seamansBook: { typical: [60, 120], maximum: 122 },
  visa: { typical: [3, 6, 12, 36, 60, 120], maximum: 122 },
  other: { typical: [48, 60], maximum: 122 },
};

/** Returns the number of months if the period is a whole number of them, give or take a day. */
export function countWholeMonths(startDate: IsoDate, endDate: IsoDate): number | null {
  const monthCount = Math.round(countDaysBetween(startDate, endDate) / DAYS_PER_MONTH);
  if (monthCount <= 0) return null;
  return Math.abs(countDaysBetween(addMonthsToDate(startDate, monthCount), endDate)) <= 1
    ? monthCount
    : null;
}

function isRoundPeriod(startDate: IsoDate, endDate: IsoDate): boolean {
  return (
    countWholeMonths(startDate, endDate) !== null ||
    ROUND_DAY_COUNTS.includes(countDaysBetween(startDate, endDate))
  );
}

export function isTypicalPeriod(
  startDate: IsoDate,
  endDate: IsoDate,
  category: DocumentCategory,
): boolean {
  return VALIDITY_MONTHS[category].typical.includes(countWholeMonths(startDate, endDate) ?? 0);
}

/** Detects an `endDate` that one misread or dropped digit separates from a typical period. */
export function isNearlyTypicalPeriod(
  startDate: IsoDate,
  endDate: IsoDate,
  category: DocumentCategory,
): boolean {
  if (isRoundPeriod(startDate, endDate)) return false;
  return VALIDITY_MONTHS[category].typical
    .map((monthCount) => addMonthsToDate(startDate, monthCount))
    .flatMap((anniversary) => [anniversary, addDaysToDate(anniversary, -1)])
    .some((typicalDate) => distance(typicalDate, endDate) === 1);
}

export function isPlausibleMonthCount(monthCount: number, category: DocumentCategory): boolean {
  return monthCount > MIN_MONTH_COUNT && monthCount <= VALIDITY_MONTHS[category].maximum;
}

export function isPlausiblePeriod(
  startDate: IsoDate,
  endDate: IsoDate,
  category: DocumentCategory,
): boolean {
  return isPlausibleMonthCount(countDaysBetween(startDate, endDate) / DAYS_PER_MONTH, category);
}
