import { extractFromCertificate, extractFromText } from '../../../support/extraction/textPages';

describe('number selection', () => {
  it.each([
    'COC-12345',
    'TR/12/05/2023',
    '2637.ECD.23',
    'ZS 0000177',
    'NO-2231',
    'AFF(R)/118/24',
    '1234 5678 90',
    'MED/REG/24/001',
    'CERT-2024-0117',
    '24-03-1187',
    '0417/EXP/2024',
    '2024-11-0345',
    'CoC0041877',
  ])('reads %s whole', (number) => {
    const { fields } = extractFromCertificate(`Certificate No. ${number} issued on 14 Mar 2024`);

    expect(fields.number).toBe(number.toUpperCase());
  });

  it.each([
    'Cert. #',
    'Serial:',
    'No.',
    'Certificate ID',
    'Number of certificate:',
    'Reg. No',
    'Certificate N°',
    'Certificate:',
  ])('accepts the label "%s"', (label) => {
    expect(extractFromCertificate(`${label} 447120\nIssued on 14 Mar 2024`).fields.number).toBe(
      '447120',
    );
  });

  it('ignores the number of a regulation', () => {
    const { fields } = extractFromCertificate(
      'Regulations of 5 June 2014 No. 805\nIssued on 14 Mar 2024',
    );

    expect(fields.number).toBeNull();
  });

  it.each([
    'Passport No.',
    'CDC No.',
    "Seaman's Book Number",
    'Approval No.',
    'INDoS No.',
    "Doctor's Registration No.",
    'ISO 9001 Certificate No.',
    'Passport (or other travel document) number',
    'Tel.',
    'Co. Reg. No.',
  ])('ignores the number after "%s"', (label) => {
    expect(
      extractFromCertificate(`${label} 447120\nIssued on 14 Mar 2024`).fields.number,
    ).toBeNull();
  });

  it.each([
    'Certificate No.: TC-AFF-24-\n00418',
    'Certificate No.     TC-AFF-24-\n                    00418',
  ])('joins the wrapped number in %j', (text) => {
    expect(extractFromCertificate(text).fields.number).toBe('TC-AFF-24-00418');
  });

  it('prefers an endorsement’s own number to that of the recognized certificate', () => {
    const { fields } = extractFromText(
      'Certificate of Recognition\n\nCertificate No. 88102/13\nEndorsement No. 1833952',
    );

    expect(fields.number).toBe('1833952');
  });

  it('prefers a visa’s unlabelled foil number to its control and passport numbers', () => {
    const { fields } = extractFromText(`
      VISA
      Control Number     Passport Number     Issue Date
      20211437620002     P0085806H           04FEB2021

      SEAFARER                               U7595346`);

    expect(fields.number).toBe('U7595346');
  });

  it('ignores the number of the certificate that a licence recognizes', () => {
    const { fields } = extractFromText(`
      LICENCE (DECK OFFICER)
      Licence No. D3-2024-11873
      Issued to LI HAORAN in recognition of Certificate No. BGA114202403318`);

    expect(fields.number).toBe('D3-2024-11873');
  });
});
