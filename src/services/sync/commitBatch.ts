// Sync rules 3 and 4: one push transaction. See docs/sync.md.
import type { RecordCopy } from '../../lib/records/recordCodec';
import { getCommitLogPath } from '../../lib/records/vaultPaths';
import { decryptCommitLog, encryptCommitLog } from '../../lib/sync/commitLog';
import { planRecordPush } from '../../lib/sync/planRecordPush';
import type { RemoteRecord, RemoteWrite } from '../../lib/sync/remoteRecord';
import { assertNotAborted, sendRequest } from './sendRequest';
import type { SyncContext } from './SyncContext';

function toRemoteWrite({ path, ciphertext, record }: RecordCopy): RemoteWrite {
  return { path, ciphertext, deleted: Boolean(record.deleted) };
}

function planTransaction(context: SyncContext, batch: RecordCopy[], remoteRecords: RemoteRecord[]) {
  const { vaultSession, localVault, random } = context;
  const remoteRecordsByPath = new Map(remoteRecords.map((record) => [record.path, record]));
  const commitLogPath = getCommitLogPath(vaultSession.uid, vaultSession.deviceId);
  const commitLog = remoteRecordsByPath.get(commitLogPath);
  // A corrupt log counts as empty: a repeated write can add a conflict entry but loses no edit.
  const listedEditIds = new Set(commitLog && decryptCommitLog(commitLog, vaultSession));
  const pendingEditIds = localVault.listPendingCopies().map(({ record }) => record.editId);

  const committedEditIds = pendingEditIds.filter((editId) => listedEditIds.has(editId));
  const writes: RemoteWrite[] = [];
  const reuploadImageIds: string[] = [];
  for (const copy of batch.filter(({ record }) => !listedEditIds.has(record.editId))) {
    const plan = planRecordPush(copy, remoteRecordsByPath.get(copy.path), localVault.codec);
    if (plan.outcome === 'deferred') continue;
    committedEditIds.push(copy.record.editId);
    writes.push(...plan.writes.map(toRemoteWrite));
    if (plan.outcome !== 'written') reuploadImageIds.push(...(copy.record.imageIds ?? []));
  }
  writes.push(encryptCommitLog(committedEditIds, vaultSession, random));
  return { writes, committedEditIds, reuploadImageIds };
}

/** Resolves to the copies of `batch` that this transaction or an earlier one has committed. */
export async function commitBatch(
  context: SyncContext,
  batch: RecordCopy[],
): Promise<RecordCopy[]> {
  const { vaultSession, remoteVault, imageVault, signal } = context;
  const commitLogPath = getCommitLogPath(vaultSession.uid, vaultSession.deviceId);
  const paths = [...batch.map(({ path }) => path), commitLogPath];
  const transactionController = new AbortController();
  let committedEditIds = new Set<string>();

  async function planWrites(remoteRecords: RemoteRecord[]) {
    // A transaction continues after its timeout. It must not overwrite a later push of this device.
    assertNotAborted(transactionController.signal);
    assertNotAborted(signal);
    const plan = planTransaction(context, batch, remoteRecords);
    // Rule 8. The uploads are queued before the commit, whose acknowledgement can be lost.
    await imageVault.updateSyncStates(plan.reuploadImageIds, { isUploaded: false });
    committedEditIds = new Set(plan.committedEditIds);
    return plan.writes;
  }

  try {
    await sendRequest(signal, () => remoteVault.runTransaction(paths, planWrites));
  } finally {
    transactionController.abort();
  }
  return batch.filter(({ record }) => committedEditIds.has(record.editId));
}
