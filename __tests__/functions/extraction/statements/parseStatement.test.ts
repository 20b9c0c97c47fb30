import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate } from '../../../support/extraction/textPages';

function getValidityConfidence(bodyText) {
  const result = extractFromCertificate(`No. 44120\nIssued on 14 March 2024\n${bodyText}`);
  return result.fieldConfidence.noExpiry ?? 0;
}

describe('expiry ownership', () => {
  it.each([
    'Passport No. P1182210     Expiry: 13 March 2029',
    'Accreditation No. 2022-118\nValid until 13 March 2029',
    'PRC License No. 0088121\nValid until: 13 March 2029',
    'Kit expiry: 13 March 2029',
    'Insurance Expiry Date: 13 March 2029',
    'Union membership expires 13 March 2029',
    'My commission expires 13 March 2029',
    'Audiometer calibration due: 13 March 2029',
    'Training records are retained until 13 March 2029.',
    'Verification code 8812-AA valid until 18 December 2025',
    'This certificate is not valid until 20 May 2024',
    'Yellow fever vaccination valid for life',
    'This approval is valid until 13 March 2029.',
    'The holder showed a hygiene card that expires on 13 March 2029.',
    'This certificate is issued under a mandate, valid until 13 March 2029.',
    'Signature certificate valid from 14 March 2024 to 13 March 2029',
    'Valid until 13 March 2029 (cylinder)',
    'Expires on 13 March 2029 or at retirement',
    'Lot 2406118\nExp. 13 March 2029',
  ])('flags %j', (bodyText) => {
    expect(getValidityConfidence(bodyText)).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  it.each([
    'Passport No. P1182210\nCertificate expiry: 13 March 2029',
    'Training valid until 13 March 2029',
    'STCW Exp. Date: 13 March 2029',
    'Revalidation is required before 13 March 2029',
    'Fecha de término: 13/03/2029',
    'There is no expiry date for this certificate.',
    'Limit of validity: 13 March 2029',
    'Remains in force to 13 March 2029',
    'Place of issue: Pier 4 Expiry: 13 March 2029',
    'Expiry: 13 March 2029 Place of issue: Leith',
    'Valid until 13 March 2029 unless withdrawn',
    'Udløber 13-03-2029',
  ])('does not flag %j', (bodyText) => {
    expect(getValidityConfidence(bodyText)).toBeGreaterThanOrEqual(CONFIDENCE_THRESHOLD);
  });
});
