import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate } from '../../../support/extraction/textPages';

function getFieldConfidence(expiryText, remark) {
  const bodyText = `Issued on 14 Mar 2024\nDate of expiry: ${expiryText}\n\n${remark}`;
  return extractFromCertificate(bodyText).fieldConfidence;
}

describe('remarks that override the printed validity', () => {
  it.each([
    'CANCELLED',
    'CANCELLED WITHOUT PREJUDICE',
    'VOID',
    'This certificate has been revoked and must be returned.',
    'Shortened by the physician to the end of next year.',
    'Validity is continued for the duration of the emergency.',
  ])('flags the expiry beside %j', (remark) => {
    expect(getFieldConfidence('13 Mar 2029', remark).expiryDate).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  it('flags "no expiry" on a cancelled certificate', () => {
    expect(getFieldConfidence('Unlimited', 'CANCELLED').noExpiry).toBeLessThan(
      CONFIDENCE_THRESHOLD,
    );
  });

  it.each([
    'This certificate may be cancelled if it was obtained by fraud.',
    'Under the rules of the Administration, this certificate may be\nsuspended or revoked.',
    'It is liable to be withdrawn for misconduct.',
    'Unless sooner revoked',
    'VOID IF ALTERED',
    'Void without the official seal',
    'Any erasure renders this certificate null and void.',
    'This certificate has not been suspended.',
    'Previous certificate cancelled and returned.',
    'Continued overleaf',
  ])('does not flag the expiry beside %j', (remark) => {
    expect(getFieldConfidence('13 Mar 2029', remark).expiryDate).toBeGreaterThan(
      CONFIDENCE_THRESHOLD,
    );
  });
});
