import { createTranslator } from '../../../src/lib/localization/createTranslator';
import { formatFileSize } from '../../../src/lib/localization/formatFileSize';

const { t } = createTranslator('en');

it.each([
  [1, '1 KB'],
  [300_000, '300 KB'],
  [2_540_000, '2.5 MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount, t)).toBe(expectedText);
});
