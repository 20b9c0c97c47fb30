import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useVaultStore } from '../../hooks/useVaultStore';
import type { BackupConditions } from '../../lib/sync/getBackupState';

export function useBackupConditions(): BackupConditions {
  return {
    status: useVaultStore('sync', (state) => state.status),
    isOnline: useAppStore('environment', (state) => state.isOnline),
    isSyncing: useVaultStore('sync', (state) => state.isSyncing),
    hasMediaStore: useServices().mediaStore !== null,
    isDataSaverEnabled: useAppStore('preferences', (state) => state.preferences.isDataSaverEnabled),
    pendingRecordCount: useVaultStore('records', (state) => state.pendingRecordCount),
    pendingUploadCount: useVaultStore('images', (state) => state.pendingUploadCount),
    pendingDownloadCount: useVaultStore('images', (state) => state.pendingDownloadCount),
    unreadableRecordCount: useVaultStore('sync', (state) => state.unreadablePaths.length),
  };
}
