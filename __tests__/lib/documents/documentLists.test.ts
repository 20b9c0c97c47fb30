import {
  expiresBeforeSignOff,
  groupDocumentsByCategory,
  groupDocumentsByFilter,
  partitionByExpiry,
} from '../../../src/lib/documents/documentLists';
import { buildDocument } from '../../support/builders';

const archivedDocument = buildDocument({
  expiryDate: '2020-01-01',
  archivedAt: '2020-02-01T00:00:00.000Z',
});
const undatedDocument = buildDocument({ expiryDate: null, noExpiry: true });

it('groups an archived document only under the archived filter', () => {
  const groups = groupDocumentsByFilter([archivedDocument], '2027-01-08');

  expect(groups).toMatchObject({ all: [], expired: [], archived: [archivedDocument] });
});

it('sorts the section of unnamed scans first', () => {
  const sections = groupDocumentsByCategory([
    buildDocument(),
    buildDocument({ name: '', category: 'other' }),
  ]);

  expect(sections.map(({ key }) => key)).toEqual(['newScans', 'medical']);
});

it('orders a section by expiry date, with undated documents last', () => {
  const earlier = buildDocument({ expiryDate: '2028-01-01' });
  const later = buildDocument({ expiryDate: '2029-01-01' });

  const [section] = groupDocumentsByCategory([undatedDocument, later, earlier]);

  expect(section.data).toEqual([earlier, later, undatedDocument]);
});

it('partitions the current documents that have an expiry date, earliest first', () => {
  const documents = [2026, 2027, 2028].map((year) =>
    buildDocument({ expiryDate: `${year}-01-01` }),
  );

  const partition = partitionByExpiry(
    [...documents, archivedDocument, undatedDocument].reverse(),
    '2027-01-01',
  );

  expect(partition).toEqual({
    expiredDocuments: documents.slice(0, 1),
    unexpiredDocuments: documents.slice(1),
  });
});

it.each([
  ['2027-01-07', '2027-04-18', false],
  ['2027-01-08', '2027-04-18', true],
  ['2027-04-17', '2027-04-18', true],
  ['2027-04-18', '2027-04-18', false],
  ['2027-02-01', null, false],
])(
  'expiresBeforeSignOff(%j, %j) is %j on 2027-01-08',
  (expiryDate, plannedSignOff, expectedResult) => {
    expect(expiresBeforeSignOff(expiryDate, plannedSignOff, '2027-01-08')).toBe(expectedResult);
  },
);
