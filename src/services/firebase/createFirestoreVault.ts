import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';

import { splitIntoBatches } from '../../lib/collections/splitIntoBatches';
import type { VaultKey } from '../../lib/crypto/VaultKey';
import { getVaultKeyPath, splitPath } from '../../lib/records/vaultPaths';
import type { RemoteRecord, ServerVersion } from '../../lib/sync/remoteRecord';
import {
  RequestFailedError,
  RequestRefusedError,
  type RecordQuery,
  type RemoteVault,
} from '../interfaces/RemoteVault';

const MAX_IN_FILTER_VALUE_COUNT = 30;
const WHOLE_SECONDS_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

// A Date has millisecond precision, which would make a page cursor repeat records.
function toServerVersion(timestamp: Timestamp): ServerVersion {
  const instant = new Date(timestamp.seconds * 1000).toISOString();
  const fraction = String(timestamp.nanoseconds).padStart(9, '0');
  return `${instant.slice(0, WHOLE_SECONDS_LENGTH)}.${fraction}Z`;
}

function toTimestamp(version: ServerVersion): Timestamp {
  const seconds = Date.parse(`${version.slice(0, WHOLE_SECONDS_LENGTH)}Z`) / 1000;
  return new Timestamp(seconds, Number(version.slice(WHOLE_SECONDS_LENGTH + 1, -1)));
}

function toRemoteRecord(snapshot: DocumentSnapshot): RemoteRecord {
  const { ciphertext, updatedAt } = snapshot.data() as { ciphertext: string; updatedAt: Timestamp };
  return { path: snapshot.ref.path, ciphertext, updatedAt: toServerVersion(updatedAt) };
}

function createPageConstraints(recordQuery: RecordQuery) {
  const { updatedAfter, excludedVersions, startAfter: cursor, pageSize } = recordQuery;
  const excludedTimestamps = excludedVersions.map(toTimestamp);
  return [
    where('updatedAt', '>', new Date(updatedAfter ?? 0)),
    ...(excludedTimestamps.length > 0 ? [where('updatedAt', 'not-in', excludedTimestamps)] : []),
    orderBy('updatedAt'),
    orderBy(documentId()),
    ...(cursor ? [startAfter(toTimestamp(cursor.updatedAt), splitPath(cursor.path).id)] : []),
    limit(pageSize),
  ];
}

function throwVaultError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  const isRefusal = error.code === 'permission-denied' || error.code === 'invalid-argument';
  throw isRefusal
    ? new RequestRefusedError({ cause: error })
    : new RequestFailedError({ cause: error });
}

export function createFirestoreVault(firestore: Firestore): RemoteVault {
  async function queryRecords(collectionPath: string, constraints: QueryConstraint[]) {
    const recordQuery = query(collection(firestore, collectionPath), ...constraints);
    const snapshot = await getDocs(recordQuery).catch(throwVaultError);
    return snapshot.docs.map(toRemoteRecord);
  }

  return {
    getVaultKey: async (uid) => {
      const snapshot = await getDoc(doc(firestore, getVaultKeyPath(uid))).catch(throwVaultError);
      return snapshot.exists() ? (snapshot.data() as VaultKey) : null;
    },

    createVaultKey: (uid, vaultKey) =>
      runTransaction(firestore, async (transaction) => {
        const reference = doc(firestore, getVaultKeyPath(uid));
        const snapshot = await transaction.get(reference);
        if (snapshot.exists()) return snapshot.data() as VaultKey;
        transaction.set(reference, vaultKey);
        return vaultKey;
      }).catch(throwVaultError),

    getRecords: async (paths) => {
      const locations = paths.map(splitPath);
      const collectionPaths = new Set(locations.map(({ collectionPath }) => collectionPath));
      const requests = [...collectionPaths].flatMap((collectionPath) => {
        const ids = locations
          .filter((location) => location.collectionPath === collectionPath)
          .map(({ id }) => id);
        return splitIntoBatches(ids, MAX_IN_FILTER_VALUE_COUNT).map((batch) =>
          queryRecords(collectionPath, [where(documentId(), 'in', batch)]),
        );
      });
      return (await Promise.all(requests)).flat();
    },

    listRecords: (recordQuery) =>
      queryRecords(recordQuery.collectionPath, createPageConstraints(recordQuery)),

    runTransaction: (paths, planWrites) =>
      runTransaction(
        firestore,
        async (transaction) => {
          const snapshots = await Promise.all(
            paths.map((path) => transaction.get(doc(firestore, path))),
          );
          const records = snapshots.filter((snapshot) => snapshot.exists()).map(toRemoteRecord);
          for (const { path, ciphertext, deleted } of await planWrites(records)) {
            const { id } = splitPath(path);
            const updatedAt = serverTimestamp();
            transaction.set(doc(firestore, path), { id, ciphertext, updatedAt, deleted });
          }
        },
        // Sync has its own backoff, and the SDK's retries cannot be cancelled.
        { maxAttempts: 1 },
      ).catch(throwVaultError),
  };
}
