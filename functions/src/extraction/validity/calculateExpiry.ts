import { addDaysToDate, addMonthsToDate } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { CONFIDENCE } from '../fields/fieldReading';
import { getSentencePrefix, getSentenceSuffix } from '../layout/sentences';
import { hasCondition, mayDescribeOtherItem } from '../statements/parseStatement';
import type { Duration } from '../values/findDurations';
import type { DateReading } from './dateReading';
import type { ValidityPeriod } from './findValidityPeriods';
import type { ValidityContext } from './validityContext';

const UPPER_LIMIT_PATTERN = /up ?to/i;
const NAMED_START_PATTERN = /from|after|since/i;
const ISSUE_WORD_PATTERN = /issu/i;

export function addDuration(date: IsoDate, { monthCount, dayCount }: Duration): IsoDate {
  return addDaysToDate(addMonthsToDate(date, monthCount), dayCount);
}

/** Returns false if the period has a condition or an upper limit, or the pages state another one. */
function isExactPeriod(
  { duration, statement }: ValidityPeriod,
  { document, category }: ValidityContext,
): boolean {
  return (
    !hasCondition(statement, document, category) &&
    !UPPER_LIMIT_PATTERN.test(getSentencePrefix(duration).text) &&
    document.durations.every(
      ({ monthCount, dayCount }) =>
        monthCount === duration.monthCount && dayCount === duration.dayCount,
    )
  );
}

/** Detects "from the date of issue", or a period without a named start on pages with one date. */
function startsAtIssueDate(
  duration: Duration,
  issueDate: IsoDate,
  { candidates }: ValidityContext,
): boolean {
  const suffix = getSentenceSuffix(duration).text;
  return NAMED_START_PATTERN.test(suffix)
    ? ISSUE_WORD_PATTERN.test(suffix)
    : candidates.every(({ date }) => date === issueDate);
}

/** Adds a stated period, such as "valid for five years", to `issueDate`. */
export function calculateExpiry(
  issueDate: DateReading,
  context: ValidityContext,
): DateReading | null {
  const { periods } = context;
  const period = periods.find(({ statement }) => !mayDescribeOtherItem(statement)) ?? periods[0];
  if (period === undefined) return null;
  const { duration, statement } = period;
  const isCertain =
    isExactPeriod(period, context) && startsAtIssueDate(duration, issueDate.value, context);
  return {
    value: addDuration(issueDate.value, duration),
    possibleDates: issueDate.possibleDates.map((date) => addDuration(date, duration)),
    rawText: issueDate.rawText,
    statement,
    confidence: Math.min(issueDate.confidence, isCertain ? CONFIDENCE.high : CONFIDENCE.low),
  };
}
