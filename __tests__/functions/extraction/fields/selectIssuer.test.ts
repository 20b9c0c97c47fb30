import { extractFromText } from '../../../support/extraction/textPages';

describe('issuer selection', () => {
  it.each([
    [
      'the school and not its overseer',
      'Approved by the Maritime Authority\nHARBOUR NAUTICAL COLLEGE\nBasic Training',
      'Harbour Nautical College',
    ],
    [
      'a wrapped name',
      'Maritime and\nCoastguard Agency\n\nMedical Certificate',
      'Maritime and Coastguard Agency',
    ],
    [
      'a name in prose',
      "Seaman's Book\nIssued by the Merchant Shipping Secretariat, Colombo",
      'Merchant Shipping Secretariat',
    ],
    [
      'an administration with its state',
      'GOVERNMENT OF INDIA\nDirectorate General of Shipping\nCertificate of Competency',
      'Directorate General of Shipping, India',
    ],
    [
      'a letterhead without an organization word',
      'Northsound Survival\nBasic Training',
      'Northsound Survival',
    ],
    [
      'a harbour master',
      'Certificate of Competency\n\nHarbour Master of Split',
      'Harbour Master of Split',
    ],
    [
      'the English name of a ministry',
      'ULASTIRMA BAKANLIGI\nMINISTRY OF TRANSPORT\n\nCertificate of Competency',
      'Ministry of Transport',
    ],
    [
      'an Indonesian port office',
      'Buku Pelaut\n\nKantor Kesyahbandaran Belawan',
      'Kantor Kesyahbandaran Belawan',
    ],
  ])('reads %s', (_, heading, expectedIssuer) => {
    expect(extractFromText(`${heading}\n\nDate of issue: 14 Mar 2024`).fields.issuer).toBe(
      expectedIssuer,
    );
  });
});
