import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate } from '../../../support/extraction/textPages';

function extractWithStatement(statement) {
  return extractFromCertificate(`Date of issue: 14 March 2024\n\n${statement}`);
}

describe('unlimited validity', () => {
  it.each([
    'This certificate does not expire.',
    'This certificate has no expiry date.',
    'Date of expiry: Unlimited',
    'Valid until          LIFETIME',
    'Validity: Permanent',
    'Beztermina / Unlimited\n      Valid until',
    'It remains valid until further notice.',
  ])('reads "%s" as no expiry', (text) => {
    const { fields, fieldConfidence } = extractWithStatement(text);

    expect(fields).toMatchObject({ expiryDate: null, noExpiry: true });
    expect(fieldConfidence.noExpiry).toBeGreaterThan(CONFIDENCE_THRESHOLD);
  });

  it.each([
    'Expiry date: N/A',
    'The centre licence does not expire.',
    'Valid for life if refreshed regularly.',
    'Records are kept for an indefinite period.',
  ])('flags "no expiry" derived from "%s"', (text) => {
    const { fieldConfidence } = extractWithStatement(text);

    expect(fieldConfidence.noExpiry).toBeLessThan(CONFIDENCE_THRESHOLD);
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
