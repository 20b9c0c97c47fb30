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

/**
 * Resolves to the number of committed copies. Rule 9: a refused batch is bisected, so that one
 * refused record does not block the others.
 */
async function commitAcceptedCopies(context: SyncContext, batch: RecordCopy[]): Promise<number> {
  try {
    return await commitBatch(context, batch);
  } catch (error) {
    if (!(error instanceof RequestRefusedError)) throw error;
    if (batch.length === 1) return 0;
    let committedCount = 0;
    for (const half of splitIntoBatches(batch, Math.ceil(batch.length / 2))) {
      committedCount += await commitAcceptedCopies(context, half);
    }
    return committedCount;
  }
}

function clearPendingFlag(copy: RecordCopy): RecordCopy {
  return { ...copy, record: { ...copy.record, isPending: false } };
}

/** Returns the committed copies that neither the server's copy nor an edit has replaced. */
function listUnconfirmedCopies({ committedCopies, localVault }: SyncContext) {
  return [...committedCopies].filter(localVault.isCurrentCopy);
}

export async function readBackUnconfirmedCopies(context: SyncContext) {
  const { localVault, remoteVault, signal } = context;
  const unconfirmedCopies = listUnconfirmedCopies(context);
  if (unconfirmedCopies.length === 0) return;
  const paths = unconfirmedCopies.map(({ path }) => path);
  const remoteRecords = await sendRequest(signal, () => remoteVault.getRecords(paths));
  const remoteRecordsByPath = new Map(remoteRecords.map((record) => [record.path, record]));

  await localVault.applyChanges(() => ({
    savedCopies: unconfirmedCopies.filter(localVault.isCurrentCopy).flatMap((copy) => {
      const remoteRecord = remoteRecordsByPath.get(copy.path);
      if (!remoteRecord) return [];
      return decryptServerCopy(context, remoteRecord) ?? clearPendingFlag(copy);
    }),
  }));
  const absentCopies = unconfirmedCopies.filter(({ path }) => !remoteRecordsByPath.has(path));
  await removePurgedRecords(context, absentCopies);
}

/** Resolves to the number of pending records that were refused or deferred. */
export async function pushRecords(context: SyncContext) {
  let uncommittedCount = 0;
  for (const batch of splitIntoBatches(context.localVault.listPendingCopies(), PUSH_BATCH_SIZE)) {
    const unconfirmedCount = listUnconfirmedCopies(context).length;
    if (unconfirmedCount >= MAX_UNCONFIRMED_COUNT) await readBackUnconfirmedCopies(context);
    uncommittedCount += batch.length - (await commitAcceptedCopies(context, batch));
  }
  return uncommittedCount;
}
