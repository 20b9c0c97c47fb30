import type { VoyageSummary } from './voyage';
import { sortVoyagesNewestFirst } from './voyageDates';
import { getVesselKey } from './voyageKeys';

/** Maps each vessel's key to its latest voyage, newest first. */
export function indexVoyagesByVessel<Entry extends VoyageSummary>(
  voyages: readonly Entry[],
): Map<string, Entry> {
  const voyagesByVessel = new Map<string, Entry>();
  for (const voyage of sortVoyagesNewestFirst(voyages)) {
    const vesselKey = getVesselKey(voyage.vesselName);
    if (!voyagesByVessel.has(vesselKey)) voyagesByVessel.set(vesselKey, voyage);
  }
  return voyagesByVessel;
}

export function searchVessels<Entry>(
  voyagesByVessel: ReadonlyMap<string, Entry>,
  query: string,
): Entry[] {
  const queryKey = getVesselKey(query);
  if (queryKey === '') return [];
  return [...voyagesByVessel]
    .filter(([vesselKey]) => vesselKey.includes(queryKey))
    .map(([, voyage]) => voyage);
}
