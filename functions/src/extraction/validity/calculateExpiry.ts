import { addDaysToDate, addMonthsToDate } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { CONFIDENCE } from '../fields/fieldReading';
import { getSentencePrefix, getSentenceSuffix } from '../layout/sentences';
import { hasCondition, mayDescribeOtherItem } from '../statements/parseStatement';
import type { Duration } from '../values/findDurations';
import type { DateReading } from './dateReading';
import type { DateCandidate } from './listDateCandidates';
import type { ValidityContext } from './validityContext';

const EVENT_ROLES: DateCandidate['role'][] = ['event', 'course'];
// Matches the end of "valid for two years from the date of examination".
const EVENT_START_PATTERN = /exam|complet|assess|test|course|training|vaccin|collect/i;
const UPPER_LIMIT_PATTERN = /up ?to/i;

export function addDuration(date: IsoDate, { monthCount, dayCount }: Duration): IsoDate {
  return addDaysToDate(addMonthsToDate(date, monthCount), dayCount);
}

/** Returns false if `duration` may be counted from a date other than `issueDate`. */
function startsAtIssueDate(
  duration: Duration,
  issueDate: IsoDate,
  candidates: DateCandidate[],
): boolean {
  const hasOtherStart = candidates.some(
    ({ role, date }) => date > issueDate || (role === 'validFrom' && date !== issueDate),
  );
  if (hasOtherStart) return false;
  if (!EVENT_START_PATTERN.test(getSentenceSuffix(duration).text)) return true;
  const events = candidates.filter(({ role }) => EVENT_ROLES.includes(role));
  return events.length > 0 && events.every(({ date }) => date === issueDate);
}

/** Adds a stated period, such as "valid for five years", to `issueDate`. */
export function calculateExpiry(
  issueDate: DateReading,
  { document, category, candidates, periods }: ValidityContext,
): DateReading | null {
  const exactPeriod = periods.find(
    ({ duration, statement }) =>
      !mayDescribeOtherItem(statement) &&
      !hasCondition(statement, document, category) &&
      !UPPER_LIMIT_PATTERN.test(getSentencePrefix(duration).text),
  );
  const period = exactPeriod ?? periods[0];
  if (period === undefined) return null;
  const { duration, statement } = period;
  const isCertain =
    period === exactPeriod && startsAtIssueDate(duration, issueDate.value, candidates);
  return {
    value: addDuration(issueDate.value, duration),
    possibleDates: issueDate.possibleDates.map((date) => addDuration(date, duration)),
    rawText: issueDate.rawText,
    statement,
    confidence: Math.min(issueDate.confidence, isCertain ? CONFIDENCE.high : CONFIDENCE.low),
  };
}
