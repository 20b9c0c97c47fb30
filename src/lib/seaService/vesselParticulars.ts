import { toLookupKey } from '../text/lookupKey';
import { parseGroupedNumber } from '../text/parseGroupedNumber';
import type { VoyageSummary } from './voyage';
import { sortVoyagesNewestFirst } from './voyageDates';

/** Applies to `grossTonnage`, `deadweightTonnage` and `enginePowerKw`. */
export const MAX_VESSEL_QUANTITY = 999_999;

const IMO_PREFIX_PATTERN = /^\s*imo[\s:.-]*/i;
const IMO_DIGIT_WEIGHTS = [7, 6, 5, 4, 3, 2];
const VESSEL_PREFIX_PATTERN = /^m[./]?[vt][.\s]+/i;

/** Returns the seven digits of an IMO number, or `null` for any other text. */
export function parseImoNumber(text: string): string | null {
  const digits = text.replace(IMO_PREFIX_PATTERN, '').trim();
  // A spreadsheet may have formatted the digits as a number: "9,319,466" or "9319466.0".
  const candidates = [digits, String(parseGroupedNumber(digits))];
  return candidates.find((candidate) => /^\d{7}$/.test(candidate)) ?? null;
}

export function hasValidImoCheckDigit(imo: string): boolean {
  const weightedSum = IMO_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(imo[index]),
    0,
  );
  return weightedSum % 10 === Number(imo[6]);
}

/** Parses a tonnage or power with any digit grouping to an integer from 1 to the maximum. */
export function parseVesselQuantity(text: string): number | null {
  const quantity = Math.round(parseGroupedNumber(text) ?? 0);
  return quantity >= 1 && quantity <= MAX_VESSEL_QUANTITY ? quantity : null;
}

/** "M/V Nordic Aurora" and "NORDIC AURORA" have the same key. */
export function getVesselKey(vesselName: string): string {
  return toLookupKey(vesselName.trimStart().replace(VESSEL_PREFIX_PATTERN, ''));
}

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
