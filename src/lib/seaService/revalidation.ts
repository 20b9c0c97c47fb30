import { addMonthsToDate } from '../dates/dateArithmetic';
import { toEpochDay, type IsoDate } from '../dates/isoDate';
import { countDaysWithin } from './dayRanges';
import { DAYS_PER_MONTH, mergeVoyageDayRanges } from './seaTime';
import type { VoyageDates } from './voyageDates';

interface RevalidationPeriod {
  servedDays: number;
  requiredDays: number;
  isMet: boolean;
}

interface RevalidationStatus {
  lastFiveYears: RevalidationPeriod;
  lastSixMonths: RevalidationPeriod;
  /** Whether either period is met. */
  isMet: boolean;
}

/** STCW I/11: 12 months of service in the last 5 years, or 3 months in the last 6 months. */
export function calculateRevalidationStatus(
  voyages: readonly VoyageDates[],
  currentDate: IsoDate,
): RevalidationStatus {
  const ranges = mergeVoyageDayRanges(voyages, currentDate);

  function evaluatePeriod(periodMonths: number, requiredMonths: number): RevalidationPeriod {
    const servedDays = countDaysWithin(ranges, {
      firstDay: toEpochDay(addMonthsToDate(currentDate, -periodMonths)) + 1,
      lastDay: toEpochDay(currentDate),
    });
    const requiredDays = requiredMonths * DAYS_PER_MONTH;
    return { servedDays, requiredDays, isMet: servedDays >= requiredDays };
  }

  const lastFiveYears = evaluatePeriod(60, 12);
  const lastSixMonths = evaluatePeriod(6, 3);
  return { lastFiveYears, lastSixMonths, isMet: lastFiveYears.isMet || lastSixMonths.isMet };
}
