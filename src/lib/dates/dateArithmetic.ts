import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { fromEpochDay, toEpochDay, type IsoDate } from './isoDate';

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Adds calendar months, clamping to the last day of a shorter month. */
export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}
