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

  it.each([
    'Valid for:  [ ] 2 years  [X] 1 year',
    'Certificates are valid for two years.\nThis certificate is restricted to 6 months.',
    'Valid for five years from the end of the year of issue',
    'This certificate must be renewed after 5 years.',
    'Valid until 13 March 2031\n\nValidity extended for a further five years',
  ])('flags the expiry of %j', (statement) => {
    expect(extractWithStatement(statement).fieldConfidence.expiryDate).toBeLessThan(
      CONFIDENCE_THRESHOLD,
    );
  });

  it('does not read "valid for five" as "valid for life"', () => {
    const { fields } = extractFromCertificate(
      'No. 77124\nMumbai, 14 March 2024\nValid for five years.',
    );
    expect(fields.expiryDate).toBe('2029-03-14');
  });

  it('does not read "validity limited" as "validity unlimited"', () => {
    expect(extractWithStatement('Validity limited to 17 June 2027').fields.expiryDate).toBe(
      '2027-06-17',
    );
  });

  it.each([
    ['Validity: Unlimited', true],
    ['Valid until revoked', true],
    ['Expiry date: Not required', true],
    ['Area of validity: Unlimited', null],
  ])('reads %j as noExpiry %s', (statement, expectedValue) => {
    expect(extractWithStatement(statement).fields.noExpiry).toBe(expectedValue);
  });
});
