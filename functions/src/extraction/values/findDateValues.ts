import { findDates, type DateMatch } from '../../../../src/lib/dates/findDates';
import type { TextBlock } from '../layout/buildTextBlocks';
import {
  createSpan,
  getLinePrefix,
  getLineSuffix,
  getMinimumProbability,
  listLineSpans,
  removeOverlaps,
  type Span,
} from '../layout/span';
import { repairDateText } from './repairDateText';

export interface DateValue extends Span {
  kind: 'date';
  match: DateMatch;
  /** The lowest OCR probability among the digits. */
  probability: number;
  /** The page prints no day, so `match` holds the last day of the month. */
  isMonthOnly?: boolean;
}

// Matches "21102027" and "21.10 2027.", for the years 1940 to 2049.
const UNSEPARATED_DATE_PATTERN = /^(\d\d)[ .,]{0,2}(\d\d)[ .,]{0,2}((?:19[4-9]|20[0-4])\d)\.?$/;
// Matches "2 7 2028" and "2028 7 2".
const SPACED_DATE_PATTERN = /^(\d\d?|\d{4}) (\d\d?) (\d{4}|(?<=\d{4} \d+ )\d\d?)$/;
const SPACED_DIGITS_PATTERN = /^\d(?: \d){7}$/;
const REPEATED_SEPARATOR_PATTERN = /^\w+([/-])\w+\1\w+$/;

/** Searches the characters of `text` at `indexes` as one string. */
function findDatesAt(block: TextBlock, text: string, indexes: number[]): DateValue[] {
  return findDates(indexes.map((index) => text[index]).join('')).map((match) => {
    const span = createSpan(
      block,
      indexes[match.startIndex] ?? 0,
      (indexes[match.endIndex - 1] ?? 0) + 1,
    );
    const repairedSpan = { ...span, text: text.slice(span.startIndex, span.endIndex) };
    return {
      ...span,
      kind: 'date',
      match,
      probability: getMinimumProbability(repairedSpan, /\d/g),
    };
  });
}

/** Reads a line that holds only a numeric date, although OCR has lost some or all separators. */
function findUnseparatedDates(line: Span): DateValue[] {
  const text = SPACED_DIGITS_PATTERN.test(line.text) ? line.text.replaceAll(' ', '') : line.text;
  const parts =
    (SPACED_DATE_PATTERN.exec(text) ?? UNSEPARATED_DATE_PATTERN.exec(text))?.slice(1) ?? [];
  const probability = getMinimumProbability(line, /\d/g);
  return findDates(parts.join('.')).map((match) => ({ ...line, kind: 'date', match, probability }));
}

/** Detects the date-like part of a number such as "TR/12/05/2023". */
function isInsideIdentifier(date: DateValue, dates: DateValue[]): boolean {
  const isRangeEnd = dates.some(({ endIndex }) => endIndex === date.startIndex - 1);
  const isRangeStart = dates.some(({ startIndex }) => startIndex === date.endIndex + 1);
  const separator = REPEATED_SEPARATOR_PATTERN.exec(date.text)?.[1];
  if (separator === undefined) return false;
  return (
    (!isRangeEnd && /[A-Z\d](.)$/.exec(getLinePrefix(date))?.[1] === separator) ||
    (!isRangeStart && /^(.)[A-Z\d]/.exec(getLineSuffix(date))?.[1] === separator)
  );
}

export function findDateValues(block: TextBlock): DateValue[] {
  const text = repairDateText(block.text);
  const lineIndexes = block.lines.map((line) =>
    line.characters.map((_, index) => line.startIndex + index),
  );
  // OCR inserts spaces into widely spaced print, so each line is also searched without them.
  const lineDates = lineIndexes
    .flatMap((indexes) => [indexes, indexes.filter((index) => text[index] !== ' ')])
    .flatMap((indexes) => findDatesAt(block, text, indexes))
    .sort((first, second) => second.text.length - first.text.length);
  const wrappedDates = findDatesAt(
    block,
    text,
    text.split('').map((_, index) => index),
  ).filter((date) => /\d{4}/.test(date.text));
  const unseparatedDates = listLineSpans([block]).flatMap(findUnseparatedDates);
  const dates = removeOverlaps([...lineDates, ...unseparatedDates, ...wrappedDates]);
  return dates
    .filter((date) => !isInsideIdentifier(date, dates))
    .sort((first, second) => first.startIndex - second.startIndex);
}
