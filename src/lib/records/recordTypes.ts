import { DEFAULT_ALERT_WINDOW_DAYS } from '../documents/documentFields';
import type { DocumentContent } from '../documents/vaultDocument';
import { DEFAULT_PROFILE_CONTENT, type ProfileContent } from '../profile/profile';
import type { VoyageContent } from '../seaService/voyage';
import type { VaultRecord } from './vaultRecord';

export interface ContentByType {
  document: DocumentContent;
  voyage: VoyageContent;
  profile: ProfileContent;
}

export type RecordType = keyof ContentByType;

/** The types of which a vault holds many records. */
export type ListRecordType = Exclude<RecordType, 'profile'>;

export type RecordOfType<Type extends RecordType> = VaultRecord<ContentByType[Type]>;

/** A record of any type. It may be a tombstone or a conflict entry. */
export type AnyRecord = VaultRecord<{ imageIds?: string[] }>;

export const RECORD_TYPES: readonly RecordType[] = ['document', 'voyage', 'profile'];

/** The values of the fields that a stored record omits. A voyage's `signOn` has no default. */
export const DEFAULT_CONTENT = {
  document: {
    name: '',
    category: 'other',
    number: null,
    issuer: null,
    issueDate: null,
    expiryDate: null,
    noExpiry: false,
    alertWindowDays: DEFAULT_ALERT_WINDOW_DAYS.other,
    imageIds: [],
    scanMimeType: 'image/jpeg',
    extractionState: 'none',
    extractionResult: null,
    extractionFailure: null,
    extractionConfidence: null,
    archivedAt: null,
    predecessorId: null,
  } satisfies DocumentContent,
  voyage: {
    vesselName: '',
    vesselType: 'other',
    flag: null,
    rank: '',
    signOff: null,
    plannedSignOff: null,
    imo: null,
    company: null,
    grossTonnage: null,
    deadweightTonnage: null,
    engineType: null,
    enginePowerKw: null,
  } satisfies Omit<VoyageContent, 'signOn'>,
  profile: DEFAULT_PROFILE_CONTENT,
};
