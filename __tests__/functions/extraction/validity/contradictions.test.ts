import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate } from '../../../support/extraction/textPages';

function getExpiryConfidence(remark) {
  const bodyText = `Issued on 14 Mar 2024\nValid until 13 Mar 2029\n\n${remark}`;
  return extractFromCertificate(bodyText).fieldConfidence.expiryDate;
}

describe('remarks beside a printed expiry', () => {
  it.each([
    ['a date within the validity', 'Surrender by 18 Jan 2026'],
    ['a later year', 'The year should read 2034.'],
    ['another duration', "Six months' grace granted"],
    ['an extension without a date', 'Validity extended for a further five years'],
    ['a renewal without a date', 'Renewed for five years'],
    ['an expiry clause without a date', 'It lapses unless stamped annually.'],
  ])('flags the expiry for %s', (_, remark) => {
    expect(getExpiryConfidence(remark)).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  it.each([
    ['the expiry of another document', 'The passport is valid until 20 Jun 2031.'],
    ['a matching alternative', 'Valid for five years, or one year for cadets.'],
    ['the duration of the course', 'Duration: 5 days'],
    ['required sea service', 'Requires 12 months of sea service.'],
  ])('does not flag the expiry for %s', (_, remark) => {
    expect(getExpiryConfidence(remark)).toBeGreaterThan(CONFIDENCE_THRESHOLD);
  });
});
