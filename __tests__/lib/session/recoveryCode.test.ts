import fc from 'fast-check';

import {
  formatRecoveryCode,
  generateRecoveryCode,
  normalizeRecoveryCode,
} from '../../../src/lib/session/recoveryCode';
import { recoveryCodeFormSchema } from '../../../src/lib/session/sessionSchemas';

it('accepts every generated code in its displayed form', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 15, maxLength: 15 }), (bytes) => {
      const recoveryCode = generateRecoveryCode({ getRandomBytes: () => bytes });
      const formValues = { recoveryCode: formatRecoveryCode(recoveryCode) };

      expect(recoveryCodeFormSchema.validateSync(formValues)).toEqual({ recoveryCode });
    }),
  );
});

it('formats a code as four groups of six', () => {
  expect(formatRecoveryCode('7KQ2MDX94TBWH3NR8FC6VZ5P')).toBe('7KQ2MD-X94TBW-H3NR8F-C6VZ5P');
});

it.each([
  ['lower case', '7kq2md', '7KQ2MD'],
  ['whitespace and dashes', ' 7K-Q2\nM–D ', '7KQ2MD'],
  ['O, I and L', 'OoIiLl', '001111'],
  ['Bengali digits', '৭KQ২MD', '7KQ2MD'],
  ['full-width characters', '７ＫＱ－２ＭＤ', '7KQ2MD'],
])('normalizes %s', (_description, text, expectedCode) => {
  expect(normalizeRecoveryCode(text)).toBe(expectedCode);
});

it.each(['', 'A'.repeat(23), 'A'.repeat(25), 'U'.repeat(24)])('rejects "%s"', (recoveryCode) => {
  expect(recoveryCodeFormSchema.isValidSync({ recoveryCode })).toBe(false);
});
