import { normalizeForSearch } from '../../../../src/lib/text/normalizeText';
import {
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

const CONTEXT_LENGTH = 60;

// Matches "valid for 5 years", "validity: five (5) years" and "expires 24 (twenty-four) months".
const PERIOD_PATTERN = new RegExp(
  `(?:${VALIDITY_STEMS})[^.\\d]{0,45}?(\\d{1,3}|(?<=\\b|for|of)(?:${NUMBER_WORDS.join('|')}))\\)?\\s?(?:\\([\\w -]+\\))?[\\s-]?` +
    `(?:calendar )?(?:(${YEAR_UNITS})|(${MONTH_UNITS})|(${DAY_UNITS}))`,
  'g',
);
const CONDITION_PATTERN =
  /maximum|up to|exceed|more than|at least|unless|under (?:the age|18)|vision|passport|\bstay|within|approval|accredit|begin/;

function parseCount(text: string): number {
  return Number(text) || NUMBER_WORDS.findIndex((words) => words.split('|').includes(text)) + 1;
}

/** Finds a statement such as "valid for five years from the date of issue". */
export function findValidityPeriod(documentText: string): ValidityPeriod | null {
  const text = normalizeForSearch(documentText);
  const periods = [...text.matchAll(PERIOD_PATTERN)].map((match) => {
    const [statement, countText = '', yearUnit, , dayUnit] = match;
    const count = parseCount(countText);
    const precedingText = text.slice(0, match.index).slice(-CONTEXT_LENGTH).split(/[.\n]/).at(-1);
    const followingText = text
      .slice(match.index + statement.length)
      .slice(0, CONTEXT_LENGTH)
      .split(/[.\n]/)[0];
    return {
      monthCount: dayUnit ? 0 : count * (yearUnit ? 12 : 1),
      dayCount: dayUnit ? count : 0,
      isConditional: CONDITION_PATTERN.test(`${precedingText}${statement}${followingText}`),
      startsAtEvent: /exam|complet|assess|test|course|training|vaccin|collect/.test(
        followingText ?? '',
      ),
    };
  });
  const period = periods.find(({ isConditional }) => !isConditional) ?? periods[0];
  if (period === undefined) return null;
  const hasConflict = periods.some(
    ({ monthCount, isConditional }) => !isConditional && monthCount !== period.monthCount,
  );
  return { ...period, isConditional: period.isConditional || hasConflict };
}
