// Sync rules 3 and 6: the server's copies replace the local ones. See docs/sync.md.
import { isCommitLog } from '../../lib/sync/commitLog';
import type { RemoteRecord } from '../../lib/sync/remoteRecord';
import { decryptServerCopy } from './decryptServerCopy';
import type { SyncContext } from './SyncContext';

/** Saves each of `remoteRecords` unless its local copy has an edit that is not committed. */
export async function saveServerRecords(context: SyncContext, remoteRecords: RemoteRecord[]) {
  const { vaultSession, localVault } = context;

  function isChangedRecord({ path, ciphertext, updatedAt }: RemoteRecord) {
    const localCopy = localVault.getCopy(path);
    return localCopy?.record.baseUpdatedAt !== updatedAt || localCopy.ciphertext !== ciphertext;
  }

  function hasUncommittedEdit(path: string) {
    const localCopy = localVault.getCopy(path);
    return localCopy?.record.isPending && !context.committedCopies.has(localCopy);
  }

  const serverCopies = remoteRecords
    .filter((record) => isChangedRecord(record) && !isCommitLog(record, vaultSession))
    .flatMap((record) => decryptServerCopy(context, record) ?? []);
  await localVault.applyChanges(() => ({
    savedCopies: serverCopies.filter(({ path }) => !hasUncommittedEdit(path)),
  }));
}
