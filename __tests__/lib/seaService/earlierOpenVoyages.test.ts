import {
  findEarlierOpenVoyage,
  truncateEarlierOpenVoyages,
} from '../../../src/lib/seaService/earlierOpenVoyages';

const CURRENT_DATE = '2027-01-08';
const earlierVoyage = { signOn: '2024-03-01', signOff: null, plannedSignOff: null };
const completedVoyage = { signOn: '2025-01-01', signOff: '2025-06-30', plannedSignOff: null };
const activeVoyage = { signOn: '2026-09-30', signOff: null, plannedSignOff: null };
const upcomingVoyage = { signOn: '2027-07-01', signOff: null, plannedSignOff: null };

describe('findEarlierOpenVoyage', () => {
  it.each([
    ['active', activeVoyage],
    ['completed', completedVoyage],
  ])('finds a voyage without an end date that precedes the %s one', (_status, laterVoyage) => {
    expect(findEarlierOpenVoyage([laterVoyage, earlierVoyage], CURRENT_DATE)).toBe(earlierVoyage);
  });

  it('ignores the active voyage when only an upcoming one follows it', () => {
    const voyages = [completedVoyage, activeVoyage, upcomingVoyage];

    expect(findEarlierOpenVoyage(voyages, CURRENT_DATE)).toBeUndefined();
  });

  it('ignores an active voyage with a plannedSignOff that contains a completed one', () => {
    const voyages = [{ ...earlierVoyage, plannedSignOff: '2027-04-18' }, completedVoyage];

    expect(findEarlierOpenVoyage(voyages, CURRENT_DATE)).toBeUndefined();
  });
});

describe('truncateEarlierOpenVoyages', () => {
  it.each([
    [null, completedVoyage.signOn],
    ['2025-02-01', completedVoyage.signOn],
    ['2024-09-01', '2024-09-01'],
  ])('maps the plannedSignOff %s of an earlier voyage to %s', (plannedSignOff, expectedDate) => {
    const voyages = [{ ...earlierVoyage, plannedSignOff }, activeVoyage, completedVoyage];

    expect(truncateEarlierOpenVoyages(voyages, CURRENT_DATE)).toEqual([
      { ...earlierVoyage, plannedSignOff: expectedDate },
      activeVoyage,
      completedVoyage,
    ]);
  });

  it.each([
    ['the only open voyage', [earlierVoyage, completedVoyage]],
    ['the active voyage before an upcoming one', [activeVoyage, upcomingVoyage]],
    ['two open voyages with the same signOn', [activeVoyage, { ...activeVoyage }]],
  ])('does not change %s', (_description, voyages) => {
    expect(truncateEarlierOpenVoyages(voyages, CURRENT_DATE)).toEqual(voyages);
  });
});
