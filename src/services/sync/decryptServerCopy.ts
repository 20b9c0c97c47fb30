import type { RecordCopy } from '../../lib/records/recordCodec';
import type { RemoteRecord } from '../../lib/sync/remoteRecord';
import type { SyncContext } from './SyncContext';

/** Returns `null` for an unreadable `remoteRecord`, and adds it to `unreadableRemotePaths`. */
export function decryptServerCopy(
  { localVault, unreadableRemotePaths }: SyncContext,
  remoteRecord: RemoteRecord,
): RecordCopy | null {
  const { copy } = localVault.codec.decryptRemoteRecord(remoteRecord);
  if (!copy) unreadableRemotePaths.add(remoteRecord.path);
  return copy;
}
