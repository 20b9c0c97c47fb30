import { DAYS_PER_MONTH } from '../../../../src/lib/seaService/seaTime';
import { getTermText, hasConcept, hasKind, listValues, type Term } from '../lexicon/term';
import type { Concept } from '../vocabulary/concepts';
import type { Duration, TimeMatch } from './timeExpression';

type DurationTable = Partial<Record<Concept, Duration>>;

const UNITS = {
  day: { count: 1, unit: 'day' },
  week: { count: 7, unit: 'day' },
  month: { count: 1, unit: 'month' },
  year: { count: 12, unit: 'month' },
} satisfies DurationTable;

const FIXED_DURATIONS: DurationTable = {
  oneWeek: UNITS.week,
  oneMonth: UNITS.month,
  halfYear: { count: 6, unit: 'month' },
  oneYear: UNITS.year,
};

function findDuration(term: Term | undefined, table: DurationTable): Duration | undefined {
  return listValues([term], 'concept')
    .map((concept) => table[concept])
    .find(Boolean);
}

function isUnitTerm(term: Term | undefined): boolean {
  return findDuration(term, UNITS) !== undefined;
}

/** Parses a number word, "6" or "1.5". A contract of "6+1" or "4-7" months counts at its longest. */
export function parseCount(term: Term | undefined): number | undefined {
  const match = /^(\d{1,3}(?:\.5)?)(?:([+-])(\d\d?))?$/.exec(getTermText(term));
  if (!match) return listValues([term], 'number')[0];
  const [, count, operator, operand = 0] = match;
  return operator === '-'
    ? Math.max(Number(count), Number(operand))
    : Number(count) + Number(operand);
}

function multiplyUnit(countTerm?: Term, unitTerm?: Term): TimeMatch<Duration> | null {
  const multiplier = parseCount(countTerm);
  const unit = findDuration(unitTerm, UNITS);
  if (multiplier === undefined || !unit) return null;
  const count = multiplier * unit.count;
  if (Number.isInteger(count)) return { value: { ...unit, count }, termCount: 2 };
  const dayCount = Math.ceil(unit.unit === 'month' ? count * DAYS_PER_MONTH : count);
  return { value: { count: dayCount, unit: 'day' }, termCount: 2 };
}

/** Matches "6 months", "half a year" or the Sinhala order "months 6" at the start of `terms`. */
export function matchDuration([first, second, third]: readonly Term[]): TimeMatch<Duration> | null {
  const fixedDuration = findDuration(first, FIXED_DURATIONS);
  if (fixedDuration) return { value: fixedDuration, termCount: 1 };
  const startsOtherExpression =
    isUnitTerm(third) || hasKind(third, 'month') || hasConcept(first, 'dayOfMonthPrefix');
  return (
    multiplyUnit(first, second) ?? (startsOtherExpression ? null : multiplyUnit(second, first))
  );
}

/** Returns whether `terms` start with a unit whose count must be the term before them. */
export function startsWithUncountedUnit(terms: readonly Term[]): boolean {
  return isUnitTerm(terms[0]) && matchDuration(terms) === null;
}
