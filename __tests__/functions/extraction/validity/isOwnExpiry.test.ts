import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate, extractFromText } from '../../../support/extraction/textPages';

const ISSUE_LINE = 'Issued on 14 Mar 2024';

function getExpiryConfidence(lines) {
  return extractFromCertificate(lines.join('\n')).fieldConfidence.expiryDate;
}

describe('evidence that an expiry belongs to the scanned document', () => {
  it.each([
    ['directly follows the issue date', [ISSUE_LINE, 'Expires: 27 Aug 2028']],
    [
      'follows a bilingual issue date',
      ['Ngày cấp: 14 Mar 2024', 'Date of issue', 'Có giá trị đến: 27 Aug 2028', 'Valid until'],
    ],
    [
      'names a certificate and ends the usual period',
      [ISSUE_LINE, 'Harbour College', 'Certificate expires: 13 Mar 2029'],
    ],
    [
      'names "this certificate"',
      [ISSUE_LINE, 'Harbour College', 'This certificate expires 27 Aug 2028'],
    ],
  ])('accepts an expiry that %s', (_, lines) => {
    expect(getExpiryConfidence(lines)).toBeGreaterThan(CONFIDENCE_THRESHOLD);
  });

  it.each([
    ['is under another heading', [ISSUE_LINE, 'Portal access', 'Expires: 27 Aug 2028']],
    ['only ends the usual period', [ISSUE_LINE, 'Portal access', 'Expires: 13 Mar 2029']],
    ['only names a certificate', [ISSUE_LINE, 'Audit', 'Certificate expires: 27 Aug 2028']],
    ['is above the issue date', ['Expires: 27 Aug 2028', ISSUE_LINE]],
    ['has a renewal label', [ISSUE_LINE, 'Review date: 27 Aug 2028']],
    [
      'ends an older period',
      [ISSUE_LINE, 'Syllabus', 'Effective: 27 Aug 2022', 'Expires: 27 Aug 2027'],
    ],
  ])('flags an expiry that %s', (_, lines) => {
    expect(getExpiryConfidence(lines)).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  it('flags the expiry of a passport that is attached to a certificate', () => {
    const { fieldConfidence } = extractFromText(
      'Advanced Fire Fighting\nIssued on 14 Mar 2010',
      'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<\nL898902C36UTO7408122F1204159ZE184226B<<<<<10',
    );

    expect(fieldConfidence.expiryDate).toBeLessThan(CONFIDENCE_THRESHOLD);
  });
});
