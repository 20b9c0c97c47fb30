import { parseGroupedNumber } from '../text/parseGroupedNumber';

/** Applies to `grossTonnage`, `deadweightTonnage` and `enginePowerKw`. */
export const MAX_VESSEL_QUANTITY = 999_999;

const IMO_PREFIX_PATTERN = /^\s*imo[\s:.-]*/i;
const IMO_DIGIT_WEIGHTS = [7, 6, 5, 4, 3, 2];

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
