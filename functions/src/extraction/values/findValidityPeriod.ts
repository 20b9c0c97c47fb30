import { normalizeForSearch } from '../../../../src/lib/text/normalizeText';
import { splitPhrases } from '../../../../src/lib/text/splitPhrases';
import { sumBy } from '../collections';
import {
  CONDITION_STEMS,
  DAY_UNITS,
  MONTH_UNITS,
  NUMBER_WORDS,
  VALIDITY_STEMS,
  WEEK_UNITS,
  YEAR_UNITS,
} from '../vocabulary/validityTerms';

interface ValidityPeriod {
  monthCount: number;
  dayCount: number;
  /** The period is an upper limit, has exceptions, or may describe something else. */
  isConditional: boolean;
  /** The period starts at an examination or at the end of a course. */
  startsAtEvent: boolean;
}

const CONTEXT_LENGTH = 90;

const NUMBER_WORD = `(?:${Object.values(NUMBER_WORDS).join('|')})`;
const COUNT = `(\\d[.,]5|\\d{1,3}|(?<=\\b|for|of)(?<!hundred (?:and )?)${NUMBER_WORD}(?:(?<=ty)[ -]?${NUMBER_WORD})?)`;
const UNIT = `(?:calendar )?(?:(${YEAR_UNITS})|(${MONTH_UNITS})|(${WEEK_UNITS})|${DAY_UNITS})`;
const EXTRA_MONTHS = `(?: and ${COUNT} (?:\\(\\w+\\) )?(?:${MONTH_UNITS}))?`;
// Matches "5 years", "five-year", "five (5) years", "24 (twenty-four) months" and
// "1 year and 6 months".
const DURATION_PATTERN = new RegExp(
  `(?<!\\d)${COUNT}\\s?\\)?\\s?(?:\\([\\w -]+\\))?[\\s-]?${UNIT}${EXTRA_MONTHS}`,
  'g',
);
const LEADING_CUE_PATTERN = new RegExp(
  `(?:${splitPhrases(VALIDITY_STEMS).join('|')})[^.\\d]{0,55}$`,
);
const TRAILING_CUE_PATTERN = /^ ?(?:of )?valid/;
const OTHER_DURATION_PATTERN =
  /^'? ?(?:of )?(?:age|old|sea|service|approved|experience|before|prior)/;
// Indonesian regulations are cited by number and year, as in "70 Tahun 2013".
const CALENDAR_YEAR_PATTERN = /^ ?(?:19|20)\d\d\b/;
// Matches "from 20 January" and "from January 20", which need not be the issue date.
const START_DATE_PATTERN = /(?:from|since|after) (?:[a-z]+ )?\d/;
const CONDITION_PATTERN = new RegExp(splitPhrases(CONDITION_STEMS).join('|'));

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
  if (!yearUnit && !monthUnit)
    return { monthCount: 0, dayCount: Math.floor(count * (weekUnit ? 7 : 1)) };
  const monthCount = Math.floor(count * (yearUnit ? 12 : 1) + parseCount(extraMonthText));
  return { monthCount, dayCount: 0 };
}

/** Finds a statement such as "valid for five years from the date of issue". */
export function findValidityPeriod(documentText: string): ValidityPeriod | null {
  const text = normalizeForSearch(documentText);
  const periods = [...text.matchAll(DURATION_PATTERN)].flatMap((match) => {
    const [duration] = match;
    const precedingText = text.slice(0, match.index).slice(-CONTEXT_LENGTH).split('.').at(-1) ?? '';
    const followingText =
      text
        .slice(match.index + duration.length)
        .slice(0, CONTEXT_LENGTH)
        .split(/[.\n]/)[0] ?? '';
    const hasCue =
      LEADING_CUE_PATTERN.test(precedingText) || TRAILING_CUE_PATTERN.test(followingText);
    if (!hasCue || OTHER_DURATION_PATTERN.test(followingText)) return [];
    if (CALENDAR_YEAR_PATTERN.test(followingText)) return [];
    // OCR cannot tell which of a form's options is ticked.
    const hasAlternative = followingText.search(DURATION_PATTERN) >= 0;
    return {
      ...parseDuration(match),
      isConditional:
        hasAlternative ||
        CONDITION_PATTERN.test(`${precedingText.split('\n').at(-1)} ${followingText}`) ||
        START_DATE_PATTERN.test(followingText),
      startsAtEvent: /exam|complet|assess|test|course|training|vaccin|collect/.test(followingText),
    };
  });
  const period = periods.find(({ isConditional }) => !isConditional) ?? periods[0];
  if (period === undefined) return null;
  const hasConflict = periods.some(
    ({ monthCount, isConditional }) => !isConditional && monthCount !== period.monthCount,
  );
  return { ...period, isConditional: period.isConditional || hasConflict };
}
