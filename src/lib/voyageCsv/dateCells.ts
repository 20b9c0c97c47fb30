import { addDaysToDate } from '../dates/dateArithmetic';
import { buildIsoDate, findDates } from '../dates/findDates';
import type { IsoDate } from '../dates/isoDate';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date under each order, or `null` where that order gives no calendar date. */
type DateReadings = Record<DateOrder, IsoDate | null>;

export interface AmbiguousDate {
  text: string;
  /** Two or more distinct dates. */
  candidates: { order: DateOrder; date: IsoDate }[];
}

interface DateOrderAnalysis {
  /** `null` when no value determines the order, or when values contradict each other. */
  detectedOrder: DateOrder | null;
  /** The first of the values that have the most candidates. */
  ambiguousDate: AmbiguousDate | null;
}

const MAX_DATE_CELL_LENGTH = 60;
const YEAR_FIRST_PATTERN = /^((?:19|20)\d\d)-?(\d\d)-?(\d\d)$/;
const TWO_DIGIT_YEAR_PATTERN = /^(\d\d)[./-](\d\d?)[./-](\d\d)(?!\d)/;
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
  if (date) return { dayFirst: date, monthFirst: date, yearFirst: date };
  const [match, secondMatch] = findDates(cell);
  if (!match || secondMatch) return null;

  const { dayFirst, monthFirst } = match;
  const [, year, month, day] = TWO_DIGIT_YEAR_PATTERN.exec(cell) ?? [];
  if (year && month && day) {
    return { dayFirst, monthFirst, yearFirst: buildIsoDate(year, month, day) };
  }
  return { dayFirst, monthFirst, yearFirst: dayFirst === monthFirst ? dayFirst : null };
}

function listCandidates(readings: DateReadings): AmbiguousDate['candidates'] {
  const dates = DATE_ORDERS.map((order) => readings[order]);
  return DATE_ORDERS.flatMap((order, index) => {
    const date = readings[order];
    return date && dates.indexOf(date) === index ? { order, date } : [];
  });
}

/** `yearFirst` is never detected; the user can select it for values such as "25-03-04". */
export function analyzeDateOrder(cells: readonly string[]): DateOrderAnalysis {
  const requiredOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | null = null;
  let maxCandidateCount = 1;
  for (const text of cells) {
    const readings = parseDateCell(text);
    if (!readings) continue;
    if (!readings.monthFirst) requiredOrders.add('dayFirst');
    if (!readings.dayFirst) requiredOrders.add('monthFirst');
    const candidates = listCandidates(readings);
    if (candidates.length > maxCandidateCount) {
      ambiguousDate = { text, candidates };
      maxCandidateCount = candidates.length;
    }
  }
  const [firstOrder = null] = requiredOrders;
  return { detectedOrder: requiredOrders.size === 1 ? firstOrder : null, ambiguousDate };
}
