// Sync rule 4: idempotency. The commit log is the record `vault/{deviceId}`. See docs/sync.md.
import { DecryptionError, decryptJson, encryptJson } from '../crypto/envelope';
import type { RandomSource } from '../crypto/RandomSource';
import { getCommitLogPath } from '../records/vaultPaths';
import type { VaultSession } from '../records/VaultSession';
import type { RemoteRecord, RemoteWrite } from './remoteRecord';

interface CommitLog {
  committedEditIds: string[];
}

/** A corrupt log counts as empty: a repeated write can add a conflict entry but loses no edit. */
export function decryptCommitLog(
  remoteRecord: RemoteRecord | undefined,
  { dataKey }: VaultSession,
): Set<string> {
  if (!remoteRecord) return new Set();
  const { path, ciphertext } = remoteRecord;
  try {
    return new Set((decryptJson(ciphertext, { key: dataKey, path }) as CommitLog).committedEditIds);
  } catch (error) {
    if (error instanceof DecryptionError) return new Set();
    throw error;
  }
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
