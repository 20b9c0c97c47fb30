import { emailSchema, signInCodeSchema } from '../../../src/lib/callables/signIn';

describe('emailSchema', () => {
  it('trims and lower-cases the address', () => {
    expect(emailSchema.validateSync(' Ana.Pop+Sea@Example.COM ')).toBe('ana.pop+sea@example.com');
  });

  it.each(['ana', 'ana@example', 'ana pop@example.com', 'Ana <ana@example.com>'])(
    'rejects %p',
    (email) => {
      expect(() => emailSchema.validateSync(email)).toThrow('signInValidation.invalidEmail');
    },
  );

  it('reports a blank address as required', () => {
    expect(() => emailSchema.validateSync(' ')).toThrow('validation.required');
  });

  it('rejects an address of 255 characters', () => {
    const email = '@example.com'.padStart(255, 'a');

    expect(() => emailSchema.validateSync(email)).toThrow('validation.tooLong');
  });
});

describe('signInCodeSchema', () => {
  it.each(['012345', ' 012 345 ', '০১২৩৪৫', '०१२३४५', '၀၁၂၃၄၅'])(
    'casts %p to ASCII digits',
    (code) => {
      expect(signInCodeSchema.validateSync(code)).toBe('012345');
    },
  );

  it.each(['12345', '1234567', '12345a'])('rejects %p', (code) => {
    expect(() => signInCodeSchema.validateSync(code)).toThrow('signInValidation.invalidCode');
  });
});
