import { findDuplicate } from '../../../src/lib/documents/findDuplicate';
import { buildDocument } from '../../support/builders';

const storedDocument = buildDocument({ number: 'CoC/24-001' });

it('ignores case and separators', () => {
  expect(findDuplicate([storedDocument], 'coc 24 001', null)).toBe(storedDocument);
});

it('does not match a part of a number', () => {
  expect(findDuplicate([storedDocument], 'CoC/24', null)).toBeUndefined();
});

it('does not match a blank number', () => {
  expect(findDuplicate([buildDocument({ number: null })], ' - ', null)).toBeUndefined();
});

it('excludes the document itself and the one that it renews', () => {
  const renewal = buildDocument({ number: 'CoC/24-001', predecessorId: storedDocument.id });

  expect(findDuplicate([storedDocument, renewal], renewal.number, renewal.id)).toBeUndefined();
});
