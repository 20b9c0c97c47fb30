import { toEpochDay, type IsoDate } from '../dates/isoDate';
import type { Translate } from '../localization/createTranslator';
import { countDaysWithin, mergeDayRanges, type DayRange } from './dayRanges';
import type { VoyageSummary } from './voyage';
import { getVoyageDayRange, type VoyageDates } from './voyageDates';

/** Sea service is counted in months of 30 days. */
export const DAYS_PER_MONTH = 30;

export interface SeaTime {
  /** Includes the planned days after the current date. */
  totalDays: number;
  /** The days up to and including the current date. */
  servedDays: number;
}

interface SeaTimeGroup<Key> extends SeaTime {
  key: Key;
}

export function mergeVoyageDayRanges(
  voyages: readonly VoyageDates[],
  currentDate: IsoDate,
): DayRange[] {
  return mergeDayRanges(voyages.map((voyage) => getVoyageDayRange(voyage, currentDate)));
}

/** Counts the sign-on and sign-off days, and counts a day that several voyages share once. */
export function calculateSeaTime(voyages: readonly VoyageDates[], currentDate: IsoDate): SeaTime {
  const ranges = mergeVoyageDayRanges(voyages, currentDate);
  return {
    totalDays: countDaysWithin(ranges, { firstDay: -Infinity, lastDay: Infinity }),
    servedDays: countDaysWithin(ranges, { firstDay: -Infinity, lastDay: toEpochDay(currentDate) }),
  };
}

/** Returns the sea time per value of `field`, longest first. Groups are counted independently. */
export function calculateSeaTimeBy<Field extends 'rank' | 'vesselType'>(
  field: Field,
  voyages: readonly VoyageSummary[],
  currentDate: IsoDate,
): SeaTimeGroup<VoyageSummary[Field]>[] {
  const voyagesByKey = new Map<VoyageSummary[Field], VoyageSummary[]>();
  for (const voyage of voyages) {
    const groupVoyages = voyagesByKey.get(voyage[field]) ?? [];
    groupVoyages.push(voyage);
    voyagesByKey.set(voyage[field], groupVoyages);
  }
  return [...voyagesByKey]
    .map(([key, groupVoyages]) => ({ key, ...calculateSeaTime(groupVoyages, currentDate) }))
    .sort((first, second) => second.totalDays - first.totalDays);
}

/** Example: 274 is "9 months 4 days". */
export function formatMonthsAndDays(dayCount: number, t: Translate): string {
  const monthCount = Math.floor(dayCount / DAYS_PER_MONTH);
  const remainingDayCount = dayCount % DAYS_PER_MONTH;
  const days = t('common.days', { count: remainingDayCount });
  if (monthCount === 0) return days;
  const months = t('common.months', { count: monthCount });
  return remainingDayCount === 0 ? months : t('seaTime.monthsAndDays', { months, days });
}
