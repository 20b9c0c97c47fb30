import { addDaysToDate, addMonthsToDate } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { hasConcept, isNumericTerm, listValues, type Term } from '../lexicon/term';
import type { Concept } from '../vocabulary/concepts';
import { matchDuration } from './matchDuration';
import { matchNamedDate } from './matchNamedDate';
import { matchNumericDate } from './matchNumericDate';
import {
  createDayPeriod,
  createMonthsPeriod,
  type Duration,
  type Period,
  type TimeContext,
  type TimeMatch,
} from './timeExpression';

export interface TimeExpressions {
  periods: Period[];
  durations: Duration[];
  /** Whether a number or a time word belongs to no valid period or duration. */
  hasUnparsedTime: boolean;
}

const MAX_EXPRESSION_TERM_COUNT = 10;
const MONTH_PREFIXES: Concept[] = [
  'offsetPrefix',
  'before',
  'until',
  'after',
  'next',
  'periodMiddle',
  'periodEnd',
  'join',
];

function getCalendarMonth(currentDate: IsoDate, monthOffset: number): Period {
  return createMonthsPeriod(addMonthsToDate(`${currentDate.slice(0, 7)}-01`, monthOffset), 1);
}

/** Returns next Monday to Sunday. */
function getNextWeek(currentDate: IsoDate): Period {
  const isoWeekday = new Date(currentDate).getUTCDay() || 7;
  const startDate = addDaysToDate(currentDate, 8 - isoWeekday);
  return { startDate, endDate: addDaysToDate(startDate, 6) };
}

const RELATIVE_PERIODS: Partial<Record<Concept, (currentDate: IsoDate) => Period>> = {
  tomorrow: (currentDate) => createDayPeriod(addDaysToDate(currentDate, 1)),
  nextWeek: getNextWeek,
  lastMonth: (currentDate) => getCalendarMonth(currentDate, -1),
  thisMonth: (currentDate) => getCalendarMonth(currentDate, 0),
  nextMonth: (currentDate) => getCalendarMonth(currentDate, 1),
};

function matchRelativeDate(
  [term]: readonly Term[],
  { currentDate }: TimeContext,
): TimeMatch<Period> | null {
  const period = listValues([term], 'concept')
    .map((concept) => RELATIVE_PERIODS[concept]?.(currentDate))
    .find(Boolean);
  return period ? { value: period, termCount: 1 } : null;
}

export function parseTimeExpressions(
  questionTerms: readonly Term[],
  context: TimeContext,
): TimeExpressions {
  const terms = questionTerms.filter((term) => !hasConcept(term, 'particle'));
  const expressions: TimeExpressions = { periods: [], durations: [], hasUnparsedTime: false };

  /** Records the expression that starts at `index` and returns its number of terms. */
  function consumeExpression(index: number): number {
    const nextTerms = terms.slice(index, index + MAX_EXPRESSION_TERM_COUNT);
    const duration = matchDuration(nextTerms);
    if (duration) {
      const isOffset =
        hasConcept(terms[index - 1], 'offsetPrefix') ||
        nextTerms.slice(0, duration.termCount + 1).some((term) => hasConcept(term, 'offsetSuffix'));
      expressions.durations.push({ ...duration.value, isOffset });
      return duration.termCount;
    }

    const date =
      matchNumericDate(nextTerms, context) ??
      matchNamedDate(nextTerms, context) ??
      matchRelativeDate(nextTerms, context);
    const [term, followingTerm] = nextTerms;
    // Without a day, a year or a preposition, "may" and the Romanian "mai" are stop words.
    const isStopWord =
      date?.termCount === 1 &&
      hasConcept(term, 'stopWord') &&
      !hasConcept(terms[index - 1], ...MONTH_PREFIXES);
    if (isStopWord) return 1;

    // The number in "next 3" or "5 documents" is not a time.
    const isItemCount =
      hasConcept(terms[index - 1], 'next') || hasConcept(followingTerm, 'document', 'vessel');
    if (date?.value) expressions.periods.push(date.value);
    else if (date || hasConcept(term, 'unsupportedTime') || (isNumericTerm(term) && !isItemCount)) {
      expressions.hasUnparsedTime = true;
    }
    return date?.termCount ?? 1;
  }

  let index = 0;
  while (index < terms.length) index += consumeExpression(index);
  return expressions;
}
