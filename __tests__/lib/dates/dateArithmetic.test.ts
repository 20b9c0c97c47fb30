import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
} from '../../../src/lib/dates/dateArithmetic';

it.each([
  ['2027-01-01', '2027-01-01', 0],
  ['2028-02-28', '2028-03-01', 2],
  ['2027-01-01', '2026-12-31', -1],
])('counts from %s to %s as %i days', (startDate, endDate, expectedDayCount) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expectedDayCount);
});

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('offsets %s by %i days to %s', (date, dayCount, expectedDate) => {
  expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
});

it('adds months across a year boundary', () => {
  expect(addMonthsToDate('2027-09-15', 6)).toBe('2028-03-15');
});

it('clamps to the last day of a shorter month', () => {
  expect(addMonthsToDate('2027-08-31', 6)).toBe('2028-02-29');
});
