// Devanagari, Bengali, Burmese and full-width digits.
const ZERO_CODE_POINTS = [0x0966, 0x09e6, 0x1040, 0xff10];
const NON_ASCII_DIGIT_PATTERN = /[\u0966-\u096f\u09e6-\u09ef\u1040-\u1049\uff10-\uff19]/g;
// Latin and Cyrillic accents only: the combining vowel signs of Indic scripts are letters.
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Replaces the digits of the supported languages' scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zeroCodePoint = Math.max(...ZERO_CODE_POINTS.filter((zero) => zero <= codePoint));
    return String(codePoint - zeroCodePoint);
  });
}

/** Returns `text` in lower case, without accents and with ASCII digits, for comparison. */
export function normalizeForSearch(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(/đ/g, 'd');
}
