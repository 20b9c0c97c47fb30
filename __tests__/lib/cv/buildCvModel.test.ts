import { buildCvModel } from '../../../src/lib/cv/buildCvModel';
import { CV_SECTION_IDS } from '../../../src/lib/cv/cvSections';
import { buildDocument, buildVoyage } from '../../support/builders';
import { buildCvSource, buildMasterCvSource } from '../../support/cvSources';

function buildModel(overrides) {
  return buildCvModel(buildCvSource(overrides));
}

function getColumnValues(model, sectionId, columnLabel) {
  const { columns, rows } = model.tables.find(({ id }) => id === sectionId);
  const columnIndex = columns.findIndex(({ label }) => label === columnLabel);
  return rows.map((cells) => cells[columnIndex].lines.join(', '));
}

function listSectionIds({ personalDetails, tables }) {
  return [...(personalDetails ? ['personal'] : []), ...tables.map(({ id }) => id)];
}

describe('sections', () => {
  it('omits empty sections', () => {
    expect(listSectionIds(buildModel({ documents: [buildDocument()] }))).toEqual(['medicals']);
  });

  it.each(CV_SECTION_IDS)('omits only %s when it is hidden', (hiddenId) => {
    const source = buildMasterCvSource();
    source.profile.hiddenCvSectionIds = [hiddenId];

    expect(listSectionIds(buildCvModel(source))).toEqual(
      CV_SECTION_IDS.filter((id) => id !== hiddenId),
    );
  });

  it('lists a yellow fever card under medicals when its category is other', () => {
    const documents = [buildDocument({ name: 'Yellow fever', category: 'other' })];

    expect(listSectionIds(buildModel({ documents }))).toEqual(['medicals']);
  });

  it('omits empty columns', () => {
    const { tables } = buildModel({ documents: [buildDocument({ number: null, issuer: null })] });

    expect(tables[0].columns.map(({ label }) => label)).toEqual(['Document', 'Issued', 'Expires']);
  });
});

describe('profile', () => {
  it.each([
    [false, 'en'],
    [true, 'uk'],
  ])('with isCvInInterfaceLanguage %s selects %s', (isCvInInterfaceLanguage, expectedLanguage) => {
    const model = buildModel({ interfaceLanguage: 'uk', profile: { isCvInInterfaceLanguage } });

    expect(model.language).toBe(expectedLanguage);
  });

  it('marks a desiredRank that differs from currentRank as an application', () => {
    const model = buildModel({ profile: { currentRank: 'chiefOfficer', desiredRank: 'master' } });

    expect(model.subheading).toBe('Applying for Master');
  });
});

describe('documents', () => {
  it.each([
    ['an archived document', { archivedAt: '2027-01-01T00:00:00.000Z' }],
    ['an unreviewed scan', { expiryDate: null, extractionState: 'needsReview' }],
  ])('omits %s', (_description, overrides) => {
    expect(buildModel({ documents: [buildDocument(overrides)] }).tables).toEqual([]);
  });

  it.each([
    [{ expiryDate: '2027-01-08' }, '8 Jan 2027'],
    [{ expiryDate: '2027-01-07' }, '7 Jan 2027, Expired'],
    [{ expiryDate: null, noExpiry: true }, 'No expiry'],
  ])('prints %j as %s', (overrides, expectedText) => {
    const model = buildModel({ documents: [buildDocument(overrides)] });

    expect(getColumnValues(model, 'medicals', 'Expires')).toEqual([expectedText]);
  });
});

describe('sea service', () => {
  const activeVoyage = buildVoyage({
    vesselName: 'Nordic Aurora',
    rank: 'secondOfficer',
    signOn: '2026-12-30',
    signOff: null,
    plannedSignOff: '2027-06-30',
  });

  it('lists the newest voyage first', () => {
    const model = buildModel({ voyages: [buildVoyage(), activeVoyage] });

    expect(getColumnValues(model, 'seaService', 'Vessel')).toEqual([
      'Nordic Aurora',
      'Baltic Trader',
    ]);
  });

  it('counts only the served days of the active voyage', () => {
    expect(getColumnValues(buildModel({ voyages: [activeVoyage] }), 'seaService', 'Days')).toEqual([
      '10',
    ]);
  });

  it('omits a voyage that has not begun', () => {
    expect(buildModel({ voyages: [{ ...activeVoyage, signOn: '2027-01-09' }] }).tables).toEqual([]);
  });

  it('totals each rank, then all ranks', () => {
    const model = buildModel({ voyages: [buildVoyage(), activeVoyage] });

    expect(getColumnValues(model, 'rankTotals', 'Days')).toEqual(['10', '181', '191']);
  });

  describe('with an earlier voyage that has no end date', () => {
    const voyages = [buildVoyage({ signOn: '2026-12-01', signOff: null }), activeVoyage];

    it('prints only the active voyage as on board', () => {
      expect(getColumnValues(buildModel({ voyages }), 'seaService', 'Sign-off')).toEqual([
        'On board',
        '30 Dec 2026, Planned',
      ]);
    });

    it('counts the earlier rank only until the next signOn', () => {
      expect(getColumnValues(buildModel({ voyages }), 'rankTotals', 'Days')).toEqual([
        '10',
        '30',
        '39',
      ]);
    });
  });

  it('counts overlapping days once in a total', () => {
    const voyages = [buildVoyage(), buildVoyage({ signOn: '2025-06-01', signOff: '2025-10-01' })];

    expect(getColumnValues(buildModel({ voyages }), 'rankTotals', 'Days')).toEqual(['274']);
  });
});
