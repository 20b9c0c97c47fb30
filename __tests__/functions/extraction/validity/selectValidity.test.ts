import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate, extractFromText } from '../../../support/extraction/textPages';

const ISSUE_LINE = 'Date of issue: 14 March 2024';

function extractWithIssueDate(text) {
  return extractFromCertificate(`${ISSUE_LINE}\n\n${text}`);
}

describe('expiry wording', () => {
  it.each([
    'Valid upto: 13-Mar-29',
    'Exp. Date 03/13/2029',
    'Not valid after 13 March 2029',
    'Refresher training is due by 13 March 2029',
    'It is valid from the date of issue until 13 March 2029.',
    'This certificate is valid for five years, that is until 13 March 2029.',
    'Expiry (five years from date of issue):     13 March 2029',
    'The validity of this certificate ends on 13 March 2029.',
    'This certificate expires on the 13th day of March, 2029.',
    'Fecha de vencimiento: 13 de marzo de 2029',
    '有效期至 2029年3月13日',
    'Period of validity: 2024. 03. 14. ~ 2029. 03. 13.',
    'Valid until     13 March 2029\nPeraturan Menteri Nomor 70 Tahun 2013',
    'Expiry date of the document: 13 March 2029',
  ])('reads "%s" with confidence', (text) => {
    const { fields, fieldConfidence } = extractWithIssueDate(text);

    expect(fields).toMatchObject({
      issueDate: '2024-03-14',
      expiryDate: '2029-03-13',
      noExpiry: false,
    });
    expect(fieldConfidence.expiryDate).toBeGreaterThan(CONFIDENCE_THRESHOLD);
  });

  it.each([
    ['This certificate is valid for five years from the date of issue.', '2029-03-14'],
    ['Valid for a period of two (2) years', '2026-03-14'],
    ['It expires 24 months after the date shown.', '2026-03-14'],
    ['Validity            5 years', '2029-03-14'],
    ['Validity\n5 (five) years', '2029-03-14'],
    ['This certificate has a five-year validity.', '2029-03-14'],
  ])('calculates the expiry from "%s"', (text, expectedDate) => {
    expect(extractWithIssueDate(text).fields.expiryDate).toBe(expectedDate);
  });

  it.each(['Extended until', 'Diperpanjang sampai'])('prefers "%s" to the expiry', (label) => {
    const { fields } = extractWithIssueDate(`Valid until 13 March 2029\n${label} 13 March 2034`);

    expect(fields.expiryDate).toBe('2034-03-13');
  });
});

describe('unrelated dates', () => {
  it.each([
    'Date of birth: 02 January 1990',
    'Course held from 4 March 2024 to 8 March 2024',
    'from 4 March 2024 until 8 March 2024',
    'Completed between 4 March 2024 and 8 March 2024',
    'Passport expiry date: 20 June 2028',
    'Date of expiry of passport: 20 June 2028',
    'Holder of passport No. P4471882, valid until 20 June 2028',
    'Approval No. 118 of the Administration, valid until 20 June 2028',
    'Colour vision test valid until 20 June 2028',
    'STCW Convention of 7 July 1978, as amended on 25 June 2010',
    'Printed on 20 June 2026',
    'Course accredited by the Nautical Board, Certificate No. 21-044, valid until 20 June 2028',
    "Expiry date of physician's licence: 20 June 2028",
    'Tonnage: Unlimited',
    'Valid for ships of unlimited tonnage',
    'Not valid unless the holder has 12 months of sea service',
  ])('ignores "%s"', (text) => {
    expect(extractWithIssueDate(text).fields).toMatchObject({
      issueDate: '2024-03-14',
      expiryDate: null,
      noExpiry: null,
    });
  });

  it('ignores the dates of the certificate that an endorsement recognizes', () => {
    const { fields } = extractFromText(`
      Certificate of Recognition

                          National certificate     Endorsement
      Date of issue       02 Oct 2024              14 Apr 2025
      Date of expiry      01 Oct 2029              30 Aug 2029`);

    expect(fields).toMatchObject({ issueDate: '2025-04-14', expiryDate: '2029-08-30' });
  });
});
