import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate } from '../../../support/extraction/textPages';

describe('dates without separators', () => {
  it.each([
    'Issue date: 20240314\nExpiry date: 20290313',
    'Issued: 14032024\nExpiry: 13032029',
    'Validity: 20240314 - 20290313',
    'Certificate No      Issued        Expires\n20240117            20240314      20290313',
  ])('reads %j', (bodyText) => {
    expect(extractFromCertificate(bodyText).fields).toMatchObject({
      issueDate: '2024-03-14',
      expiryDate: '2029-03-13',
    });
  });

  it.each(['20290313', '03/2029'])('reads %s beside a number label as the number', (number) => {
    const { fields } = extractFromCertificate(`Certificate No. ${number}\nIssued on 14 Mar 2024`);
    expect(fields).toMatchObject({ number, expiryDate: null });
  });
});

describe('dates without a day', () => {
  it.each([
    'Expires: 02/2028',
    'Expires: 02/28',
    'Expiry: 2028-02',
    'Valid thru FEB 2028',
    'Validity: 03/2024 - 02/2028',
    'This certificate is valid until the end of February 2028.',
  ])('flags the last day of the month in %j', (bodyText) => {
    const result = extractFromCertificate(`Issued on 14 Mar 2024\n${bodyText}`);
    expect(result.fields.expiryDate).toBe('2028-02-29');
    expect(result.fieldConfidence.expiryDate).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  it('ignores the months of a course', () => {
    const { fields } = extractFromCertificate(
      'Attended from January 2024 to March 2024\nIssued on 14 Mar 2024',
    );
    expect(fields.expiryDate).toBeNull();
  });

  it('does not supply an issue date', () => {
    expect(extractFromCertificate('Validity: 03/2024 - 02/2028').fields.issueDate).toBeNull();
  });
});
