import { createUuid } from '../../lib/crypto/createUuid';
import type { IsoInstant } from '../../lib/dates/isoDate';
import type { DocumentContent, VaultDocument } from '../../lib/documents/vaultDocument';
import type { ProfileContent } from '../../lib/profile/profile';
import { getContent } from '../../lib/records/recordContent';
import type {
  AnyRecord,
  ContentByType,
  ListRecordType,
  RecordOfType,
  RecordType,
} from '../../lib/records/recordTypes';
import { PROFILE_ID } from '../../lib/records/vaultPaths';
import type { VaultSession } from '../../lib/records/VaultSession';
import type { VoyageContent } from '../../lib/seaService/voyage';
import type { Conflict } from '../../lib/sync/conflicts';
import { planCreation, planDeletion, planReplacement, planUpdate } from '../../lib/sync/edits';
import type { AppServices } from '../AppServices';
import { createEditWriter } from './createEditWriter';
import type { LocalVault } from './createLocalVault';

/** An imported record keeps `updatedAt` as its edit time. */
interface ImportMetadata {
  id: string;
  updatedAt?: IsoInstant;
}

export interface RecordEditor {
  /** Saves all of `contents` in one storage write. Rejects with `UserFacingError` past the limit. */
  createRecords: <Type extends ListRecordType>(
    type: Type,
    contents: readonly ContentByType[Type][],
  ) => Promise<RecordOfType<Type>[]>;
  createRecord: <Type extends ListRecordType>(
    type: Type,
    content: ContentByType[Type],
  ) => Promise<RecordOfType<Type>>;
  /**
   * Saves the fields of `changes` that differ from `openedRecord`, the copy that the user opened.
   * Rejects with `UserFacingError` if this device has deleted the record since.
   */
  updateRecord: <Type extends RecordType>(
    type: Type,
    openedRecord: RecordOfType<Type>,
    changes: Partial<ContentByType[Type]>,
  ) => Promise<RecordOfType<Type>>;
  /** Updates the current copy atomically. Saves nothing if it is deleted or the changes are `null`. */
  updateCurrentDocument: (
    documentId: string,
    getChanges: (document: VaultDocument) => Partial<DocumentContent> | null,
  ) => Promise<void>;
  deleteRecord: (type: ListRecordType, openedRecord: RecordOfType<ListRecordType>) => Promise<void>;
  /** Applies `changes` to the current profile. */
  updateProfile: (changes: Partial<ProfileContent>) => Promise<void>;
  /** Saves records under the given ids in one storage write, for the import of an export. */
  importRecords: (records: {
    documents: readonly (DocumentContent & ImportMetadata)[];
    voyages: readonly (VoyageContent & ImportMetadata)[];
    profile: (ProfileContent & Omit<ImportMetadata, 'id'>) | null;
  }) => Promise<void>;
  resolveConflict: (conflict: Conflict, keptCopy: 'current' | 'losing') => Promise<void>;
}

export function createRecordEditor(
  services: Pick<AppServices, 'clock' | 'random'>,
  vaultSession: VaultSession,
  localVault: LocalVault,
  onEdit: () => void,
): RecordEditor {
  const { deviceId } = vaultSession;
  const saveEdits = createEditWriter(services, vaultSession, localVault, onEdit);

  function getTarget(type: RecordType, openedRecord: AnyRecord) {
    const currentRecord = localVault.findRecord(type, openedRecord.id);
    return { type, openedRecord, currentRecord, deviceId };
  }

  function planImport(type: RecordType, { id, updatedAt, ...content }: ImportMetadata) {
    const record = localVault.findRecord(type, id);
    const edits = record
      ? planReplacement(getTarget(type, record), { ...getContent(record), ...content })
      : [planCreation(type, id, content)];
    return edits.map((edit) => ({ ...edit, updatedAt }));
  }

  function planLosingCopyRestore({ type, recordId, currentRecord, losingRecord }: Conflict) {
    return currentRecord
      ? planReplacement(getTarget(type, currentRecord), getContent(losingRecord))
      : [planCreation(type, recordId, getContent(losingRecord))];
  }

  const createRecords: RecordEditor['createRecords'] = async (type, contents) => {
    const records = await saveEdits(() =>
      contents.map((content) => planCreation(type, createUuid(services.random), content)),
    );
    return records as RecordOfType<typeof type>[];
  };

  return {
    createRecords,

    createRecord: async (type, content) => {
      const [record] = await createRecords(type, [content]);
      return record as RecordOfType<typeof type>;
    },

    updateRecord: async (type, openedRecord, changes) => {
      const [record] = await saveEdits(() => planUpdate(getTarget(type, openedRecord), changes));
      return record as RecordOfType<typeof type>;
    },

    updateCurrentDocument: async (documentId, getChanges) => {
      await saveEdits(() => {
        const record = localVault.findRecord('document', documentId);
        if (!record || record.deleted) return [];
        const changes = getChanges(record as VaultDocument);
        return changes ? planUpdate(getTarget('document', record), changes) : [];
      });
    },

    deleteRecord: async (type, openedRecord) => {
      await saveEdits(() => planDeletion(getTarget(type, openedRecord)));
    },

    updateProfile: async (changes) => {
      await saveEdits(() =>
        planUpdate(getTarget('profile', localVault.getSnapshot().profile), changes),
      );
    },

    importRecords: async ({ documents, voyages, profile }) => {
      await saveEdits(() => [
        ...documents.flatMap((document) => planImport('document', document)),
        ...voyages.flatMap((voyage) => planImport('voyage', voyage)),
        ...(profile ? planImport('profile', { ...profile, id: PROFILE_ID }) : []),
      ]);
    },

    resolveConflict: async (conflict, keptCopy) => {
      await saveEdits(() => [
        ...(keptCopy === 'losing' ? planLosingCopyRestore(conflict) : []),
        ...conflict.entries.flatMap((entry) => planDeletion(getTarget(conflict.type, entry))),
      ]);
    },
  };
}
