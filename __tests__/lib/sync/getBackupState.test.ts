import { getBackupState } from '../../../src/lib/sync/getBackupState';

const SYNCED_CONDITIONS = {
  status: 'synced',
  isOnline: true,
  isSyncing: false,
  hasMediaStore: true,
  isDataSaverEnabled: false,
  pendingRecordCount: 0,
  pendingUploadCount: 0,
  pendingDownloadCount: 0,
  unreadableRecordCount: 0,
};

it.each([
  ['complete', {}],
  ['offline', { isOnline: false, status: 'failed' }],
  ['syncing', { status: 'idle' }],
  ['syncing', { pendingRecordCount: 1 }],
  ['failed', { status: 'failed', pendingRecordCount: 1 }],
  ['signInLost', { status: 'signInLost', isSyncing: true }],
  ['vaultMismatch', { status: 'vaultMismatch' }],
  ['imagesLocalOnly', { hasMediaStore: false, pendingUploadCount: 1 }],
  ['imagesPending', { pendingDownloadCount: 1 }],
  ['imagesSuspended', { pendingUploadCount: 1, isDataSaverEnabled: true }],
  ['incomplete', { unreadableRecordCount: 1 }],
])('returns %s for %j', (expectedState, overrides) => {
  expect(getBackupState({ ...SYNCED_CONDITIONS, ...overrides })).toBe(expectedState);
});
