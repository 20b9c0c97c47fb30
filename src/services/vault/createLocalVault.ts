import { createSerialQueue } from '../../lib/async/createSerialQueue';
import { mapInBatches } from '../../lib/async/mapInBatches';
import { createRecordIndex, type VaultSnapshot } from '../../lib/records/createRecordIndex';
import {
  createRecordCodec,
  type RecordCopy,
  type StoredRecord,
} from '../../lib/records/recordCodec';
import { getRecordType } from '../../lib/records/vaultPaths';
import type { VaultSession } from '../../lib/records/VaultSession';
import { parseJsonOrNull } from '../../lib/text/parseJsonOrNull';
import type { AppServices } from '../AppServices';

interface LocalChanges {
  savedCopies?: readonly RecordCopy[];
  removedCopies?: readonly RecordCopy[];
}

export type LocalVault = ReturnType<typeof createLocalVault>;

function toStorageEntry({ path, ciphertext, record }: RecordCopy): [string, string] {
  const { baseUpdatedAt, isPending } = record;
  const storedRecord: StoredRecord = { ciphertext, baseUpdatedAt, isPending };
  return [path, JSON.stringify(storedRecord)];
}

/** The encrypted records on this phone, one storage key each, and their decrypted index. */
export function createLocalVault(
  { keyValueStorage, random }: Pick<AppServices, 'keyValueStorage' | 'random'>,
  vaultSession: VaultSession,
  onChange: (snapshot: VaultSnapshot) => void,
) {
  const codec = createRecordCodec(vaultSession, random);
  const { setCopy, removeCopy, ...queries } = createRecordIndex(vaultSession.uid);
  const unreadablePaths = new Set<string>();
  const enqueueOperation = createSerialQueue();

  function decryptEntry([path, storedJson]: readonly [string, string | null]) {
    const storedRecord = parseJsonOrNull<StoredRecord>(storedJson);
    return { path, copy: storedRecord && codec.decryptStoredRecord(path, storedRecord).copy };
  }

  /** Rejects when storage cannot be read. An unreadable record stays on disk and is reported. */
  function loadRecords(): Promise<void> {
    return enqueueOperation(async () => {
      const keys = await keyValueStorage.getAllKeys();
      const paths = keys.filter((key) => getRecordType(vaultSession.uid, key) !== null);
      const entries = await mapInBatches(await keyValueStorage.multiGet(paths), decryptEntry);

      unreadablePaths.clear();
      for (const { path, copy } of entries) {
        if (copy) setCopy(copy);
        else unreadablePaths.add(path);
      }
      onChange(queries.getSnapshot());
    });
  }

  /** Writes the result of `planChanges` to disk, then to memory. No other write runs in between. */
  function applyChanges<Changes extends LocalChanges>(
    planChanges: () => Changes | Promise<Changes>,
  ): Promise<Changes> {
    return enqueueOperation(async () => {
      const changes = await planChanges();
      const { savedCopies = [], removedCopies = [] } = changes;
      if (savedCopies.length > 0) {
        await keyValueStorage.multiSet(savedCopies.map(toStorageEntry));
        savedCopies.forEach(setCopy);
        savedCopies.forEach(({ path }) => unreadablePaths.delete(path));
        onChange(queries.getSnapshot());
      }
      if (removedCopies.length > 0) {
        await keyValueStorage.multiRemove(removedCopies.map(({ path }) => path));
        removedCopies.forEach(removeCopy);
        onChange(queries.getSnapshot());
      }
      return changes;
    });
  }

  return {
    ...queries,
    codec,
    loadRecords,
    applyChanges,
    listUnreadablePaths: () => [...unreadablePaths],
  };
}
