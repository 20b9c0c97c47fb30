// Sync rules 3 and 4: one push transaction. See docs/sync.md.
import { waitForAll } from '../../lib/async/waitForAll';
import type { RecordCopy } from '../../lib/records/recordCodec';
import { getCommitLogPath } from '../../lib/records/vaultPaths';
import { decryptCommitLog, encryptCommitLog } from '../../lib/sync/commitLog';
import { planRecordPush } from '../../lib/sync/planRecordPush';
import type { RemoteRecord, RemoteWrite } from '../../lib/sync/remoteRecord';
import { assertSameVault } from './assertSameVault';
import { confirmLastCommit } from './confirmLastCommit';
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
  const recordWrites: RemoteWrite[] = [];
  const reuploadImageIds: string[] = [];
  for (const copy of batch.filter(({ record }) => !listedEditIds.has(record.editId))) {
    const plan = planRecordPush(copy, remoteRecordsByPath.get(copy.path), localVault.codec);
    if (plan.outcome === 'deferred') continue;
    committedEditIds.push(copy.record.editId);
    recordWrites.push(...plan.writes.map(toRemoteWrite));
    if (plan.outcome !== 'written') reuploadImageIds.push(...(copy.record.imageIds ?? []));
  }
  const commitLogWrite = encryptCommitLog(committedEditIds, vaultSession, random);
  const committedCopies = batch.filter(({ record }) => committedEditIds.includes(record.editId));
  return { commit: { recordWrites, commitLogWrite }, committedCopies, reuploadImageIds };
}

/** Resolves to the number of copies of `batch` that this transaction or an earlier one committed. */
export async function commitBatch(context: SyncContext, batch: RecordCopy[]): Promise<number> {
  const { vaultSession, remoteVault, imageVault, signal } = context;
  const commitLogPath = getCommitLogPath(vaultSession.uid, vaultSession.deviceId);
  const paths = [...batch.map(({ path }) => path), commitLogPath];
  const transactionController = new AbortController();
  // Rule 7. The check shares a round trip with the transaction's reads.
  const vaultCheck = assertSameVault(context);
  let commit: SyncContext['lastCommit'] = null;
  let committedCopies: RecordCopy[] = [];

  async function planWrites(remoteRecords: RemoteRecord[]) {
    await vaultCheck;
    // A transaction continues after its timeout. It must not overwrite a later push of this device.
    assertNotAborted(transactionController.signal);
    assertNotAborted(signal);
    await confirmLastCommit(context, remoteRecords);
    const plan = planTransaction(context, batch, remoteRecords);
    // Rule 8. The uploads are queued before the commit, whose acknowledgement can be lost.
    await imageVault.updateSyncStates(plan.reuploadImageIds, { isUploaded: false });
    ({ commit, committedCopies } = plan);
    return [...commit.recordWrites, commit.commitLogWrite];
  }

  try {
    const transaction = sendRequest(signal, () => remoteVault.runTransaction(paths, planWrites));
    await waitForAll([vaultCheck, transaction]);
  } finally {
    transactionController.abort();
  }
  context.lastCommit = commit;
  for (const copy of committedCopies) context.committedCopies.add(copy);
  return committedCopies.length;
}
