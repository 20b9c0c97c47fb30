import fc from 'fast-check';

import { addDaysToDate } from '../../../src/lib/dates/dateArithmetic';

/** Dates on both sides of the leap day of 2024. */
export const dateArbitrary = fc.nat(240).map((dayCount) => addDaysToDate('2023-11-01', dayCount));

const durationArbitrary = fc.option(fc.nat(90), { freq: 3 });

export const voyageDatesArbitrary = fc
  .tuple(dateArbitrary, durationArbitrary, durationArbitrary)
  .map(([signOn, actualDuration, plannedDuration]) => ({
    signOn,
    signOff: actualDuration === null ? null : addDaysToDate(signOn, actualDuration),
    plannedSignOff: plannedDuration === null ? null : addDaysToDate(signOn, plannedDuration),
  }));
