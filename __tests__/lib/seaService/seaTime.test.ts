import fc from 'fast-check';

import { createTranslator } from '../../../src/lib/localization/createTranslator';
import {
  calculateSeaTime,
  calculateSeaTimeBy,
  formatMonthsAndDays,
} from '../../../src/lib/seaService/seaTime';
import { buildVoyageContent } from '../../support/builders';
import { dateArbitrary, voyageDatesArbitrary } from '../../support/seaService/voyageArbitraries';

const CURRENT_DATE = '2027-01-08';

function buildDates(signOn, signOff, plannedSignOff = null) {
  return { signOn, signOff, plannedSignOff };
}

function countDayByDay(voyages, currentDate) {
  const calendarDates = Array.from({ length: 400 }, (_, index) =>
    new Date(Date.UTC(2023, 9, 1 + index)).toISOString().slice(0, 10),
  );
  const datesOnBoard = calendarDates.filter((date) =>
    voyages.some(
      ({ signOn, signOff, plannedSignOff }) =>
        signOn <= date && date <= (signOff ?? plannedSignOff ?? currentDate),
    ),
  );
  return {
    totalDays: datesOnBoard.length,
    servedDays: datesOnBoard.filter((date) => date <= currentDate).length,
  };
}

describe('calculateSeaTime', () => {
  it('equals a day-by-day count for any voyages', () => {
    fc.assert(
      fc.property(fc.array(voyageDatesArbitrary), dateArbitrary, (voyages, currentDate) => {
        expect(calculateSeaTime(voyages, currentDate)).toEqual(countDayByDay(voyages, currentDate));
      }),
      { numRuns: 500 },
    );
  });

  it.each([
    ['no voyages', [], 0, 0],
    ['a one-day voyage', [buildDates('2025-03-01', '2025-03-01')], 1, 1],
    ['a leap year', [buildDates('2024-01-01', '2024-12-31')], 366, 366],
    ['a common year', [buildDates('2025-01-01', '2025-12-31')], 365, 365],
    [
      'a same-day transfer',
      [buildDates('2025-01-01', '2025-01-10'), buildDates('2025-01-10', '2025-01-20')],
      20,
      20,
    ],
    [
      'a voyage inside another',
      [buildDates('2025-01-01', '2025-01-31'), buildDates('2025-01-10', '2025-01-20')],
      31,
      31,
    ],
    ['a future voyage', [buildDates('2027-02-01', null, '2027-02-10')], 10, 0],
    ['a future voyage without an end date', [buildDates('2027-02-01', null)], 0, 0],
    ['an active voyage', [buildDates('2027-01-01', null, '2027-01-31')], 31, 8],
    ['an active voyage without an end date', [buildDates('2027-01-01', null)], 8, 8],
    ['an overdue sign-off', [buildDates('2026-12-01', null, '2026-12-31')], 31, 31],
    [
      'a sign-off before the planned date',
      [buildDates('2026-12-01', '2026-12-10', '2026-12-31')],
      10,
      10,
    ],
  ])('counts %s', (_description, voyages, totalDays, servedDays) => {
    expect(calculateSeaTime(voyages, CURRENT_DATE)).toEqual({ totalDays, servedDays });
  });
});

describe('calculateSeaTimeBy', () => {
  it('returns the overlap-free total of each group, longest first', () => {
    const voyages = [
      buildVoyageContent({ rank: 'deckCadet', signOn: '2024-01-01', signOff: '2024-01-10' }),
      buildVoyageContent({ signOn: '2025-01-01', signOff: '2025-06-30' }),
      buildVoyageContent({ signOn: '2025-06-01', signOff: '2025-10-01' }),
    ];

    expect(calculateSeaTimeBy('rank', voyages, CURRENT_DATE)).toEqual([
      { key: 'thirdOfficer', totalDays: 274, servedDays: 274 },
      { key: 'deckCadet', totalDays: 10, servedDays: 10 },
    ]);
  });
});

describe('formatMonthsAndDays', () => {
  it.each([
    [0, '0 days'],
    [30, '1 month'],
    [274, '9 months 4 days'],
  ])('formats %i as %s', (dayCount, expectedText) => {
    expect(formatMonthsAndDays(dayCount, createTranslator('en').t)).toBe(expectedText);
  });
});
