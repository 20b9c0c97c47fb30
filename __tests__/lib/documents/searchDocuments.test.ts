import { searchDocuments } from '../../../src/lib/documents/searchDocuments';

const DOCUMENTS = [
  { name: 'Giấy chứng nhận sức khỏe', number: 'BM-25-64566', category: 'medical' },
  { name: 'Seaman’s book (Panama)', number: null, category: 'seamansBook' },
  { name: 'Certificate of Competency', number: null, category: 'coc' },
  { name: 'Survival Craft and Rescue Boats', number: null, category: 'stcw' },
  { name: 'Advanced Fire Fighting', number: null, category: 'stcw' },
];

it.each([
  ['SUC KHOE', [0]],
  ['bm2564', [0]],
  ["panama seaman's", [1]],
  ['(', [1]],
  ['panama khoe', []],
  ['CoC', [2]],
  ['stcw', [3, 4]],
  ['PSCRB', [3]],
  ['cdc panama', [1]],
  ['  ', [0, 1, 2, 3, 4]],
])('matches the query %j to the documents at %j', (query, expectedIndexes) => {
  expect(searchDocuments(DOCUMENTS, query)).toEqual(
    expectedIndexes.map((index) => DOCUMENTS[index]),
  );
});
