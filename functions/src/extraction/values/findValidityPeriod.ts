import { normalizeForSearch } from '../../../../src/lib/text/normalizeText';
import { splitPhrases } from '../../../../src/lib/text/splitPhrases';
import {
  CONDITION_STEMS,
  DAY_UNITS,
  MONTH_UNITS,
  NUMBER_WORDS,
  VALIDITY_STEMS,
  YEAR_UNITS,
} from '../vocabulary/validityTerms';

export interface ValidityPeriod {
  monthCount: number;
  dayCount: number;
  /** The period is an upper limit, has exceptions, or may describe something else. */
  isConditional: boolean;
  /** The period starts at an examination or at the end of a course. */
  startsAtEvent: boolean;
}

const CONTEXT_LENGTH = 90;

const COUNT = `(\\d{1,3}|(?<=\\b|for|of)(?:${NUMBER_WORDS.join('|')}))`;
const UNIT = `(?:calendar )?(?:(${YEAR_UNITS})|(${MONTH_UNITS})|(${DAY_UNITS}))`;
// Matches "5 years", "five-year", "five (5) years" and "24 (twenty-four) months".
const DURATION_PATTERN = new RegExp(
  `(?<!\\d)${COUNT}\\s?\\)?\\s?(?:\\([\\w -]+\\))?[\\s-]?${UNIT}`,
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

function parseCount(text: string): number {
  return Number(text) || NUMBER_WORDS.findIndex((words) => words.split('|').includes(text)) + 1;
}

/** Finds a statement such as "valid for five years from the date of issue". */
export function findValidityPeriod(documentText: string): ValidityPeriod | null {
  const text = normalizeForSearch(documentText);
  const periods = [...text.matchAll(DURATION_PATTERN)].flatMap((match) => {
    const [duration, countText = '', yearUnit, , dayUnit] = match;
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
    const count = parseCount(countText);
    return {
      monthCount: dayUnit ? 0 : count * (yearUnit ? 12 : 1),
      dayCount: dayUnit ? count : 0,
      isConditional:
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
