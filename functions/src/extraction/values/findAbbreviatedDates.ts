import { addDaysToDate, addMonthsToDate } from '../../../../src/lib/dates/dateArithmetic';
import { buildIsoDate, findDates } from '../../../../src/lib/dates/findDates';
import type { TextBlock } from '../layout/buildTextBlocks';
import { createSpan, getMinimumProbability } from '../layout/span';
import type { DateValue } from './findDateValues';
import { repairDateText } from './repairDateText';

const YEAR = '(?<year>(?:19|20)\\d\\d)';
const MONTH = '(?<month>\\d\\d)';
const DAY = '(?<day>\\d\\d)';
// These exclude a part of a longer number or date.
const VALUE_START = '(?<!\\w[/-]?|\\d\\.)';
const VALUE_END = '(?![./-]?\\d|[/-]?[A-Z])';

const DATE_PATTERNS = [
  `${YEAR}${MONTH}${DAY}`, // 20290313
  `${DAY}${MONTH}${YEAR}`, // 13032029
  `(?<month>\\d\\d?) ?[./-] ?${YEAR}`, // 03/2029
  `(?<month>\\p{L}{3,12})[ .,/-]{0,3}(?:de )?${YEAR}`, // March 2029
  `${YEAR} ?[./年-] ?(?<month>\\d\\d?)`, // 2029-03
  '(?<month>\\d\\d(?=/)|[A-Za-z]{3})[/-](?<year>\\d\\d)', // 03/29, MAR-29
].map((source) => new RegExp(`${VALUE_START}${source}${VALUE_END}`, 'gu'));

function getMonthEnd(year: string, month: string): string {
  const monthStart = buildIsoDate(year, month, '1');
  return monthStart === null ? '' : addDaysToDate(addMonthsToDate(monthStart, 1), -1);
}

/** Rewrites a match of `DATE_PATTERNS` in a format that `findDates` parses. */
function expandDate({ 0: text, groups = {} }: RegExpExecArray): string {
  const { year = '', month = '', day } = groups;
  if (day === undefined) return getMonthEnd(year, month);
  return text.startsWith(year) ? `${year}-${month}-${day}` : `${day}.${month}.${year}`;
}

/**
 * Finds dates without separators ("20290313") or without a day ("03/2029", read as the last day of
 * the month). Document numbers have the same formats, so each result needs a label to confirm it.
 */
export function findAbbreviatedDates(block: TextBlock): DateValue[] {
  const text = repairDateText(block.text);
  return DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).flatMap((result) => {
    const span = createSpan(block, result.index, result.index + result[0].length);
    return findDates(expandDate(result)).map((match): DateValue => ({
      ...span,
      kind: 'date',
      match,
      probability: getMinimumProbability(span, /\d/g),
      isMonthOnly: result.groups?.day === undefined,
    }));
  });
}
