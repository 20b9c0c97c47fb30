import { buildIsoDate } from '../../../../src/lib/dates/findDates';
import { getTermText, hasConcept, isNumericTerm, listValues, type Term } from '../lexicon/term';
import { parseCount, startsWithUncountedUnit } from './matchDuration';
import {
  createDayPeriod,
  createMonthsPeriod,
  findOccurrence,
  getYear,
  type Period,
  type TimeContext,
  type TimeMatch,
} from './timeExpression';

type NumberMatcher = (terms: readonly Term[], context: TimeContext) => TimeMatch<number> | null;

function parseYear(term: Term | undefined): number | null {
  return /^(19|20)\d\d$/.test(getTermText(term)) ? Number(getTermText(term)) : null;
}

/** Matches "2027", "2027 年", "năm 2027" or "next year". */
const matchYear: NumberMatcher = ([first, second], { currentDate }) => {
  const currentYear = getYear(currentDate);
  if (hasConcept(first, 'lastYear')) return { value: currentYear - 1, termCount: 1 };
  if (hasConcept(first, 'thisYear')) return { value: currentYear, termCount: 1 };
  if (hasConcept(first, 'nextYear')) return { value: currentYear + 1, termCount: 1 };
  const year = parseYear(hasConcept(first, 'year') ? second : first);
  const hasUnit = hasConcept(first, 'year') || hasConcept(second, 'year');
  return year === null ? null : { value: year, termCount: hasUnit ? 2 : 1 };
};

/** Matches "1", "1st" or "ngày 1", but not the count of a duration. */
const matchDay: NumberMatcher = (terms) => {
  const prefixCount = hasConcept(terms[0], 'dayOfMonthPrefix') ? 1 : 0;
  const [numberTerm, ...followingTerms] = terms.slice(prefixCount);
  const day = parseCount(numberTerm);
  if (day === undefined || /[.+-]/.test(getTermText(numberTerm))) return null;
  if (hasConcept(followingTerms[0], 'dayOfMonthSuffix')) {
    return { value: day, termCount: prefixCount + 2 };
  }
  const isCount = startsWithUncountedUnit(followingTerms);
  return isNumericTerm(numberTerm) && !isCount ? { value: day, termCount: prefixCount + 1 } : null;
};

/** Matches "July" or "July month". */
const matchMonth: NumberMatcher = ([first, second]) => {
  const [month] = listValues([first], 'month');
  return month ? { value: month, termCount: hasConcept(second, 'month') ? 2 : 1 } : null;
};

/** Matches a year, a named month or a day of one. The value is `null` for a day that does not exist. */
export function matchNamedDate(
  terms: readonly Term[],
  context: TimeContext,
): TimeMatch<Period | null> | null {
  let termCount = 0;
  function consumeNumber(matchNumber: NumberMatcher): number | undefined {
    const match = matchNumber(terms.slice(termCount), context);
    termCount += match?.termCount ?? 0;
    return match?.value;
  }

  const leadingYear = consumeNumber(matchYear);
  const yearTermCount = termCount;
  const leadingDay = consumeNumber(matchDay);
  const month = consumeNumber(matchMonth);
  if (month === undefined) {
    if (leadingYear === undefined) return null;
    return { value: createMonthsPeriod(`${leadingYear}-01-01`, 12), termCount: yearTermCount };
  }
  const day = leadingDay ?? consumeNumber(matchDay);
  const year = leadingYear ?? consumeNumber(matchYear);

  function buildPeriod(periodYear: number): Period | null {
    const date = buildIsoDate(String(periodYear), String(month), String(day ?? 1));
    if (date === null) return null;
    return day === undefined ? createMonthsPeriod(date, 1) : createDayPeriod(date);
  }
  const period = year === undefined ? findOccurrence(buildPeriod, context) : buildPeriod(year);
  return { value: period, termCount };
}
