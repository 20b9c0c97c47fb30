import { calculateContractCountdown } from '../../../src/lib/seaService/contractCountdown';

const voyage = { signOn: '2026-09-30', signOff: null, plannedSignOff: '2027-04-18' };

it.each([
  ['2026-09-30', 200, 0],
  ['2027-01-08', 100, 50],
  ['2027-04-17', 1, 99],
  ['2027-04-18', 0, 100],
  ['2027-05-01', 0, 100],
])(
  'on %s returns %i remaining days and %i percent',
  (currentDate, remainingDays, elapsedPercent) => {
    expect(calculateContractCountdown(voyage, currentDate)).toMatchObject({
      remainingDays,
      elapsedPercent,
    });
  },
);

it('returns 100 percent for a one-day contract', () => {
  const oneDayVoyage = { ...voyage, plannedSignOff: voyage.signOn };

  expect(calculateContractCountdown(oneDayVoyage, voyage.signOn).elapsedPercent).toBe(100);
});

it('returns null without a plannedSignOff', () => {
  expect(calculateContractCountdown({ ...voyage, plannedSignOff: null }, '2027-01-08')).toBeNull();
});
