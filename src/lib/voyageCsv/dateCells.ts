import { addDaysToDate } from '../dates/dateArithmetic';
import { buildIsoDate, findDates } from '../dates/findDates';
import type { IsoDate } from '../dates/isoDate';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date under each order, or `null` where that order gives no calendar date. */
export type DateReadings = Record<DateOrder, IsoDate | null>;

export interface AmbiguousDate extends Record<DateOrder, IsoDate> {
  text: string;
}

export interface DateOrderAnalysis {
  /** `null` when no value settles the order, or when values contradict each other. */
  detectedOrder: DateOrder | null;
  /** The first value that is a different date in each order. */
  ambiguousDate: AmbiguousDate | null;
}

const MAX_DATE_CELL_LENGTH = 60;
const YEAR_FIRST_PATTERN = /^((?:19|20)\d\d)-?(\d\d)-?(\d\d)$/;
// A spreadsheet saves an unformatted date as the number of days since this date.
const SERIAL_DATE_EPOCH = '1899-12-30';
const SERIAL_DATE_PATTERN = /^[2-5]\d{4}$/;

function parseFixedOrderDate(cell: string): IsoDate | null {
  if (SERIAL_DATE_PATTERN.test(cell)) return addDaysToDate(SERIAL_DATE_EPOCH, Number(cell));
  const [, year, month, day] = YEAR_FIRST_PATTERN.exec(cell) ?? [];
  return year && month && day ? buildIsoDate(year, month, day) : null;
}

/** Returns `null` unless `cell` contains exactly one date. */
export function parseDateCell(cell: string): DateReadings | null {
  if (cell.length > MAX_DATE_CELL_LENGTH) return null;
  const date = parseFixedOrderDate(cell);
  if (date) return { dayFirst: date, monthFirst: date };
  const [match, secondMatch] = findDates(cell);
  return match && !secondMatch ? match : null;
}

export function analyzeDateOrder(cells: readonly string[]): DateOrderAnalysis {
  const requiredOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | null = null;
  for (const text of cells) {
    const readings = parseDateCell(text);
    if (!readings || readings.dayFirst === readings.monthFirst) continue;
    const { dayFirst, monthFirst } = readings;
    if (dayFirst && monthFirst) ambiguousDate ??= { text, dayFirst, monthFirst };
    else requiredOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  const [firstOrder = null] = requiredOrders;
  return { detectedOrder: requiredOrders.size === 1 ? firstOrder : null, ambiguousDate };
}
