/** An inclusive range of epoch days. It is empty when `lastDay` precedes `firstDay`. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export function countDaysInRange({ firstDay, lastDay }: DayRange): number {
  return Math.max(0, lastDay - firstDay + 1);
}

export function intersectDayRanges(firstRange: DayRange, secondRange: DayRange): DayRange {
  return {
    firstDay: Math.max(firstRange.firstDay, secondRange.firstDay),
    lastDay: Math.min(firstRange.lastDay, secondRange.lastDay),
  };
}

/**
 * Pairs the n-th smallest `firstDay` of the non-empty `ranges` with the n-th smallest `lastDay`.
 * The result covers each day as many times as `ranges` do.
 */
export function sortRangeBounds(ranges: readonly DayRange[]): DayRange[] {
  // A typed array sorts natively. Without a JIT, the calls of a comparator would dominate.
  const firstDays = Int32Array.from(ranges, (range) => range.firstDay).sort();
  const lastDays = Int32Array.from(ranges, (range) => range.lastDay).sort();
  return Array.from(firstDays, (firstDay, index) => ({
    firstDay,
    lastDay: lastDays[index] ?? firstDay,
  }));
}

/** Returns the union of `ranges` as disjoint ranges in ascending order. */
export function mergeDayRanges(ranges: readonly DayRange[]): DayRange[] {
  const nonEmptyRanges = ranges.filter((range) => range.firstDay <= range.lastDay);
  const mergedRanges: DayRange[] = [];
  for (const range of sortRangeBounds(nonEmptyRanges)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.firstDay <= previousRange.lastDay) {
      previousRange.lastDay = range.lastDay;
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

export function countDaysWithin(disjointRanges: readonly DayRange[], bounds: DayRange): number {
  return disjointRanges.reduce(
    (dayCount, range) => dayCount + countDaysInRange(intersectDayRanges(range, bounds)),
    0,
  );
}
