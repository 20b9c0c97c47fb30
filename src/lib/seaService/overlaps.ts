import { fromEpochDay, type IsoDate } from '../dates/isoDate';
import { countDaysInRange, intersectDayRanges, sortRangeBounds, type DayRange } from './dayRanges';
import { getVoyageDayRange, type VoyageDates } from './voyageDates';

/** The days shared with `voyage`. */
export interface Overlap<Entry> {
  voyage: Entry;
  startDate: IsoDate;
  endDate: IsoDate;
  dayCount: number;
}

// An upcoming voyage without an end date has no sea time yet, but it occupies its sign-on day.
function getOccupiedRange(voyage: VoyageDates, currentDate: IsoDate): DayRange {
  const { firstDay, lastDay } = getVoyageDayRange(voyage, currentDate);
  return { firstDay, lastDay: Math.max(firstDay, lastDay) };
}

/** Returns the overlaps of `candidate` with each of `voyages` other than itself. */
export function findOverlaps<Entry extends VoyageDates>(
  candidate: VoyageDates,
  voyages: readonly Entry[],
  currentDate: IsoDate,
): Overlap<Entry>[] {
  const candidateRange = getOccupiedRange(candidate, currentDate);
  return voyages.flatMap((voyage) => {
    const sharedRange = intersectDayRanges(candidateRange, getOccupiedRange(voyage, currentDate));
    const dayCount = countDaysInRange(sharedRange);
    if (voyage === candidate || dayCount === 0) return [];
    const startDate = fromEpochDay(sharedRange.firstDay);
    return { voyage, startDate, endDate: fromEpochDay(sharedRange.lastDay), dayCount };
  });
}

/** Returns the voyages that share a day with another, in O(n log n). */
export function findOverlappingVoyages<Entry extends VoyageDates>(
  voyages: readonly Entry[],
  currentDate: IsoDate,
): Set<Entry> {
  const ranges = voyages.map((voyage) => ({ voyage, ...getOccupiedRange(voyage, currentDate) }));
  const overlappingFirstDays = new Set<number>();
  let previousRange: DayRange | undefined;
  for (const range of sortRangeBounds(ranges)) {
    if (previousRange && range.firstDay <= previousRange.lastDay) {
      overlappingFirstDays.add(previousRange.firstDay).add(range.firstDay);
    }
    previousRange = range;
  }
  const overlappingRanges = ranges.filter(({ firstDay }) => overlappingFirstDays.has(firstDay));
  return new Set(overlappingRanges.map(({ voyage }) => voyage));
}
