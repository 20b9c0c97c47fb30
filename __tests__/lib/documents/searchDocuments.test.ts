import { searchDocuments } from '../../../src/lib/documents/searchDocuments';

const DOCUMENTS = [
  { name: 'Giấy chứng nhận sức khỏe', number: 'BM-25-64566' },
  { name: 'Seaman’s book (Panama)', number: null },
];

it.each([
  ['SUC KHOE', [0]],
  ['bm2564', [0]],
  ["panama seaman's", [1]],
  ['(', [1]],
  ['panama khoe', []],
  ['  ', [0, 1]],
])('matches the query %j to the documents at %j', (query, expectedIndexes) => {
  expect(searchDocuments(DOCUMENTS, query)).toEqual(
    expectedIndexes.map((index) => DOCUMENTS[index]),
  );
});
