// Sync rules 3 and 5: what a transaction writes for one pending record. See docs/sync.md.
import type { RecordCodec, RecordCopy } from '../records/recordCodec';
import { hasEqualContent } from '../records/recordContent';
import { createConflictEntry, isLaterEdit } from './conflicts';
import type { RemoteRecord } from './remoteRecord';

interface RecordPushPlan {
  /** `deferred`: the server's copy has a newer format, so the record stays pending. */
  outcome: 'written' | 'recreated' | 'conflict' | 'deferred';
  writes: RecordCopy[];
}

function planConflictWrites(localCopy: RecordCopy, serverCopy: RecordCopy, codec: RecordCodec) {
  if (hasEqualContent(localCopy.record, serverCopy.record)) return [];

  const isLocalWinner = isLaterEdit(localCopy.record, serverCopy.record);
  const loser = isLocalWinner ? serverCopy : localCopy;
  const writes = isLocalWinner ? [localCopy] : [];
  // A losing tombstone has no content to review.
  if (loser.record.deleted) return writes;
  return [...writes, codec.encryptRecord(loser.type, createConflictEntry(loser.record))];
}

export function planRecordPush(
  localCopy: RecordCopy,
  remoteRecord: RemoteRecord | undefined,
  codec: RecordCodec,
): RecordPushPlan {
  const { baseUpdatedAt, deviceId } = localCopy.record;
  const writes = [localCopy];
  if (!remoteRecord) return { outcome: baseUpdatedAt === null ? 'written' : 'recreated', writes };
  if (remoteRecord.updatedAt === baseUpdatedAt) return { outcome: 'written', writes };

  const { copy: serverCopy, failure } = codec.decryptRemoteRecord(remoteRecord);
  if (failure === 'newerVersion') return { outcome: 'deferred', writes: [] };
  // No client can read a corrupt copy, so overwriting it loses nothing.
  if (!serverCopy || serverCopy.record.deviceId === deviceId) return { outcome: 'written', writes };
  return { outcome: 'conflict', writes: planConflictWrites(localCopy, serverCopy, codec) };
}
