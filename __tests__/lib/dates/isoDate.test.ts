import { compareDates, fromEpochDay, isIsoDate, toEpochDay } from '../../../src/lib/dates/isoDate';

describe.each([
  ['1969-12-31', -1],
  ['1970-01-01', 0],
  ['2000-01-01', 10_957],
])('%s', (date, epochDay) => {
  it(`converts to epoch day ${epochDay}`, () => {
    expect(toEpochDay(date)).toBe(epochDay);
  });

  it(`is the date of epoch day ${epochDay}`, () => {
    expect(fromEpochDay(epochDay)).toBe(date);
  });
});

it.each(['2027-01-31', '2028-02-29'])('accepts %s as an ISO date', (text) => {
  expect(isIsoDate(text)).toBe(true);
});

it.each(['', '2027-02-29', '2027-04-31', '2027-13-01', '2027-1-1', '2027-01-01T00:00'])(
  'rejects "%s" as an ISO date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

it.each([
  ['2026-12-31', -1],
  ['2027-01-01', 0],
  ['2027-01-02', 1],
])('compares %s with 2027-01-01 as %i', (date, expectedOrder) => {
  expect(compareDates(date, '2027-01-01')).toBe(expectedOrder);
});
