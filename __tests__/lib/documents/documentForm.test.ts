import { DEFAULT_ALERT_WINDOW_DAYS } from '../../../src/lib/documents/documentFields';
import {
  documentFormSchema,
  toDocumentFields,
  toDocumentFormValues,
} from '../../../src/lib/documents/documentForm';
import { buildDocument } from '../../support/builders';

function buildValues(overrides = {}) {
  return { ...toDocumentFormValues(buildDocument(), DEFAULT_ALERT_WINDOW_DAYS), ...overrides };
}

describe('documentFormSchema', () => {
  it.each([
    ['equal issue and expiry dates', { issueDate: '2027-01-01', expiryDate: '2027-01-01' }],
    ['no expiry date with noExpiry', { expiryDate: null, noExpiry: true }],
    ['no issue date', { issueDate: null }],
    ['a 7-day window', { alertWindowDays: 7 }],
    ['a 365-day window', { alertWindowDays: 365 }],
  ])('accepts %s', (_description, overrides) => {
    expect(documentFormSchema.isValidSync(buildValues(overrides))).toBe(true);
  });

  it.each([
    ['a blank name', { name: '  ' }],
    ['a name of 121 characters', { name: 'a'.repeat(121) }],
    ['a number of 41 characters', { number: '1'.repeat(41) }],
    ['an issuer of 121 characters', { issuer: 'a'.repeat(121) }],
    ['no expiry date without noExpiry', { expiryDate: null }],
    ['an expiry date before the issue date', { issueDate: '2027-01-02', expiryDate: '2027-01-01' }],
    ['a date that does not exist', { expiryDate: '2029-02-29' }],
    ['a 6-day window', { alertWindowDays: 6 }],
    ['a 366-day window', { alertWindowDays: 366 }],
    ['a fractional window', { alertWindowDays: 30.5 }],
  ])('rejects %s', (_description, overrides) => {
    expect(documentFormSchema.isValidSync(buildValues(overrides))).toBe(false);
  });
});

describe('toDocumentFields', () => {
  it.each([
    ['Advanced Fire Fighting', null, 'stcw'],
    ['Advanced Fire Fighting', 'other', 'other'],
    ['Gym membership', null, 'other'],
  ])('saves the name %j with category %j as %j', (name, category, expectedCategory) => {
    const fields = toDocumentFields(buildValues({ name, category }), DEFAULT_ALERT_WINDOW_DAYS);

    expect(fields.category).toBe(expectedCategory);
  });

  it('clears the expiry date when noExpiry is set', () => {
    const fields = toDocumentFields(buildValues({ noExpiry: true }), DEFAULT_ALERT_WINDOW_DAYS);

    expect(fields.expiryDate).toBeNull();
  });

  it.each([
    [90, 42],
    [120, 120],
  ])(
    'converts the %i-day window of a medical to %i days for a visa',
    (alertWindowDays, expectedDays) => {
      const values = toDocumentFormValues(
        buildDocument({ alertWindowDays }),
        DEFAULT_ALERT_WINDOW_DAYS,
      );

      const fields = toDocumentFields({ ...values, category: 'visa' }, DEFAULT_ALERT_WINDOW_DAYS);

      expect(fields.alertWindowDays).toBe(expectedDays);
    },
  );
});
