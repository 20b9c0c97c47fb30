import { compareDates, toEpochDay, type IsoDate } from '../dates/isoDate';
import type { DayRange } from './dayRanges';
import type { VoyageSummary } from './voyage';

export type VoyageDates = Pick<VoyageSummary, 'signOn' | 'signOff' | 'plannedSignOff'>;

/** `overdue` is an active voyage whose `plannedSignOff` has passed. */
type VoyageStatus = 'upcoming' | 'onBoard' | 'overdue' | 'completed';

/** The result precedes `signOn` for an upcoming voyage that has no end date. */
export function getVoyageEnd(voyage: VoyageDates, currentDate: IsoDate): IsoDate {
  return voyage.signOff ?? voyage.plannedSignOff ?? currentDate;
}

export function getVoyageDayRange(voyage: VoyageDates, currentDate: IsoDate): DayRange {
  return {
    firstDay: toEpochDay(voyage.signOn),
    lastDay: toEpochDay(getVoyageEnd(voyage, currentDate)),
  };
}

export function isVoyageActive(voyage: VoyageDates, currentDate: IsoDate): boolean {
  return voyage.signOn <= currentDate && voyage.signOff === null;
}

export function getVoyageStatus(voyage: VoyageDates, currentDate: IsoDate): VoyageStatus {
  if (voyage.signOn > currentDate) return 'upcoming';
  if (voyage.signOff !== null) return 'completed';
  return getVoyageEnd(voyage, currentDate) < currentDate ? 'overdue' : 'onBoard';
}

/** Returns the voyage with the latest `signOn` on or before `currentDate`. */
export function findLatestVoyage<Entry extends VoyageDates>(
  voyages: readonly Entry[],
  currentDate: IsoDate,
): Entry | null {
  let latestVoyage: Entry | null = null;
  for (const voyage of voyages) {
    if (voyage.signOn > currentDate) continue;
    if (!latestVoyage || voyage.signOn > latestVoyage.signOn) latestVoyage = voyage;
  }
  return latestVoyage;
}

/** When an upcoming voyage begins before the previous one is signed off, the later one is active. */
export function findActiveVoyage<Entry extends VoyageDates>(
  voyages: readonly Entry[],
  currentDate: IsoDate,
): Entry | null {
  const openVoyages = voyages.filter((voyage) => isVoyageActive(voyage, currentDate));
  return findLatestVoyage(openVoyages, currentDate);
}

export function sortVoyagesNewestFirst<Entry extends VoyageDates>(
  voyages: readonly Entry[],
): Entry[] {
  return [...voyages].sort((first, second) => compareDates(second.signOn, first.signOn));
}

/** Moves a `signOff` that is after `currentDate` to `plannedSignOff`. */
export function normalizeSignOff<Entry extends VoyageDates>(
  voyage: Entry,
  currentDate: IsoDate,
): Entry {
  if (voyage.signOff === null || voyage.signOff <= currentDate) return voyage;
  return { ...voyage, signOff: null, plannedSignOff: voyage.signOff };
}

export function haveSameDates(first: VoyageDates, second: VoyageDates): boolean {
  return (
    first.signOn === second.signOn &&
    first.signOff === second.signOff &&
    first.plannedSignOff === second.plannedSignOff
  );
}
