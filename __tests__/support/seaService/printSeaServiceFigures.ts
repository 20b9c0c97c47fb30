// Runs in a child process, because assigning process.env.TZ inside Jest has no effect.
import { calculateContractCountdown } from '../../../src/lib/seaService/contractCountdown';
import { findOverlaps } from '../../../src/lib/seaService/overlaps';
import { calculatePromotionProgress } from '../../../src/lib/seaService/promotion';
import { calculateRevalidationStatus } from '../../../src/lib/seaService/revalidation';
import { calculateSeaTime } from '../../../src/lib/seaService/seaTime';
import { CURRENT_DATE, planCsvImport } from './planCsvImport';

// New York changed its clocks on each of these dates except the last.
const { voyages } = planCsvImport([
  'Ship,Rank,Joined,S/Off',
  'Baltic Trader,3/O,9 Mar 2025,2 Nov 2025',
  'Pacific Meridian,3/O,2 Nov 2025,8 Mar 2026',
  'Nordic Aurora,C/O,1 Nov 2026,17 Mar 2027',
]);
const revalidation = calculateRevalidationStatus(voyages, CURRENT_DATE);

process.stdout.write(
  JSON.stringify({
    utcOffsetHours: ['2026-01-15', '2026-07-15'].map(
      (date) => -new Date(date).getTimezoneOffset() / 60,
    ),
    seaTime: calculateSeaTime(voyages, CURRENT_DATE),
    sharedDates: findOverlaps(voyages[0], voyages, CURRENT_DATE).flatMap(
      ({ startDate, endDate }) => [startDate, endDate],
    ),
    countdown: calculateContractCountdown(voyages[2], CURRENT_DATE),
    promotionDate: calculatePromotionProgress('master', voyages, CURRENT_DATE).nearestRoute
      .completionDate,
    revalidationDays: [
      revalidation.lastFiveYears.servedDays,
      revalidation.lastSixMonths.servedDays,
    ],
  }),
);
