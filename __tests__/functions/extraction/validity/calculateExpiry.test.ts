import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate } from '../../../support/extraction/textPages';

function extractWithStatement(statement) {
  return extractFromCertificate(`Issued on 14 March 2026\n${statement}`);
}

describe('validity periods', () => {
  it.each([
    ['twenty-four months', '2028-03-14'],
    ['eighteen months', '2027-09-14'],
    ['1 year and 6 months', '2027-09-14'],
    ['1.5 years', '2027-09-14'],
    ['forty-five days', '2026-04-28'],
    ['one hundred eighty (180) days', '2026-09-10'],
    ['6 weeks', '2026-04-25'],
  ])('adds %s to the issue date', (duration, expectedDate) => {
    expect(extractWithStatement(`Valid for ${duration}`).fields.expiryDate).toBe(expectedDate);
  });

  it('prefers the period of the scanned document', () => {
    const { fields } = extractWithStatement(
      'The voucher is valid for 90 days.\nThis certificate is valid for 5 years.',
    );

    expect(fields.expiryDate).toBe('2031-03-14');
  });

  it.each([
    'This certificate is valid for five years from the date of issue.',
    'Completed on 20 February 2026\nThis certificate is valid for 5 years from the date of issue.',
    'Validity: 24 months',
  ])('does not flag the expiry of %j', (statement) => {
    expect(extractWithStatement(statement).fieldConfidence.expiryDate).toBeGreaterThan(
      CONFIDENCE_THRESHOLD,
    );
  });

  it.each([
    'Completed on 20 February 2026\nThis certificate is valid for five years.',
    'This certificate is valid for up to five years.',
    'Officers:\nValid for five years.',
    'Valid for 2 years\nProvisional: 90 days only',
    'Valid for:  [ ] 2 years  [X] 1 year',
    'Certificates are valid for two years.\nThis certificate is restricted to 6 months.',
    'Valid for five years from the end of the year of issue',
    'This certificate must be renewed after 5 years.',
  ])('flags the expiry of %j', (statement) => {
    expect(extractWithStatement(statement).fieldConfidence.expiryDate).toBeLessThan(
      CONFIDENCE_THRESHOLD,
    );
  });
});
