import {
  DecryptionError,
  decryptJson,
  encryptJson,
  type DecryptionFailure,
} from '../crypto/envelope';
import type { RandomSource } from '../crypto/RandomSource';
import type { RemoteRecord } from '../sync/remoteRecord';
import { DEFAULT_CONTENT, type AnyRecord, type RecordType } from './recordTypes';
import { getRecordPath, getRecordType } from './vaultPaths';
import type { LocalRecordState } from './vaultRecord';
import type { VaultSession } from './VaultSession';

/** The value of a record's AsyncStorage key. */
export interface StoredRecord extends LocalRecordState {
  ciphertext: string;
}

/** One version of a record, in both its encrypted and its decrypted form. */
export interface RecordCopy {
  path: string;
  type: RecordType;
  ciphertext: string;
  record: AnyRecord;
}

type DecryptionResult =
  { copy: RecordCopy; failure: null } | { copy: null; failure: DecryptionFailure };

export interface RecordCodec {
  encryptRecord: (type: RecordType, record: AnyRecord) => RecordCopy;
  decryptStoredRecord: (path: string, storedRecord: StoredRecord) => DecryptionResult;
  /** The resulting copy is not pending, and its `baseUpdatedAt` is the server's version. */
  decryptRemoteRecord: (remoteRecord: RemoteRecord) => DecryptionResult;
}

const REQUIRED_FIELDS = ['id', 'updatedAt', 'deviceId', 'editId'];
const REQUIRED_VOYAGE_FIELDS = [...REQUIRED_FIELDS, 'signOn'];

function hasRequiredFields(type: RecordType, fields: object): fields is AnyRecord {
  const isLiveVoyage = type === 'voyage' && !Reflect.get(fields, 'deleted');
  const requiredNames = isLiveVoyage ? REQUIRED_VOYAGE_FIELDS : REQUIRED_FIELDS;
  return requiredNames.every((name) => typeof Reflect.get(fields, name) === 'string');
}

export function createRecordCodec(
  { uid, dataKey: key }: Pick<VaultSession, 'uid' | 'dataKey'>,
  random: RandomSource,
): RecordCodec {
  function encryptRecord(type: RecordType, record: AnyRecord): RecordCopy {
    const { baseUpdatedAt, isPending, ...payload } = record;
    const path = getRecordPath(uid, type, record.id);
    return { path, type, record, ciphertext: encryptJson(payload, { key, path }, random) };
  }

  function decryptStoredRecord(
    path: string,
    { ciphertext, baseUpdatedAt, isPending }: StoredRecord,
  ): DecryptionResult {
    const type = getRecordType(uid, path);
    if (!type) throw new Error(`Path ${path} is not a record path of user ${uid}`);
    try {
      const payload = decryptJson(ciphertext, { key, path }) as object;
      // In V8, each object whose literal starts with a spread has its own hidden class.
      const record = {
        deleted: false,
        ...DEFAULT_CONTENT[type],
        ...payload,
        baseUpdatedAt,
        isPending,
      };
      if (!hasRequiredFields(type, record)) return { copy: null, failure: 'corrupt' };
      return { copy: { path, type, ciphertext, record }, failure: null };
    } catch (error) {
      if (error instanceof DecryptionError) return { copy: null, failure: error.reason };
      throw error;
    }
  }

  return {
    encryptRecord,
    decryptStoredRecord,
    decryptRemoteRecord: ({ path, ciphertext, updatedAt }) =>
      decryptStoredRecord(path, { ciphertext, baseUpdatedAt: updatedAt, isPending: false }),
  };
}
