import { calculateRevalidationStatus } from '../../../src/lib/seaService/revalidation';

const CURRENT_DATE = '2027-01-08';

it.each([
  ['360 days inside 5 years', '2022-01-09', '2023-01-03', true],
  ['360 days of which the first is 5 years old', '2022-01-08', '2023-01-02', false],
  ['90 days inside 6 months', '2026-07-09', '2026-10-06', true],
  ['90 days of which the first is 6 months old', '2026-07-08', '2026-10-05', false],
])('evaluates %s', (_description, signOn, signOff, isMet) => {
  const voyages = [{ signOn, signOff, plannedSignOff: null }];

  expect(calculateRevalidationStatus(voyages, CURRENT_DATE).isMet).toBe(isMet);
});

it('excludes planned days', () => {
  const voyages = [{ signOn: '2027-01-01', signOff: null, plannedSignOff: '2027-12-31' }];

  expect(calculateRevalidationStatus(voyages, CURRENT_DATE).lastFiveYears.servedDays).toBe(8);
});
