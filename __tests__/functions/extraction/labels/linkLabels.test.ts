import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate, extractFromText } from '../../../support/extraction/textPages';

const EXPECTED_FIELDS = { number: 'AB-4471', issueDate: '2024-03-14', expiryDate: '2029-03-13' };

const ARRANGEMENTS = {
  'before the value': `
    Certificate No: AB-4471 Date of issue: 14 Mar 2024 Date of expiry: 13 Mar 2029`,
  'in a column beside the values': `
    Certificate No.              AB-4471
    Date of birth                02 Jan 1990
    Date of expiry               13 Mar 2029
    Date of issue                14 Mar 2024`,
  'above the values': `
    Date of expiry     Certificate No.     Date of issue
    13 Mar 2029        AB-4471             14 Mar 2024`,
  'above the values in one detected line': `
    Certificate No.  Date of expiry  Date of issue
    AB-4471          13 Mar 2029     14 Mar 2024`,
  'that run together': `
    CERT NO EXPIRY DATE ISSUE DATE
    AB-4471 13.03.2029  14.03.2024`,
  'below the values': `
    AB-4471             13 Mar 2029        14 Mar 2024
    Certificate No.     Date of expiry     Date of issue`,
  'above each value of a column': `
    Certificate No.
    AB-4471
    Date of issue
    14 Mar 2024
    Date of expiry
    13 Mar 2029`,
  'below each value of a column': `
    AB-4471
    Certificate No.
    14 Mar 2024
    Date of issue
    13 Mar 2029
    Date of expiry`,
  'wrapped in table headers': `
    Certificate     Date of         Date of
    number          expiry          issue
    AB-4471         13 Mar 2029     14 Mar 2024`,
  'in two languages': `
    Broj / Certificate No. / Uimhir:      AB-4471
    Date of issue / Dáta eisiúna:         14.03.2024
    Date of expiry / Dáta éaga:           13.03.2029`,
  'in prose that wraps inside a date': `
    This certificate, numbered AB-4471, was issued at Leith on the 14th day of
    March 2024 and, unless it is withdrawn, shall remain in force until
    13 March 2029.`,
  'shared by two values': `
    No. AB-4471
    Issued / Expires:    14 Mar 2024 / 13 Mar 2029`,
  'of a range': `
    No. AB-4471
    Validity:    14.03.2024 - 13.03.2029`,
  'with OCR errors': `
    Certifcate N0.AB-4471
    Dateof lssue 14MAR2024
    Date of explry: 13 Mar 2O29`,
};

describe('label linking', () => {
  it.each(Object.entries(ARRANGEMENTS))('reads labels %s', (_, bodyText) => {
    const { fields, fieldConfidence } = extractFromCertificate(bodyText);

    expect(fields).toMatchObject(EXPECTED_FIELDS);
    expect(fieldConfidence.expiryDate).toBeGreaterThan(CONFIDENCE_THRESHOLD);
  });

  it('reads a value on a later page', () => {
    const { fields } = extractFromText(
      'Basic Training\nNo. AB-4471\nIssued on 14 Mar 2024',
      'Valid until 13 Mar 2029',
    );

    expect(fields).toMatchObject(EXPECTED_FIELDS);
  });

  it('does not give the next row’s date to an empty expiry field', () => {
    const { fields } = extractFromCertificate(`
      Date of expiry
      Date of issue       14 Mar 2024`);

    expect(fields).toMatchObject({ issueDate: '2024-03-14', expiryDate: null });
  });
});
