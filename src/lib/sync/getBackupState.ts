import type { SyncStatus } from './SyncStatus';

/** `complete` only when the server has every record and image of this phone, and the reverse. */
export type BackupState =
  | Exclude<SyncStatus, 'idle' | 'synced'>
  | 'syncing'
  | 'imagesLocalOnly'
  | 'imagesSuspended'
  | 'imagesPending'
  | 'incomplete'
  | 'complete';

export interface BackupConditions {
  status: SyncStatus;
  isOnline: boolean;
  isSyncing: boolean;
  hasMediaStore: boolean;
  isDataSaverEnabled: boolean;
  pendingRecordCount: number;
  pendingUploadCount: number;
  pendingDownloadCount: number;
  unreadableRecordCount: number;
}

export function getBackupState(conditions: BackupConditions): BackupState {
  const { status, hasMediaStore, pendingUploadCount, pendingDownloadCount } = conditions;
  if (!conditions.isOnline) return 'offline';
  // These two need the user's attention, so a retry in progress does not hide them.
  if (status === 'signInLost' || status === 'vaultMismatch') return status;
  if (conditions.isSyncing) return 'syncing';
  if (status === 'failed') return status;
  if (status !== 'synced' || conditions.pendingRecordCount > 0) return 'syncing';
  if (!hasMediaStore && pendingUploadCount > 0) return 'imagesLocalOnly';
  if (hasMediaStore && pendingUploadCount + pendingDownloadCount > 0) {
    return conditions.isDataSaverEnabled ? 'imagesSuspended' : 'imagesPending';
  }
  return conditions.unreadableRecordCount > 0 ? 'incomplete' : 'complete';
}
