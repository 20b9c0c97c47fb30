import { extractFromText } from '../../../support/extraction/textPages';

function extractUnderHeading(heading) {
  return extractFromText(`${heading}\n\n\nDate of issue: 14 Mar 2024`).fields;
}

describe('name and category', () => {
  it.each([
    ['CERTIFICATE OF PROFICIENCY\nMedical Care', 'Medical Care', 'stcw'],
    [
      'Proficiency in Survival Craft and Rescue Boats\nother than Fast Rescue Boats',
      'Survival Craft and Rescue Boats',
      'stcw',
    ],
    [
      'Basic Training for Liquefied Gas Tanker Cargo Operations',
      'Basic Liquefied Gas Tanker Training',
      'stcw',
    ],
    [
      'Basic Training in Oil & Chemical Tanker Operations',
      'Basic Oil and Chemical Tanker Training',
      'stcw',
    ],
    [
      'Personal Survival Techniques\nElementary First Aid\nFire Prevention and Fire Fighting',
      'Basic Training',
      'stcw',
    ],
    [
      'CERTIFICATEOF COMPETENCV\nCapacity: Chief Mate\nNot valid on ships with ECDIS',
      'Certificate of Competency - Chief Mate',
      'coc',
    ],
    [
      'CERTIFICATE OF COMPETENCY\nGMDSS General Operator',
      'Certificate of Competency - GMDSS General Operator',
      'coc',
    ],
    ['ENDORSEMENT ATTESTING THE ISSUE OF A CERTIFICATE', 'Certificate of Competency', 'coc'],
    [
      'Republic of Liberia\nCertificate of Competency\nis duly recognised and endorsed',
      'Liberia Flag Endorsement',
      'flagEndorsement',
    ],
    [
      'Belize\nENDORSEMENT\nunder Regulation I/10 of a\nCertificate of Competency',
      'Belize Flag Endorsement',
      'flagEndorsement',
    ],
    ['ECDIS\nSimulator: Transas 4000', 'ECDIS', 'stcw'],
    ['Certificate of Competency\nSigned: Harbour Master', 'Certificate of Competency', 'coc'],
    ["SEAMAN'S PASSPORT", "Seaman's Book", 'seamansBook'],
    [
      'Passport No. P4471882\nMedical Fitness Certificate',
      'Seafarer Medical Certificate',
      'medical',
    ],
    ['VISA\nVisa Type/Class\nR C1/D', 'US C1/D Visa', 'visa'],
    ['VISA     UNITED STATES\nVisa Type/Class\nR B1/B2', 'US B1/B2 Visa', 'visa'],
    ['CERTIFICATE\nMedical Care', 'Medical Care', 'stcw'],
    ['Certificate: Medical Care (STCW VI/4)', 'Medical Care', 'stcw'],
    ['CERTIFICAT\nMÉDICAL', 'Seafarer Medical Certificate', 'medical'],
    [
      "Licence of the Ministry of Health\nSEAFARER'S MEDICAL CERTIFICATE No. 2291/25",
      'Seafarer Medical Certificate',
      'medical',
    ],
    ["SHIP'S COOK CERTIFICATE OF COMPETENCY", "Ship's Cook Certificate", 'other'],
    [
      'GWO Basic Safety Training: Sea Survival',
      'GWO Wind Industry Training - Sea Survival',
      'other',
    ],
    ['GWO First Aid', 'GWO Wind Industry Training - First Aid', 'other'],
    ['STCW Basic Safety Training', 'Basic Training', 'stcw'],
    ['Basic H2S Training', 'Hydrogen Sulphide (H2S) Training', 'other'],
    [
      'LICENCE (DECK OFFICER)\nIssued in recognition of Certificate No. 44120',
      'Flag Endorsement',
      'flagEndorsement',
    ],
  ])('classifies %j', (heading, name, category) => {
    expect(extractUnderHeading(heading)).toMatchObject({ name, category });
  });

  it.each([
    'CERTIFICATE\nThis is to certify that\nJOHN SMITH\nhas successfully completed\nSAFE MOORING OPERATIONS',
    'Certificate\nJohn Smith has completed the course Safe Mooring Operations at our premises',
    'Certificate\nPassport\nP4471882\nCourse title:     Safe Mooring Operations',
    'TRAINING CERTIFICATE\nSafe Mooring Operations\n\nPart of the basic safety training standard of the wind industry',
  ])('reads a title outside the catalogue from %j', (heading) => {
    expect(extractUnderHeading(heading)).toMatchObject({
      name: 'Safe Mooring Operations',
      category: 'other',
    });
  });

  it.each([
    ['the issuer', 'ATLANTICO TREINAMENTOS LTDA'],
    ['the address of the issuer', 'GULF SAFETY LLC\nAbu Dhabi, United Arab Emirates'],
    ['the caption of a signature', 'Signature of the Instructor'],
  ])('does not read %s as the title', (_, text) => {
    expect(extractUnderHeading(`${text}\nSafe Mooring\nCertificate No. 11842`).name).toBe(
      'Safe Mooring',
    );
  });

  it.each(['Rigger Training (code 9014)', 'Rigging, Slinging and Lifting'])(
    'reads the title %j below the issuer',
    (title) => {
      expect(extractUnderHeading(`GULF SAFETY LLC\n${title}`).name).toBe(title);
    },
  );

  it('does not shorten "Cyber Security Awareness" to an STCW title', () => {
    expect(extractUnderHeading('has completed\nCyber Security Awareness')).toMatchObject({
      name: 'Cyber Security Awareness',
      category: 'other',
    });
  });

  it('reads a title that also labels the date of a vaccination', () => {
    const { fields } = extractFromText(
      'VACCINATION CERTIFICATE\nDose 1: 16 Sep 2024\nValid until: 16 Sep 2026',
    );

    expect(fields).toMatchObject({ name: 'Vaccination Certificate', issueDate: '2024-09-16' });
  });

  it('classifies an uncatalogued course that cites the convention as stcw', () => {
    expect(
      extractUnderHeading('has completed\nShip Handling\nunder STCW section B-V/a').category,
    ).toBe('stcw');
  });
});
