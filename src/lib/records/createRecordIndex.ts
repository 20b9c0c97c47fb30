import type { VaultDocument } from '../documents/vaultDocument';
import { DEFAULT_PROFILE_CONTENT, type Profile } from '../profile/profile';
import type { Voyage } from '../seaService/voyage';
import { listConflicts, type Conflict } from '../sync/conflicts';
import type { RecordCopy } from './recordCodec';
import type { AnyRecord, RecordType } from './recordTypes';
import { getRecordPath, PROFILE_ID } from './vaultPaths';

export interface VaultSnapshot {
  /** Includes archived documents. Excludes tombstones and conflict entries, as `voyages` does. */
  documents: readonly VaultDocument[];
  voyages: readonly Voyage[];
  /** Has the default content until the user first saves it. */
  profile: Profile;
  conflicts: readonly Conflict[];
  /** The number of saves and deletes that the server has not confirmed. */
  pendingRecordCount: number;
}

const NO_CONFLICTS: readonly Conflict[] = [];

function createDefaultProfile(uid: string): Profile {
  return {
    ...DEFAULT_PROFILE_CONTENT,
    id: PROFILE_ID,
    userId: uid,
    updatedAt: new Date(0).toISOString(),
    deleted: false,
    deviceId: '',
    editId: '',
    baseUpdatedAt: null,
    isPending: false,
  };
}

/** Holds the decrypted records in maps keyed by path, so that a change visits no other record. */
export function createRecordIndex(uid: string) {
  const copies = new Map<string, RecordCopy>();
  const pendingCopies = new Map<string, RecordCopy>();
  const conflictEntries = new Map<string, RecordCopy>();
  const liveRecords: Record<RecordType, Map<string, AnyRecord>> = {
    document: new Map(),
    voyage: new Map(),
    profile: new Map(),
  };
  const cachedLists = new Map<RecordType, AnyRecord[]>();
  const defaultProfile = createDefaultProfile(uid);

  function removeLiveRecord({ path, type }: RecordCopy) {
    conflictEntries.delete(path);
    if (liveRecords[type].delete(path)) cachedLists.delete(type);
  }

  function setCopy(copy: RecordCopy) {
    const { path, type, record } = copy;
    copies.set(path, copy);
    if (record.isPending) pendingCopies.set(path, copy);
    else pendingCopies.delete(path);

    if (record.deleted) {
      removeLiveRecord(copy);
    } else if (record.originalRecordId) {
      conflictEntries.set(path, copy);
    } else {
      liveRecords[type].set(path, record);
      cachedLists.delete(type);
    }
  }

  function removeCopy(copy: RecordCopy) {
    copies.delete(copy.path);
    pendingCopies.delete(copy.path);
    removeLiveRecord(copy);
  }

  function findRecord(type: RecordType, id: string) {
    return copies.get(getRecordPath(uid, type, id))?.record;
  }

  function listLiveRecords(type: RecordType) {
    const records = cachedLists.get(type) ?? Array.from(liveRecords[type].values());
    cachedLists.set(type, records);
    return records;
  }

  function getSnapshot(): VaultSnapshot {
    const conflicts = listConflicts(conflictEntries.values(), findRecord);
    return {
      documents: listLiveRecords('document') as VaultDocument[],
      voyages: listLiveRecords('voyage') as Voyage[],
      profile: (listLiveRecords('profile') as Profile[])[0] ?? defaultProfile,
      conflicts: conflicts.length > 0 ? conflicts : NO_CONFLICTS,
      pendingRecordCount: pendingCopies.size,
    };
  }

  return {
    setCopy,
    removeCopy,
    findRecord,
    getSnapshot,
    getCopy: (path: string) => copies.get(path),
    isCurrentCopy: (copy: RecordCopy) => copies.get(copy.path) === copy,
    listCopies: () => Array.from(copies.values()),
    listPendingCopies: () => Array.from(pendingCopies.values()),
    countLiveRecords: (type: RecordType) => liveRecords[type].size,
  };
}
