import type { DocumentContent, VaultDocument } from '../lib/documents/vaultDocument';
import type { Profile, ProfileContent } from '../lib/profile/profile';
import type { VaultRecord } from '../lib/records/vaultRecord';
import type { Voyage, VoyageContent } from '../lib/seaService/voyage';

interface ContentByType {
  document: DocumentContent;
  voyage: VoyageContent;
  profile: ProfileContent;
}

/** A record reaches disk before memory, and an unchanged record or list keeps its identity. */
export interface RecordState {
  /** Includes archived documents. Excludes tombstones and conflict entries, as `voyages` does. */
  documents: readonly VaultDocument[];
  voyages: readonly Voyage[];
  /** Has the default content until the user first saves it. */
  profile: Profile;
  loadRecords: () => Promise<void>;
  /** Saves all of `contents` in one storage write. Rejects with `UserFacingError` past the limit. */
  createRecords: <Type extends 'document' | 'voyage'>(
    type: Type,
    contents: readonly ContentByType[Type][],
  ) => Promise<VaultRecord<ContentByType[Type]>[]>;
  createRecord: <Type extends 'document' | 'voyage'>(
    type: Type,
    content: ContentByType[Type],
  ) => Promise<VaultRecord<ContentByType[Type]>>;
  /** `openedRecord` is the copy that the user opened; the edit keeps its `baseUpdatedAt`. */
  updateRecord: <Type extends keyof ContentByType>(
    type: Type,
    openedRecord: VaultRecord<ContentByType[Type]>,
    changes: Partial<ContentByType[Type]>,
  ) => Promise<VaultRecord<ContentByType[Type]>>;
  deleteRecord: (
    type: 'document' | 'voyage',
    openedRecord: VaultDocument | Voyage,
  ) => Promise<void>;
  /** Applies `changes` to the current profile. */
  updateProfile: (changes: Partial<ProfileContent>) => Promise<void>;
  /** Saves records under the given ids in one storage write, for the import of an export. */
  importRecords: (records: {
    documents: readonly (DocumentContent & { id: string })[];
    voyages: readonly (VoyageContent & { id: string })[];
    profile: ProfileContent | null;
  }) => Promise<void>;
}
