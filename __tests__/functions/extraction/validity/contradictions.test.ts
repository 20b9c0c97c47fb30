import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate, extractFromText } from '../../../support/extraction/textPages';

function getExpiryConfidence(remark) {
  const bodyText = `Issued on 14 Mar 2024\nValid until 13 Mar 2029\n\n${remark}`;
  return extractFromCertificate(bodyText).fieldConfidence.expiryDate;
}

describe('remarks beside a printed expiry', () => {
  it.each([
    ['a date within the validity', 'Surrender by 18 Jan 2026'],
    ['a later year', 'The year should read 2034.'],
    ['another duration', "Six months' grace granted"],
    ['an additional period', 'One more month allowed'],
    ['a second expiry', 'Renew by 30 Mar 2024'],
    ['a second period', 'Sticker No. 118420\nValid from 14 Mar 2029 to 13 Mar 2034'],
    ['an extension without a date', 'Validity extended for a further five years'],
    ['a renewal without a date', 'Renewed for five years'],
    ['an expiry clause without a date', 'It lapses unless stamped annually.'],
    [
      'a restriction after the usual period',
      'Normally valid for five years,\nbut restricted to six months.',
    ],
    ['an interval that could be the validity', 'Testing is required every two years.'],
  ])('flags the expiry for %s', (_, remark) => {
    expect(getExpiryConfidence(remark)).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  it.each([
    ['the expiry of another document', 'The passport is valid until 20 Jun 2031.'],
    ['a matching alternative', 'Valid for five years, or one year for cadets.'],
    [
      'a conditional alternative on the next line',
      'Valid for five years, unless the holder is a cadet,\nin which case the validity is one year.',
    ],
    ['an interval that exceeds the maximum validity', 'Testing is required every ten years.'],
    ['the duration of the course', 'Duration: 5 days'],
    ['the expiry field of another document', 'Approval No. 22-118\nValid until 20 Jun 2026'],
    ['the age of the holder', 'Age: 34 years'],
    ['required sea service', 'Requires 12 months of sea service.'],
  ])('does not flag the expiry for %s', (_, remark) => {
    expect(getExpiryConfidence(remark)).toBeGreaterThan(CONFIDENCE_THRESHOLD);
  });
});

describe('an extended expiry', () => {
  const extension = 'The validity of this certificate is hereby extended until 13 Mar 2034';

  it('is not contradicted by the period that it supersedes', () => {
    expect(getExpiryConfidence(`${extension}\nDate of revalidation 20 Jan 2029`)).toBeGreaterThan(
      CONFIDENCE_THRESHOLD,
    );
  });

  it('is contradicted by a revalidation near its end', () => {
    expect(getExpiryConfidence(`${extension}\nDate of revalidation 20 Jan 2034`)).toBeLessThan(
      CONFIDENCE_THRESHOLD,
    );
  });
});

describe('the expiry of an endorsement', () => {
  function getEndorsementConfidence(heading, secondExpiry) {
    return extractFromText(`
      Certificate of Recognition
      Endorsement No. CI-77120
      Date of issue: 29 Aug 2025
      Date of expiry: 20 Jan 2030

      ${heading}
      Date of issue: 17 Apr 2025
      Date of expiry: ${secondExpiry}`).fieldConfidence.expiryDate;
  }

  it('is not contradicted by a later expiry of the recognized certificate', () => {
    expect(getEndorsementConfidence('National certificate', '16 Apr 2030')).toBeGreaterThan(
      CONFIDENCE_THRESHOLD,
    );
  });

  it.each([
    ['an earlier expiry of the recognized certificate', 'National certificate', '16 Apr 2029'],
    ['a later expiry under an unknown heading', 'Part B', '16 Apr 2030'],
  ])('is contradicted by %s', (_, heading, secondExpiry) => {
    expect(getEndorsementConfidence(heading, secondExpiry)).toBeLessThan(CONFIDENCE_THRESHOLD);
  });
});
