import { DEFAULT_PROFILE_CONTENT, type Profile } from '../profile/profile';
import type { VaultSnapshot } from '../records/createRecordIndex';
import { pickChangedFields } from '../records/recordContent';
import type { AnyRecord, RecordOfType, RecordType } from '../records/recordTypes';
import { getVoyageKey } from '../seaService/voyageKeys';
import { toLookupKey } from '../text/lookupKey';
import { toExportedRecord, type ExportedRecord, type ExportManifest } from './exportManifest';
import {
  hasContentChanges,
  matchDuplicates,
  selectImportAction,
  type ImportItem,
} from './importActions';

export interface ImportTarget extends Pick<VaultSnapshot, 'documents' | 'voyages' | 'profile'> {
  /** Also finds tombstones. */
  findRecord: (type: RecordType, id: string) => AnyRecord | undefined;
}

interface VaultComparison {
  documents: ImportItem<'document'>[];
  voyages: ImportItem<'voyage'>[];
  profile: ImportItem<'profile'>;
}

// Several courses can share a number, and a renewal often keeps it, so the key has all three fields.
function getDocumentKey(document: ExportedRecord<'document'>): string {
  const { id, name, expiryDate } = document;
  if (name === '') return id;
  return [toLookupKey(name), toLookupKey(document.number ?? ''), expiryDate].join(' ');
}

/** The local duplicate is kept. It receives the exported scan if it has none. */
function mergeDuplicateDocument(
  { imageIds, scanMimeType }: ExportedRecord<'document'>,
  duplicate: RecordOfType<'document'>,
): ImportItem<'document'> {
  const record = toExportedRecord<'document'>(duplicate);
  if (imageIds.length === 0 || duplicate.imageIds.length > 0) return { action: 'retained', record };
  return { action: 'updated', record: { ...record, imageIds, scanMimeType } };
}

function hasSharedRecord({ documents, voyages }: ExportManifest, vault: ImportTarget): boolean {
  return (
    documents.some(({ id }) => vault.findRecord('document', id)) ||
    voyages.some(({ id }) => vault.findRecord('voyage', id))
  );
}

/** For profiles without a common history: the later one wins only the fields that it has set. */
function mergeProfiles(
  exportedProfile: ExportedRecord<'profile'>,
  localProfile: Profile,
): ImportItem<'profile'> {
  const localRecord = toExportedRecord<'profile'>(localProfile);
  const isLocalLater = Date.parse(localProfile.updatedAt) >= Date.parse(exportedProfile.updatedAt);
  const [earlierProfile, laterProfile] = isLocalLater
    ? [exportedProfile, localRecord]
    : [localRecord, exportedProfile];
  const record = {
    ...earlierProfile,
    ...pickChangedFields({ ...localProfile, ...DEFAULT_PROFILE_CONTENT }, laterProfile),
    createdAt: exportedProfile.createdAt ?? localProfile.createdAt,
    updatedAt: laterProfile.updatedAt,
  };
  return { action: hasContentChanges(localProfile, record) ? 'updated' : 'unchanged', record };
}

export function compareWithVault(manifest: ExportManifest, vault: ImportTarget): VaultComparison {
  const isSameAccount = manifest.userId === vault.profile.userId;
  const duplicateDocuments = matchDuplicates<'document'>(
    manifest.documents,
    vault.documents,
    getDocumentKey,
  );
  const duplicateVoyages = matchDuplicates<'voyage'>(manifest.voyages, vault.voyages, getVoyageKey);
  const getLocalId = (documentId: string) => duplicateDocuments.get(documentId)?.id ?? documentId;

  function compareDocument(document: ExportedRecord<'document'>): ImportItem<'document'> {
    const { id, predecessorId } = document;
    const duplicate = duplicateDocuments.get(id);
    if (duplicate) return mergeDuplicateDocument(document, duplicate);
    const record = { ...document, predecessorId: predecessorId && getLocalId(predecessorId) };
    const action = selectImportAction(record, vault.findRecord('document', id), isSameAccount);
    return { action, record };
  }

  function compareVoyage(record: ExportedRecord<'voyage'>): ImportItem<'voyage'> {
    if (duplicateVoyages.has(record.id)) return { action: 'retained', record };
    const action = selectImportAction(record, vault.findRecord('voyage', record.id), isSameAccount);
    return { action, record };
  }

  function compareProfile(profile: ExportedRecord<'profile'>): ImportItem<'profile'> {
    const links = Object.entries(profile.linkedDocumentIds).map(
      ([requirementId, documentId]) =>
        [requirementId, documentId && getLocalId(documentId)] as const,
    );
    const record = { ...profile, linkedDocumentIds: Object.fromEntries(links) };
    if (!isSameAccount && !hasSharedRecord(manifest, vault)) {
      return mergeProfiles(record, vault.profile);
    }
    return { action: selectImportAction(record, vault.profile, isSameAccount), record };
  }

  return {
    documents: manifest.documents.map(compareDocument),
    voyages: manifest.voyages.map(compareVoyage),
    profile: compareProfile(manifest.profile),
  };
}
