import { normalizeForSearch } from '../../../../src/lib/text/normalizeText';
import { sumBy } from '../collections';
import type { TextBlock } from '../layout/buildTextBlocks';
import { createSpan, type Span } from '../layout/span';
import {
  DAY_UNITS,
  MONTH_UNITS,
  NUMBER_WORDS,
  WEEK_UNITS,
  YEAR_UNITS,
} from '../vocabulary/validityTerms';

export interface Duration extends Span {
  monthCount: number;
  dayCount: number;
}

const NUMBER_WORD = `(?:${Object.values(NUMBER_WORDS).join('|')})`;
// Matches "five" and "twenty-four", also where OCR has joined them to "for" or "of".
const SPELLED_COUNT = `(?<=\\b|for|of)(?<!hundred (?:and )?)${NUMBER_WORD}(?:(?<=ty)[ -]?${NUMBER_WORD})?`;
const COUNT = `(\\d[.,]5|\\d{1,3}|${SPELLED_COUNT})`;
const UNIT = `(?:(?:calendar|more|further|additional|extra) )?(?:(${YEAR_UNITS})|(${MONTH_UNITS})|(${WEEK_UNITS})|${DAY_UNITS})`;
const EXTRA_MONTHS = `(?: and ${COUNT} (?:\\(\\w+\\) )?(?:${MONTH_UNITS}))?`;
// Matches "5 years", "five-year", "five (5) years", "24 (twenty-four) months" and
// "1 year and 6 months".
const DURATION_PATTERN = new RegExp(
  `(?<!\\d)${COUNT}\\s?\\)?\\s?(?:\\([\\w -]+\\))?[\\s-]?${UNIT}${EXTRA_MONTHS}`,
  'g',
);
// Matches the end of "18 years of age" and "12 months' sea service".
const OTHER_DURATION_PATTERN =
  /^'? ?(?:of )?(?:age|old|sea|service|approved|experience|before|prior)/;
// Matches the start of "aged 34 years" and "under the age of 18 years".
const AGE_PREFIX_PATTERN = /\bage(?:d| of)?[ :]*$/;
// Indonesian regulations are cited by number and year, as in "70 Tahun 2013".
const CALENDAR_YEAR_PATTERN = /^ ?(?:19|20)\d\d\b/;

function parseNumber(text: string): number {
  const entry = Object.entries(NUMBER_WORDS).find(([, words]) =>
    new RegExp(`^(?:${words})$`).test(text),
  );
  return Number(entry?.[0] ?? text.replace(',', '.'));
}

/** Adds the tens and the ones of a compound such as "twenty-four". */
function parseCount(text: string): number {
  return sumBy(text.split(/(?<=ty)[ -]?/), parseNumber);
}

function parseDuration(match: RegExpExecArray) {
  const [, countText = '', yearUnit, monthUnit, weekUnit, extraMonthText = '0'] = match;
  const count = parseCount(countText);
  if (!yearUnit && !monthUnit) {
    return { monthCount: 0, dayCount: Math.floor(count * (weekUnit ? 7 : 1)) };
  }
  const monthCount = Math.floor(count * (yearUnit ? 12 : 1) + parseCount(extraMonthText));
  return { monthCount, dayCount: 0 };
}

/** Like `normalizeForSearch`, but every character keeps its index. */
function normalizeCharacters(text: string): string {
  return text.replace(/./g, (character) => normalizeForSearch(character)[0] ?? character);
}

/** Finds the durations that could be a validity period, such as "five (5) years". */
export function findDurations(block: TextBlock): Duration[] {
  const text = normalizeCharacters(block.text);
  return [...text.matchAll(DURATION_PATTERN)].flatMap((match) => {
    if (AGE_PREFIX_PATTERN.test(text.slice(0, match.index))) return [];
    const endIndex = match.index + match[0].length;
    const suffix = text.slice(endIndex);
    if (OTHER_DURATION_PATTERN.test(suffix) || CALENDAR_YEAR_PATTERN.test(suffix)) return [];
    return { ...createSpan(block, match.index, endIndex), ...parseDuration(match) };
  });
}
