import {
  createDefaultContract,
  getUpcomingContract,
  toReadinessContract,
} from '../../../src/lib/readiness/plannedContract';
import { buildProfile, buildVoyage } from '../../support/builders';

it.each([
  ['2027-07-01', '2028-01-01'],
  ['2027-08-31', '2028-02-29'],
])('ends a six-month contract from %s on %s', (signOn, expectedSignOff) => {
  expect(toReadinessContract({ signOn, contractMonths: 6 }).signOff).toBe(expectedSignOff);
});

it('retains the saved contract on its sign-on date', () => {
  const plannedContract = { signOn: '2027-07-01' };

  expect(getUpcomingContract({ plannedContract }, '2027-07-01')).toBe(plannedContract);
});

it('ignores the saved contract after its sign-on date', () => {
  expect(
    getUpcomingContract({ plannedContract: { signOn: '2027-07-01' } }, '2027-07-02'),
  ).toBeNull();
});

it("defaults to the latest voyage's rank and vessel type", () => {
  const voyages = [buildVoyage({ rank: 'bosun', vesselType: 'tanker' })];

  expect(createDefaultContract(buildProfile(), voyages, '2027-01-08')).toMatchObject({
    rank: 'bosun',
    vesselType: 'tanker',
  });
});
