import { isBelow } from '../layout/geometry';
import { isOnSamePage, type Span } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import type { DateValue } from '../values/findDateValues';
import { countWholeMonths } from './typicalPeriods';

type DateOrder = 'dayFirst' | 'monthFirst';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const MIN_EVIDENCE_PROBABILITY = 0.8;
// Printed formats in English, Spanish, French, German and Romanian. "yyyy-mm-dd" matches neither.
const FORMAT_HINTS = {
  dayFirst: /dd.?mm.?(?:yy|aa)|day\W{0,3}month|jj.?mm.?aa|tt.?mm.?jj|zz.ll.aa/i,
  monthFirst: /(?<!y.?)mm.?dd.?yy|(?<!year\W{0,3})month\W{0,3}day/i,
};
const COLUMN_HEADER_PATTERN = /(?:^|\/ ?)(day|month|year|dd|mm|yyyy)$/i;
const MONTH_FIRST_REGION_PATTERN =
  /united states|\bU\.?S\.?A\b|u\.s\.|philippin|manila|makati|cebu/i;

function getSeparator({ match }: DateValue): string {
  return /[./-]/.exec(match.rawText)?.[0] ?? ' ';
}

/** Joins the "Day", "Month" and "Year" headers above a date that spans their columns. */
function getColumnHeaderText(date: DateValue, lines: Span[]): string {
  return lines
    .filter((line) => isOnSamePage(line, date) && isBelow(date.lastLine.box, line.box))
    .sort((first, second) => first.box.left - second.box.left)
    .flatMap(({ text }) => COLUMN_HEADER_PATTERN.exec(text)?.[1] ?? [])
    .join(' ');
}

function isSupported(order: DateOrder, date: DateValue, { dates, lines, mrz }: ParsedDocument) {
  const otherOrder = order === 'dayFirst' ? 'monthFirst' : 'dayFirst';
  const isProvenBy = (other: DateValue) => {
    const { [order]: reading, [otherOrder]: otherReading } = other.match;
    if (
      reading === null ||
      reading === otherReading ||
      getSeparator(other) !== getSeparator(date)
    ) {
      return false;
    }
    if (reading === mrz?.expiryDate || reading === mrz?.birthDate) return true;
    return otherReading === null && other.probability >= MIN_EVIDENCE_PROBABILITY;
  };
  return (
    dates.some(isProvenBy) ||
    [...lines.map(({ text }) => text), getColumnHeaderText(date, lines)].some((text) =>
      FORMAT_HINTS[order].test(text),
    )
  );
}

function hasWholeYearPeriod(order: DateOrder, { dates }: ParsedDocument): boolean {
  const readings = dates.flatMap(({ match }) => match[order] ?? []);
  return readings.some((start) =>
    readings.some((end) => (countWholeMonths(start, end) ?? 1) % 12 === 0),
  );
}

function inferDateOrder(document: ParsedDocument): DateOrder {
  const [order, ...otherOrders] = DATE_ORDERS.filter((candidate) =>
    hasWholeYearPeriod(candidate, document),
  );
  if (order !== undefined && otherOrders.length === 0) return order;
  return document.lines.some(({ text }) => MONTH_FIRST_REGION_PATTERN.test(text))
    ? 'monthFirst'
    : 'dayFirst';
}

/**
 * Returns the readings of `date` that remain possible, likeliest first. Only a printed format, the
 * MRZ or an unambiguous date in the same format eliminates a reading.
 */
export function resolveDateOrder(
  date: DateValue,
  document: ParsedDocument,
): DateValue['match']['candidates'] {
  const [dayFirst, monthFirst] = date.match.candidates;
  if (monthFirst === undefined) return [dayFirst];
  const supportedOrders = DATE_ORDERS.filter((order) => isSupported(order, date, document));
  if (supportedOrders.length === 1) {
    return [supportedOrders[0] === 'dayFirst' ? dayFirst : monthFirst];
  }
  return inferDateOrder(document) === 'dayFirst' ? [dayFirst, monthFirst] : [monthFirst, dayFirst];
}
