/** Replaces the letters that OCR returns for 0 and 1. */
export function restoreDigits(text: string): string {
  return text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
}
