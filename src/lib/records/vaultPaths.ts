import { RECORD_TYPES, type RecordType } from './recordTypes';

// A record's path is its Firestore path, its AsyncStorage key and its envelope's associated data.

export const PROFILE_ID = 'profile';

export const COLLECTION_NAMES = {
  document: 'documents',
  voyage: 'voyages',
  profile: 'vault',
} as const;

/** Every server document, storage key and file of an account is below this path. */
export function getAccountPath(uid: string): string {
  return `users/${uid}`;
}

export function getCollectionPath(uid: string, type: RecordType): string {
  return `${getAccountPath(uid)}/${COLLECTION_NAMES[type]}`;
}

export function getRecordPath(uid: string, type: RecordType, id: string): string {
  return `${getCollectionPath(uid, type)}/${id}`;
}

export function getVaultKeyPath(uid: string): string {
  return `${getAccountPath(uid)}/vault/key`;
}

export function getCommitLogPath(uid: string, deviceId: string): string {
  return `${getAccountPath(uid)}/vault/${deviceId}`;
}

export function getImageDirectory(uid: string): string {
  return `${getAccountPath(uid)}/images`;
}

export function getImagePath(uid: string, imageId: string): string {
  return `${getImageDirectory(uid)}/${imageId}`;
}

export function splitPath(path: string): { collectionPath: string; id: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { collectionPath: path.slice(0, separatorIndex), id: path.slice(separatorIndex + 1) };
}

/** Returns `null` when `path` is outside the record collections of `uid`. */
export function getRecordType(uid: string, path: string): RecordType | null {
  const { collectionPath } = splitPath(path);
  return RECORD_TYPES.find((type) => getCollectionPath(uid, type) === collectionPath) ?? null;
}
