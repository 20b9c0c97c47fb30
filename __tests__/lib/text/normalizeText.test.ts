import { normalizeDigits, normalizeForSearch } from '../../../src/lib/text/normalizeText';

it.each([
  ['Devanagari', '०१२३४५६७८९'],
  ['Bengali', '০১২৩৪৫৬৭৮৯'],
  ['Burmese', '၀၁၂၃၄၅၆၇၈၉'],
  ['full-width', '０１２３４５６７８９'],
])('converts %s digits to ASCII', (_script, digits) => {
  expect(normalizeDigits(`IMO ${digits}`)).toBe('IMO 0123456789');
});

it.each([
  ['Ofițer Punte', 'ofiter punte'],
  ['Đại phó', 'dai pho'],
  ['КАПІТАН', 'капітан'],
  ['BM-২৫', 'bm-25'],
])('normalizes "%s" to "%s" for search', (text, expectedText) => {
  expect(normalizeForSearch(text)).toBe(expectedText);
});

it('keeps the vowel signs of an Indic script', () => {
  expect(normalizeForSearch('चिकित्सा')).toBe('चिकित्सा');
});
