// Sync rule 6: the commits that a pull does not download. See docs/sync.md.
import { getCommitLogPath } from '../records/vaultPaths';
import type { VaultSession } from '../records/VaultSession';
import { isCommitLog } from './commitLog';
import type { RemoteRecord, ServerVersion } from './remoteRecord';

// The limit of Firestore's not-in filter.
const MAX_EXCLUDED_VERSION_COUNT = 10;

/**
 * Returns the latest of `confirmedVersions` that no other device has also written. Two commits in
 * one millisecond share a version. The other device's commit log in `vaultRecords` then has that
 * version or a later one.
 */
export function selectExcludedVersions(
  confirmedVersions: readonly ServerVersion[],
  vaultRecords: readonly RemoteRecord[],
  vaultSession: VaultSession,
): ServerVersion[] {
  const ownCommitLogPath = getCommitLogPath(vaultSession.uid, vaultSession.deviceId);
  const otherCommitLogs = vaultRecords.filter(
    (record) => record.path !== ownCommitLogPath && isCommitLog(record, vaultSession),
  );
  return confirmedVersions
    .filter((version) => otherCommitLogs.every(({ updatedAt }) => updatedAt < version))
    .slice(-MAX_EXCLUDED_VERSION_COUNT);
}
