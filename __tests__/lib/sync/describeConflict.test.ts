import { createTranslator } from '../../../src/lib/localization/createTranslator';
import { compareRecordFields } from '../../../src/lib/sync/describeConflict';
import { buildDocument, buildProfile, buildVoyage } from '../../support/builders';

function listDifferences(type, record, otherRecord) {
  return compareRecordFields(type, record, otherRecord, createTranslator('en'))
    .filter(({ isDifferent }) => isDifferent)
    .map(({ label, value }) => `${label}: ${value}`);
}

it.each([
  ['document', buildDocument, { expiryDate: '2029-01-31' }, 'Expiry date: 31 Jan 2029'],
  ['voyage', buildVoyage, { flag: 'PA' }, 'Flag: Panama'],
  ['profile', buildProfile, { currentRank: 'master' }, 'Current rank: Master'],
])('marks only the differing field of a %s', (type, buildRecord, overrides, expectedText) => {
  expect(listDifferences(type, buildRecord(overrides), buildRecord())).toEqual([expectedText]);
});

it('shows an empty field that the other copy fills', () => {
  expect(listDifferences('document', buildDocument({ number: null }), buildDocument())).toEqual([
    'Number: Not set',
  ]);
});

it('marks different scans that have the same file count', () => {
  const [record, otherRecord] = ['a', 'b'].map((id) => buildDocument({ imageIds: [id] }));

  expect(listDifferences('document', record, otherRecord)).toEqual(['Scan: 1 file']);
});

it('reports a difference in a field that has no label', () => {
  const record = buildProfile({ isCvInInterfaceLanguage: true });

  expect(listDifferences('profile', record, buildProfile())).toEqual([
    'Other settings: Not shown here',
  ]);
});
