// Sync rule 3: push. See docs/sync.md.
import { splitIntoBatches } from '../../lib/collections/splitIntoBatches';
import type { RecordCopy } from '../../lib/records/recordCodec';
import { RequestRefusedError } from '../interfaces/RemoteVault';
import { commitBatch } from './commitBatch';
import { decryptServerCopy } from './decryptServerCopy';
import { removePurgedRecords } from './removePurgedRecords';
import { sendRequest } from './sendRequest';
import type { SyncContext } from './SyncContext';

const PUSH_BATCH_SIZE = 25;
// Limits the size of the commit log, and the transactions that an interrupted sync repeats.
const MAX_UNCONFIRMED_COUNT = 100;

/** Rule 9: a refused batch is bisected, so that one refused record does not block the others. */
async function commitAcceptedCopies(
  context: SyncContext,
  batch: RecordCopy[],
): Promise<RecordCopy[]> {
  try {
    return await commitBatch(context, batch);
  } catch (error) {
    if (!(error instanceof RequestRefusedError)) throw error;
    if (batch.length === 1) return [];
    const committedCopies: RecordCopy[] = [];
    for (const half of splitIntoBatches(batch, Math.ceil(batch.length / 2))) {
      committedCopies.push(...(await commitAcceptedCopies(context, half)));
    }
    return committedCopies;
  }
}

function clearPendingFlag(copy: RecordCopy): RecordCopy {
  return { ...copy, record: { ...copy.record, isPending: false } };
}

/** Reads back each committed copy that neither a pull nor an edit has replaced. */
export async function confirmCommittedCopies(context: SyncContext) {
  const { localVault, remoteVault, signal } = context;
  const committedCopies = [...context.committedCopies].filter(localVault.isCurrentCopy);
  context.committedCopies.clear();
  if (committedCopies.length === 0) return;
  const paths = committedCopies.map(({ path }) => path);
  const remoteRecords = await sendRequest(signal, () => remoteVault.getRecords(paths));
  const remoteRecordsByPath = new Map(remoteRecords.map((record) => [record.path, record]));

  await localVault.applyChanges(() => ({
    savedCopies: committedCopies.filter(localVault.isCurrentCopy).flatMap((copy) => {
      const remoteRecord = remoteRecordsByPath.get(copy.path);
      if (!remoteRecord) return [];
      return decryptServerCopy(context, remoteRecord) ?? clearPendingFlag(copy);
    }),
  }));
  const absentCopies = committedCopies.filter(({ path }) => !remoteRecordsByPath.has(path));
  await removePurgedRecords(context, absentCopies);
}

/** Resolves to the number of `pendingCopies` that were refused or deferred. */
export async function pushRecords(context: SyncContext, pendingCopies: RecordCopy[]) {
  let uncommittedCount = 0;
  for (const batch of splitIntoBatches(pendingCopies, PUSH_BATCH_SIZE)) {
    if (context.committedCopies.size >= MAX_UNCONFIRMED_COUNT)
      await confirmCommittedCopies(context);
    const committedCopies = await commitAcceptedCopies(context, batch);
    for (const copy of committedCopies) context.committedCopies.add(copy);
    uncommittedCount += batch.length - committedCopies.length;
  }
  return uncommittedCount;
}
