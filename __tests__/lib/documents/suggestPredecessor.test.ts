import { suggestPredecessor } from '../../../src/lib/documents/suggestPredecessor';
import { buildDocument } from '../../support/builders';

const OLD_VISA = { name: 'US C1/D Visa', expiryDate: '2027-02-01' };

function suggestVisaPredecessor(...documents) {
  return suggestPredecessor(documents, { name: 'us c1d visa', expiryDate: '2032-02-01' });
}

it('returns the document of the same name that expires last', () => {
  const oldVisa = buildDocument(OLD_VISA);
  const olderVisa = buildDocument({ ...OLD_VISA, expiryDate: '2022-02-01' });

  expect(suggestVisaPredecessor(oldVisa, olderVisa)).toBe(oldVisa);
});

it.each([
  { name: 'China Entry Visa' },
  { expiryDate: '2032-02-01' },
  { expiryDate: null, noExpiry: true },
  { archivedAt: '2027-01-01T00:00:00.000Z' },
])('ignores a document with %j', (overrides) => {
  expect(suggestVisaPredecessor(buildDocument({ ...OLD_VISA, ...overrides }))).toBeUndefined();
});
