import { createBlankDocument } from '../../../src/lib/documents/createBlankDocument';
import { toDocumentFormValues } from '../../../src/lib/documents/documentForm';
import {
  fillBlankFields,
  findExtractionFailure,
  hasUncertainValue,
  listDifferingFields,
} from '../../../src/lib/documents/extractionReview';
import { buildDocument, buildProfile } from '../../support/builders';
import { buildExtractionResult } from '../../support/buildExtractionResult';

const VISA_FIELDS = {
  name: 'Crew visa',
  category: 'visa',
  number: 'V1',
  issuer: 'Embassy',
  issueDate: '2026-01-01',
  expiryDate: '2030-04-03',
};

function buildValues(overrides = {}) {
  const profile = buildProfile();
  return {
    ...toDocumentFormValues(createBlankDocument(profile), profile.defaultAlertWindowDays),
    ...overrides,
  };
}

describe('fillBlankFields', () => {
  const { fields } = buildExtractionResult(VISA_FIELDS);

  it('fills every field of a blank form', () => {
    expect(fillBlankFields(buildValues(), fields)).toMatchObject(VISA_FIELDS);
  });

  it.each([
    { name: 'My visa' },
    { category: 'other' },
    { number: 'V2' },
    { issuer: 'Consulate' },
    { issueDate: '2025-05-05' },
    { expiryDate: '2031-01-01' },
    { noExpiry: true, expiryDate: null },
  ])('keeps the entered value %j', (enteredValues) => {
    expect(fillBlankFields(buildValues(enteredValues), fields)).toMatchObject(enteredValues);
  });

  it('does not set noExpiry over an entered expiry date', () => {
    const values = buildValues({ expiryDate: '2031-01-01' });

    expect(fillBlankFields(values, buildExtractionResult({ noExpiry: true }).fields)).toEqual(
      values,
    );
  });
});

describe('listDifferingFields', () => {
  const result = buildExtractionResult(VISA_FIELDS);

  it('ignores a difference in case', () => {
    const values = buildValues({ ...VISA_FIELDS, name: 'CREW VISA', number: 'V2' });

    expect(listDifferingFields(values, result)).toEqual(['number']);
  });

  it('lists an extracted expiry date when noExpiry is set', () => {
    const values = buildValues({ ...VISA_FIELDS, noExpiry: true });

    expect(listDifferingFields(values, result)).toEqual(['expiryDate']);
  });

  it('lists an extracted noExpiry when a date is entered', () => {
    const unlimitedResult = buildExtractionResult({ noExpiry: true });

    expect(listDifferingFields(buildValues(VISA_FIELDS), unlimitedResult)).toEqual(['noExpiry']);
  });

  it('does not compare an entered date with an ambiguous one', () => {
    const ambiguousFields = [{ field: 'expiryDate', candidates: ['2030-04-03', '2030-03-04'] }];
    const values = buildValues({ ...VISA_FIELDS, expiryDate: '2030-03-04' });

    expect(listDifferingFields(values, { ...result, ambiguousFields })).toEqual([]);
  });
});

describe('hasUncertainValue', () => {
  it.each([
    ['V1', true],
    ['V7', false],
  ])('with a low-confidence "V1" and %j in the form returns %j', (number, expectedResult) => {
    const result = buildExtractionResult(VISA_FIELDS, { fieldConfidence: { number: 0.3 } });

    expect(hasUncertainValue(buildValues({ number }), result, 'number')).toBe(expectedResult);
  });
});

describe('findExtractionFailure', () => {
  it('reports a result without any field', () => {
    const document = buildDocument({ extractionResult: buildExtractionResult() });

    expect(findExtractionFailure(document)).toBe('noFieldsFound');
  });
});
