import { toLookupKey } from '../text/lookupKey';
import type { VoyageSummary } from './voyage';

const VESSEL_PREFIX_PATTERN = /^m[./]?[vt][.\s]+/i;

/** "M/V Nordic Aurora" and "NORDIC AURORA" have the same key. */
export function getVesselKey(vesselName: string): string {
  return toLookupKey(vesselName.trimStart().replace(VESSEL_PREFIX_PATTERN, ''));
}

// The end date is not part of the key: the user may have signed off since saving the file.
export function getVoyageKey({ vesselName, signOn, rank }: VoyageSummary): string {
  return `${signOn} ${getVesselKey(vesselName)} ${rank.toLowerCase()}`;
}
