import fc from 'fast-check';

import { findOverlappingVoyages, findOverlaps } from '../../../src/lib/seaService/overlaps';
import { buildVoyageContent } from '../../support/builders';
import { dateArbitrary, voyageDatesArbitrary } from '../../support/seaService/voyageArbitraries';

const CURRENT_DATE = '2027-01-08';
const voyage = buildVoyageContent({ signOn: '2025-01-01', signOff: '2025-06-30' });

describe('findOverlaps', () => {
  it.each([
    ['2025-06-01', 30],
    ['2025-06-30', 1],
  ])('returns the shared days for a signOn of %s', (signOn, dayCount) => {
    const candidate = buildVoyageContent({ signOn, signOff: '2025-10-01' });

    expect(findOverlaps(candidate, [voyage], CURRENT_DATE)).toEqual([
      { voyage, startDate: signOn, endDate: '2025-06-30', dayCount },
    ]);
  });

  it('returns no overlap for a signOn on the day after the other signOff', () => {
    const candidate = buildVoyageContent({ signOn: '2025-07-01', signOff: '2025-10-01' });

    expect(findOverlaps(candidate, [voyage], CURRENT_DATE)).toEqual([]);
  });

  it('detects an upcoming signOn inside a planned contract', () => {
    const contract = { signOn: '2027-01-01', signOff: null, plannedSignOff: '2027-06-30' };
    const candidate = { signOn: '2027-05-01', signOff: null, plannedSignOff: null };

    expect(findOverlaps(candidate, [contract], CURRENT_DATE)).toHaveLength(1);
  });
});

describe('findOverlappingVoyages', () => {
  it('equals a pairwise comparison for any voyages', () => {
    fc.assert(
      fc.property(fc.array(voyageDatesArbitrary), dateArbitrary, (voyages, currentDate) => {
        const expectedVoyages = voyages.filter(
          (candidate) => findOverlaps(candidate, voyages, currentDate).length > 0,
        );

        expect(findOverlappingVoyages(voyages, currentDate)).toEqual(new Set(expectedVoyages));
      }),
    );
  });
});
