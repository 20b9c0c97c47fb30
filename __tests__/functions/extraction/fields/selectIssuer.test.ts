import { extractFromText } from '../../../support/extraction/textPages';

describe('issuer selection', () => {
  it.each([
    [
      'the school and not its overseer',
      'Approved by the Maritime Authority\nHARBOUR NAUTICAL COLLEGE\nBasic Training',
      'Harbour Nautical College',
    ],
    [
      'a name in accented capitals',
      'ATLÂNTICO TREINAMENTOS MARÍTIMOS LTDA\nBasic Training',
      'Atlântico Treinamentos Marítimos Ltda',
    ],
    [
      'a name in Turkish capitals',
      'İZMİR DENİZCİLİK AKADEMİ\nBasic Training',
      'İzmir Denizcilik Akademi',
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
    [
      'the authority field of a passport',
      'PASSPORT\n\nBehörde/Authority\nSTADT KIEL',
      'Stadt Kiel',
    ],
    ['the post that issued a visa', 'VISA\n\n签发地点 ISSUED AT     MUMBAI', 'Mumbai'],
    [
      'a division with its parent',
      'CORAL FERRIES\nCrew Training Department\n\nBasic Training',
      'Crew Training Department, Coral Ferries',
    ],
    [
      'a word with a lower-case initial',
      'Bluewave eTraining Academy\n\nBasic Training',
      'Bluewave eTraining Academy',
    ],
    [
      'a French name in lower case',
      'Direction de la mer\n\nCertificate of Competency',
      'Direction de la mer',
    ],
    ['a Brazilian directorate', "DIRETORIA DE PORTOS\n\nSeaman's Book", 'Diretoria de Portos'],
  ])('reads %s', (_, heading, expectedIssuer) => {
    expect(extractFromText(`${heading}\n\nDate of issue: 14 Mar 2024`).fields.issuer).toBe(
      expectedIssuer,
    );
  });
});
