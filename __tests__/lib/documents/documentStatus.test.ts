import { getDocumentStatus } from '../../../src/lib/documents/documentStatus';
import { buildDocument } from '../../support/builders';

it.each([
  ['expired', { expiryDate: '2026-12-31' }],
  ['expiring', { expiryDate: '2027-01-01' }],
  ['expiring', { expiryDate: '2027-01-31' }],
  ['valid', { expiryDate: '2027-02-01' }],
  ['noExpiry', { expiryDate: null, noExpiry: true }],
  ['pendingExtraction', { expiryDate: null }],
])('returns %s for %j on 2027-01-01 with a 30-day window', (expectedStatus, overrides) => {
  const document = buildDocument({ ...overrides, alertWindowDays: 30 });

  expect(getDocumentStatus(document, '2027-01-01')).toBe(expectedStatus);
});
