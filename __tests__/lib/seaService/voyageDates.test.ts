import { findActiveVoyage, getVoyageStatus } from '../../../src/lib/seaService/voyageDates';

const contract = { signOn: '2026-09-30', signOff: null, plannedSignOff: '2027-04-18' };
const nextContract = { signOn: '2027-07-01', signOff: null, plannedSignOff: null };

describe('getVoyageStatus', () => {
  it.each([
    ['2026-09-29', 'upcoming'],
    ['2026-09-30', 'onBoard'],
    ['2027-04-18', 'onBoard'],
    ['2027-04-19', 'overdue'],
  ])('on %s returns %s', (currentDate, expectedStatus) => {
    expect(getVoyageStatus(contract, currentDate)).toBe(expectedStatus);
  });
});

describe('findActiveVoyage', () => {
  it('ignores a voyage that has not begun', () => {
    expect(findActiveVoyage([nextContract, contract], '2027-01-08')).toBe(contract);
  });

  it('ignores a voyage that has a signOff', () => {
    expect(findActiveVoyage([{ ...contract, signOff: '2027-01-08' }], '2027-01-08')).toBeNull();
  });

  it('returns the later of two begun voyages without a signOff', () => {
    expect(findActiveVoyage([contract, nextContract], '2027-07-01')).toBe(nextContract);
  });
});
