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

/** Returns the union of `ranges` as disjoint ranges in ascending order. */
export function mergeDayRanges(ranges: readonly DayRange[]): DayRange[] {
  const sortedRanges = ranges
    .filter((range) => range.firstDay <= range.lastDay)
    .sort((first, second) => first.firstDay - second.firstDay);
  const mergedRanges: DayRange[] = [];
  for (const range of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.firstDay <= previousRange.lastDay) {
      previousRange.lastDay = Math.max(previousRange.lastDay, range.lastDay);
    } else {
      mergedRanges.push({ ...range });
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
