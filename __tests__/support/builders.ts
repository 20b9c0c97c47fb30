import { DEFAULT_PROFILE_CONTENT } from '../../src/lib/profile/profile';
import { DEFAULT_CONTENT } from '../../src/lib/records/recordTypes';

let recordCount = 0;

function buildRecordMetadata() {
  recordCount += 1;
  return {
    id: `record-${recordCount}`,
    userId: 'user-1',
    updatedAt: '2027-01-01T00:00:00.000Z',
    deleted: false,
    deviceId: 'device-1',
    editId: `edit-${recordCount}`,
    baseUpdatedAt: null,
    isPending: false,
  };
}

export function buildDocumentContent(overrides = {}) {
  return {
    ...DEFAULT_CONTENT.document,
    name: 'Medical certificate',
    category: 'medical',
    number: 'BM-25-64566',
    issuer: 'Bayview Maritime Clinic',
    issueDate: '2026-06-01',
    expiryDate: '2028-06-01',
    alertWindowDays: 90,
    ...overrides,
  };
}

export function buildVoyageContent(overrides = {}) {
  return {
    vesselName: 'Baltic Trader',
    vesselType: 'container',
    flag: 'MT',
    rank: 'thirdOfficer',
    signOn: '2025-01-01',
    signOff: '2025-06-30',
    plannedSignOff: null,
    imo: null,
    company: null,
    grossTonnage: null,
    deadweightTonnage: null,
    engineType: null,
    enginePowerKw: null,
    ...overrides,
  };
}

export function buildDocument(overrides = {}) {
  return { ...buildRecordMetadata(), ...buildDocumentContent(overrides) };
}

export function buildVoyage(overrides = {}) {
  return { ...buildRecordMetadata(), ...buildVoyageContent(overrides) };
}

export function buildProfile(overrides = {}) {
  return { ...buildRecordMetadata(), id: 'profile', ...DEFAULT_PROFILE_CONTENT, ...overrides };
}
