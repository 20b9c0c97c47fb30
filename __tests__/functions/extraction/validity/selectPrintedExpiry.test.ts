import { buildTextPage } from '../../../../bench/extraction/buildTextPage';
import { extractFields } from '../../../../functions/src/extraction/extractFields';
import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate, extractFromText } from '../../../support/extraction/textPages';

function extractFromPassport(bodyText) {
  return extractFromText(`
    ${bodyText}

    P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<
    L898902C36UTO7408122F1204159ZE184226B<<<<<10`);
}

describe('expiry confidence', () => {
  it.each([
    ['precedes the issue date', 'Issued on 14 Mar 2024\nValid until 13 Mar 2020'],
    ['is implausibly far from the issue date', 'Issued on 14 Mar 2024\nValid until 13 Mar 2039'],
    ['is one digit from the usual period', 'Issued on 14 Mar 2024\nValid until 18 Mar 2029'],
    ['has no issue date to check it against', 'Valid until 13 Mar 2029'],
    ['has no known label', 'Issued on 14 Mar 2024\nDeireadh: 13 Mar 2029'],
    ['competes with another', 'Issued on 14 Mar 2024\nExpiry: 13 Mar 2029\nExpiry: 20 May 2028'],
    [
      'is followed by a later date',
      'Issued on 14 Mar 2024\nExpiry: 13 Mar 2029\nStamp 13 Mar 2034',
    ],
    [
      'contradicts a printed period',
      'Issued on 14 Mar 2024\nExpiry: 13 Mar 2029\nValid for 2 years',
    ],
    [
      'contradicts "does not expire"',
      'Issued on 14 Mar 2024\nExpiry: 13 Mar 2029\nDoes not expire',
    ],
    [
      'matches another document’s issue date',
      `
      CDC No. C044187           Issued: 20 Jun 2022     Expires: 19 Jun 2027
      Certificate No. 447120    Issued: 14 Mar 2024`,
    ],
    [
      'is counted from an undated event',
      'Issued on 14 Mar 2024\nValid for two years from the date of examination',
    ],
    [
      'belongs to an unknown subject',
      'Issued on 14 Mar 2024\nExpiry date of the cylinder: 13 Mar 2029',
    ],
    ['follows a bare "until"', 'Issued on 14 Mar 2024\nThe syllabus is approved until 20 Jun 2028'],
    ['is that of a QR code', 'Issued on 14 Mar 2024\nThe QR code is valid until 20 Jun 2024'],
    ['is that of a link', 'Issued on 14 Mar 2024\nThe link is valid for 90 days'],
    ['is counted from another date', 'Issued on 14 Mar 2024\nValid for 5 years from 20 Jan 2024'],
    [
      'has a revalidation',
      'Issued on 14 Mar 2024\nExpiry: 13 Mar 2029\nRevalidated on 20 Feb 2029',
    ],
    [
      'has an illegible extension',
      'Issued on 14 Mar 2024\nExpiry: 13 Mar 2029\nExtended until 13 Mxxch 2O3',
    ],
    ['comes from a maximum period', 'Issued on 14 Mar 2024\nValid for a maximum of two years'],
    [
      'is one of several in a table',
      `
      Module       Issue date      Expiry date
      Theory       14 Mar 2024     13 Mar 2029
      Practice     20 Jan 2024     19 Jan 2029`,
    ],
  ])('is low if the expiry %s', (_, bodyText) => {
    expect(extractFromCertificate(bodyText).fieldConfidence.expiryDate).toBeLessThan(
      CONFIDENCE_THRESHOLD,
    );
  });

  it.each([
    [
      'the expiry is repeated without a label',
      'Issued on 14 Mar 2024\nKoHBeHunn Ao 27.08.2028\nValid until 27.08.2028',
    ],
    [
      'a dated regulation is cited',
      'Date of issue\n14 Mar 2024\nExpiry: 13 Mar 2029\nIssued pursuant to Regulations of 22 December 2011',
    ],
  ])('is high although %s', (_, bodyText) => {
    expect(extractFromCertificate(bodyText).fieldConfidence.expiryDate).toBeGreaterThan(
      CONFIDENCE_THRESHOLD,
    );
  });

  it('is low if OCR is unsure of digits that nothing corroborates', () => {
    const page = buildTextPage(
      'Basic Training\nIssued on 14 Mar 2024\nValid until 27 Aug 2028',
      0.7,
    );

    expect(extractFields([page]).fieldConfidence.expiryDate).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  it('is higher if the print agrees with the MRZ than for the MRZ alone', () => {
    const mrzConfidence = extractFromPassport('').fieldConfidence.expiryDate;

    expect(
      extractFromPassport('Date of expiry 15 APR 2012').fieldConfidence.expiryDate,
    ).toBeGreaterThan(mrzConfidence);
  });

  it('is low if the print contradicts the MRZ', () => {
    expect(
      extractFromPassport('Date of expiry 15 APR 2013').fieldConfidence.expiryDate,
    ).toBeLessThan(CONFIDENCE_THRESHOLD);
  });
});
