import { listScanFiles } from '../../../src/lib/sharing/listScanFiles';
import { buildDocument } from '../../support/builders';

function listFileNames(...documentOverrides) {
  const documents = documentOverrides.map((overrides) =>
    buildDocument({ imageIds: ['a'], ...overrides }),
  );
  return listScanFiles(documents).map(({ fileName }) => fileName);
}

it('numbers the pages of a document that has several', () => {
  expect(listFileNames({ name: 'Visa', imageIds: ['a', 'b'] })).toEqual([
    'Visa - 1.jpg',
    'Visa - 2.jpg',
  ]);
});

it('takes the extension from scanMimeType', () => {
  expect(listFileNames({ name: 'Visa', scanMimeType: 'application/pdf' })).toEqual(['Visa.pdf']);
});

it('distinguishes names that differ only in case', () => {
  expect(listFileNames({ name: 'Visa' }, { name: 'VISA' })).toEqual(['Visa.jpg', 'VISA (2).jpg']);
});

it('skips a sequence number that another document has in its name', () => {
  expect(listFileNames({ name: 'Visa (2)' }, { name: 'Visa' }, { name: 'Visa' })).toEqual([
    'Visa (2).jpg',
    'Visa.jpg',
    'Visa (3).jpg',
  ]);
});

it('uses a fallback for an empty name', () => {
  expect(listFileNames({ name: '' })).toEqual(['Scan.jpg']);
});
