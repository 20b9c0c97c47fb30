// Sync rules 3 and 7: removal of the records that the server lacks. See docs/sync.md.
import type { RecordCopy } from '../../lib/records/recordCodec';
import { assertSameVault } from './assertSameVault';
import type { SyncContext } from './SyncContext';

/** Removes each of `copies` from the local vault unless it has been edited meanwhile. */
export async function removeUneditedCopies({ localVault }: SyncContext, copies: RecordCopy[]) {
  await localVault.applyChanges(() => ({ removedCopies: copies.filter(localVault.isCurrentCopy) }));
}

export async function removePurgedRecords(context: SyncContext, absentCopies: RecordCopy[]) {
  if (absentCopies.length === 0) return;
  // The server may have been emptied since the check at the start of this sync.
  await assertSameVault(context);
  await removeUneditedCopies(context, absentCopies);
}
