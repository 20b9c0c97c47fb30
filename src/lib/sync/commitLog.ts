// Sync rule 4: idempotency. The commit log is the record `vault/{deviceId}`. See docs/sync.md.
import { DecryptionError, decryptJson, encryptJson } from '../crypto/envelope';
import type { RandomSource } from '../crypto/RandomSource';
import { getCommitLogPath, getRecordType } from '../records/vaultPaths';
import type { VaultSession } from '../records/VaultSession';
import type { RemoteRecord, RemoteWrite } from './remoteRecord';

interface CommitLog {
  committedEditIds: string[];
}

/** Returns the listed edit ids, or `null` when `remoteRecord` is unreadable or is no commit log. */
export function decryptCommitLog(
  { path, ciphertext }: RemoteRecord,
  { dataKey }: VaultSession,
): string[] | null {
  try {
    const payload = decryptJson(ciphertext, { key: dataKey, path }) as Partial<CommitLog> | null;
    return payload?.committedEditIds ?? null;
  } catch (error) {
    if (error instanceof DecryptionError) return null;
    throw error;
  }
}

/** Commit logs share a collection with the profile's conflict entries, and both have UUIDs as ids. */
export function isCommitLog(remoteRecord: RemoteRecord, vaultSession: VaultSession): boolean {
  const type = getRecordType(vaultSession.uid, remoteRecord.path);
  return type === 'profile' && decryptCommitLog(remoteRecord, vaultSession) !== null;
}

export function encryptCommitLog(
  committedEditIds: string[],
  { uid, deviceId, dataKey }: VaultSession,
  random: RandomSource,
): RemoteWrite {
  const path = getCommitLogPath(uid, deviceId);
  const commitLog: CommitLog = { committedEditIds };
  return {
    path,
    ciphertext: encryptJson(commitLog, { key: dataKey, path }, random),
    deleted: false,
  };
}
