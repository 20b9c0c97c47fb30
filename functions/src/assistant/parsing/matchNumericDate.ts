import { buildIsoDate, findDates } from '../../../../src/lib/dates/findDates';
import { getTermText, isNumericTerm, type Term } from '../lexicon/term';
import { startsWithUncountedUnit } from './matchDuration';
import {
  createDayPeriod,
  createMonthsPeriod,
  findOccurrence,
  type Period,
  type TimeContext,
  type TimeMatch,
} from './timeExpression';

function parseNumericDate(text: string, context: TimeContext): Period | null {
  function parseDay(fullDateText: string): Period | null {
    const [match] = findDates(fullDateText);
    if (!match) return null;
    const [dayFirstDate, monthFirstDate] = match.candidates;
    if (!monthFirstDate) return createDayPeriod(dayFirstDate);
    const date = context.isMonthFirst ? monthFirstDate : dayFirstDate;
    return { ...createDayPeriod(date), ambiguousText: text };
  }

  const parts = text.split(/[./-]/);
  if (parts.length > 2) return parseDay(text);
  const year = parts.find((part) => /^(19|20)\d\d$/.test(part));
  if (year === undefined) {
    return findOccurrence((candidate) => parseDay([...parts, candidate].join('/')), context);
  }
  const startDate = buildIsoDate(year, parts.find((part) => part !== year) ?? '', '1');
  return startDate === null ? null : createMonthsPeriod(startDate, 1);
}

/** Matches "2027-07-01", "1/7" or "07.2027". The value is `null` for a date that does not exist. */
export function matchNumericDate(
  [term, ...followingTerms]: readonly Term[],
  context: TimeContext,
): TimeMatch<Period | null> | null {
  const text = getTermText(term);
  // "2.3 years" is not a date.
  const isCount = startsWithUncountedUnit(followingTerms);
  if (!isNumericTerm(term) || !/\D/.test(text) || isCount) return null;
  return { value: parseNumericDate(text, context), termCount: 1 };
}
