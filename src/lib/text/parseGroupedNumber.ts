import { normalizeDigits } from './normalizeText';

// Each captures the integer part and the fraction.
const NUMBER_PATTERNS = [
  /^(\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d+))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d+))?$/,
  /^(\d+)(?:[.,](\d+))?$/,
];

/**
 * Parses "45,000.5", "45.000,5", "45 000" or "1,05,000". It reads "45.000" as 45000, so it suits
 * only quantities that are not stated to three decimals when small.
 */
export function parseGroupedNumber(text: string): number | null {
  const compactText = normalizeDigits(text.normalize('NFKC')).replace(/[\s'’]/g, '');
  const match = NUMBER_PATTERNS.find((pattern) => pattern.test(compactText))?.exec(compactText);
  if (!match) return null;
  const [, integerPart = '', fraction = '0'] = match;
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}
