// The forms allow one open voyage, but sync, a ZIP import or the start of an upcoming voyage can
// leave an earlier one without its `signOff`.
import type { IsoDate } from '../dates/isoDate';
import {
  findActiveVoyage,
  findLatestVoyage,
  getVoyageEnd,
  isVoyageActive,
  type VoyageDates,
} from './voyageDates';

/** Returns an open voyage that is not the active one, or has no end date and is not the latest. */
export function findEarlierOpenVoyage<Entry extends VoyageDates>(
  voyages: readonly Entry[],
  currentDate: IsoDate,
): Entry | undefined {
  const activeVoyage = findActiveVoyage(voyages, currentDate);
  const latestSignOn = findLatestVoyage(voyages, currentDate)?.signOn;
  return voyages
    .filter((voyage) => isVoyageActive(voyage, currentDate))
    .find(
      (voyage) =>
        voyage !== activeVoyage ||
        (voyage.plannedSignOff === null && voyage.signOn !== latestSignOn),
    );
}

/**
 * Limits the `plannedSignOff` of each open voyage that began before the active one to the next
 * `signOn`. The result is for counting and display, and must not be saved.
 */
export function truncateEarlierOpenVoyages<Entry extends VoyageDates>(
  voyages: readonly Entry[],
  currentDate: IsoDate,
): readonly Entry[] {
  const activeVoyage = findActiveVoyage(voyages, currentDate);
  if (!activeVoyage) return voyages;

  return voyages.map((voyage) => {
    if (voyage.signOff !== null || voyage.signOn >= activeVoyage.signOn) return voyage;

    let endDate = getVoyageEnd(voyage, currentDate);
    for (const { signOn } of voyages) {
      if (voyage.signOn < signOn && signOn < endDate) endDate = signOn;
    }
    return { ...voyage, plannedSignOff: endDate };
  });
}
