import { checkReadiness } from '../../src/lib/readiness/checkReadiness';
import { buildDocument } from './builders';

export const CONTRACT = {
  signOn: '2027-07-01',
  signOff: '2028-01-01',
  rank: null,
  vesselType: null,
  flag: null,
};

/** The fields of the documents that every seafarer needs, valid long after `CONTRACT`. */
export const BASIC_DOCUMENT_FIELDS = [
  { name: 'Passport', category: 'passport' },
  { name: 'CDC', category: 'seamansBook' },
  { name: 'ENG1', category: 'medical' },
  { name: 'Basic Training', category: 'stcw' },
  { name: 'Security Awareness', category: 'stcw' },
].map((fields) => ({ ...fields, expiryDate: '2099-01-01' }));

export function buildValidDocument(name, category, overrides = {}) {
  return buildDocument({ name, category, issuer: null, expiryDate: '2099-01-01', ...overrides });
}

export function buildBasicDocuments() {
  return BASIC_DOCUMENT_FIELDS.map(({ name, category }) => buildValidDocument(name, category));
}

/** Checks `documents` against `CONTRACT` with `contractChanges`, and returns one requirement. */
export function checkRequirement(requirementId, documents, contractChanges = {}, overrides = {}) {
  const { items } = checkReadiness(documents, { ...CONTRACT, ...contractChanges }, overrides);
  return items.find((item) => item.requirementId === requirementId);
}
