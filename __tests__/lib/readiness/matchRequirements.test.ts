import { getCatalogueEntry } from '../../../src/lib/catalogue/documentCatalogue';
import { checkReadiness } from '../../../src/lib/readiness/checkReadiness';
import { REQUIREMENTS } from '../../../src/lib/readiness/requirements';
import { buildValidDocument, checkRequirement, CONTRACT } from '../../support/readinessFixtures';

const UNDATED = { expiryDate: null, noExpiry: true };

describe('applicability', () => {
  it.each([
    ['gmdss', { rank: 'secondOfficer' }, true],
    ['gmdss', { rank: 'secondEngineer' }, false],
    ['competency', { rank: 'deckCadet' }, false],
    ['competency', { rank: 'Crane operator' }, false],
    ['basicTanker', { rank: 'ableSeafarer', vesselType: 'tanker' }, true],
    ['basicTanker', { rank: 'ableSeafarer', vesselType: 'bulk' }, false],
    ['advancedTanker', { rank: 'master', vesselType: 'tanker' }, true],
    ['flagEndorsement', { rank: 'master', flag: 'LR' }, true],
    ['flagEndorsement', { rank: 'master', flag: null }, false],
  ])('%s for %j is %s', (requirementId, contractChanges, expected) => {
    expect(checkRequirement(requirementId, [], contractChanges) !== undefined).toBe(expected);
  });
});

describe('document types', () => {
  it.each(REQUIREMENTS)('$id is met by a document with its catalogue title', (requirement) => {
    const { title, category } = getCatalogueEntry(requirement.catalogueIds[0]);
    const document = buildValidDocument(title, category, { issuer: 'Malta' });
    const contract = {
      rank: requirement.ranks?.[0],
      vesselType: requirement.vesselType,
      flag: 'MT',
    };

    expect(checkRequirement(requirement.id, [document], contract).status).toBe('covered');
  });

  it.each([
    ['Ship Security Officer', 'stcw', 'securityAwareness'],
    ['Second Officer', 'coc', 'competency'],
    ['Hộ chiếu', 'other', 'passport'],
  ])('%s in category %s meets %s', (name, category, requirementId) => {
    const documents = [buildValidDocument(name, category)];

    expect(checkRequirement(requirementId, documents, { rank: 'secondOfficer' }).status).toBe(
      'covered',
    );
  });

  it.each([
    ['Yellow fever', 'medical', 'medical'],
    ['Drug and alcohol test', 'medical', 'medical'],
    ['COVID-19 vaccination', 'medical', 'medical'],
    ['Medical insurance', 'medical', 'medical'],
    ['Medical First Aid', 'medical', 'medical'],
    ['Passport photos', 'other', 'passport'],
    ['Driving licence', 'other', 'competency'],
    ['GMDSS GOC', 'coc', 'competency'],
    ["Panama seaman's book", 'seamansBook', 'seamansBook'],
    ['Furuno ECDIS', 'stcw', 'ecdis'],
  ])('%s in category %s does not meet %s', (name, category, requirementId) => {
    const documents = [buildValidDocument(name, category)];

    expect(checkRequirement(requirementId, documents, { rank: 'secondOfficer' }).status).toBe(
      'missing',
    );
  });
});

describe('several matching documents', () => {
  it('selects the one with the latest expiryDate', () => {
    const earlier = buildValidDocument('PEME', 'medical', { expiryDate: '2027-03-01' });
    const later = buildValidDocument('ENG1', 'medical');

    expect(checkRequirement('medical', [earlier, later]).document).toBe(later);
  });

  it('prefers a dated endorsement to an undated licence', () => {
    const documents = [
      buildValidDocument('Certificate of Competency', 'coc', UNDATED),
      buildValidDocument('CoC endorsement', 'coc', { expiryDate: '2027-09-01' }),
    ];

    expect(checkRequirement('competency', documents, { rank: 'master' }).status).toBe(
      'expiresOnBoard',
    );
  });

  it('prefers an undated certificate of a type that needs no refresher', () => {
    const documents = [
      buildValidDocument('Security Awareness', 'stcw', { expiryDate: '2027-09-01' }),
      buildValidDocument('SSO', 'stcw', UNDATED),
    ];

    expect(checkRequirement('securityAwareness', documents).status).toBe('covered');
  });
});

describe('flag endorsement for a Liberian ship', () => {
  it.each([
    ['Liberia endorsement', 'flagEndorsement', null, 'covered'],
    ['Flag endorsement', 'flagEndorsement', 'LISCR', 'covered'],
    ['CRA', 'flagEndorsement', 'Republic of Liberia', 'covered'],
    ['Endorsement of Indian CoC', 'flagEndorsement', 'Liberia Maritime Authority', 'covered'],
    ['Certificate of Competency', 'coc', 'Liberia Maritime Authority', 'covered'],
    ['Panama endorsement', 'flagEndorsement', null, 'missing'],
    ['Flag endorsement', 'flagEndorsement', null, 'missing'],
    ['Liberia GMDSS endorsement', 'flagEndorsement', null, 'missing'],
  ])('%s in category %s from %s is %s', (name, category, issuer, expectedStatus) => {
    const documents = [
      buildValidDocument('CoC', 'coc', { issuer: 'DG Shipping' }),
      buildValidDocument(name, category, { issuer }),
    ];
    const contract = { rank: 'secondOfficer', flag: 'LR' };

    expect(checkRequirement('flagEndorsement', documents, contract).status).toBe(expectedStatus);
  });
});

describe('Basic Training', () => {
  const OTHER_IDS = ['passport', 'seamansBook', 'medical', 'securityAwareness'];

  function listFindings(documents) {
    return checkReadiness(documents, CONTRACT)
      .items.filter(({ id, status }) => !OTHER_IDS.includes(id) && status !== 'covered')
      .map(({ id, document, status }) => [document?.name ?? id, status]);
  }

  function buildCourses(names) {
    return names.map((name) => buildValidDocument(name, 'stcw'));
  }

  it('is met by its four parts', () => {
    expect(listFindings(buildCourses(['PST', 'FPFF', 'EFA', 'PSSR']))).toEqual([]);
  });

  it('names the missing part', () => {
    expect(listFindings(buildCourses(['PST', 'FPFF', 'EFA']))).toEqual([
      ['personalSafety', 'missing'],
    ]);
  });

  it('reports a dated refresher beside an undated combined certificate', () => {
    const documents = [
      buildValidDocument('Basic Training', 'stcw', UNDATED),
      buildValidDocument('PST', 'stcw', { expiryDate: '2027-08-01' }),
    ];

    expect(listFindings(documents)).toEqual([['PST', 'expiresOnBoard']]);
  });

  it('accepts an expired combined certificate together with both refreshers', () => {
    const expired = buildValidDocument('Basic Training', 'stcw', { expiryDate: '2027-01-01' });

    expect(listFindings([expired, ...buildCourses(['PST', 'FPFF'])])).toEqual([]);
  });

  it('lists an expired combined certificate once for all the parts that depend on it', () => {
    const expired = buildValidDocument('Basic Training', 'stcw', { expiryDate: '2027-01-01' });

    expect(listFindings([expired, ...buildCourses(['PST'])])).toEqual([
      ['Basic Training', 'renewBeforeSignOn'],
    ]);
  });
});
