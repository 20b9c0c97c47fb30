import { millisecondsInSecond } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { COLLECTION_NAMES } from '../../../src/lib/records/vaultPaths';
import { TOMBSTONE_RETENTION_MS } from '../../../src/lib/sync/syncTiming';
import { ACCOUNT_COLLECTION } from '../account/accountDocument';
import { completeAccountDeletion } from '../account/completeAccountDeletion';
import { DELETION_TIMEOUT_SECONDS } from '../account/deleteAccount';
import { RATE_LIMIT_COLLECTION } from '../callable/rateLimit';
import { getAdminFirestore } from '../firebaseAdmin';
import { SIGN_IN_CODE_COLLECTION } from '../signIn/signInCodes';
import { deleteMatchingDocuments } from './deleteMatchingDocuments';

// A more recent deletion may still be running in deleteAccount.
const MAX_DELETION_DURATION_MS = DELETION_TIMEOUT_SECONDS * millisecondsInSecond;

/** Each requires a collection-group index in firestore.indexes.json. */
export const RECORD_COLLECTIONS = Object.values(COLLECTION_NAMES);

async function purgeTombstones(collectionId: string): Promise<void> {
  const deletedCount = await deleteMatchingDocuments(
    getAdminFirestore()
      .collectionGroup(collectionId)
      .where('deleted', '==', true)
      .where('updatedAt', '<', Timestamp.fromMillis(Date.now() - TOMBSTONE_RETENTION_MS)),
  );
  logger.info('Purged tombstones', { collectionId, deletedCount });
}

async function purgeExpiredDocuments(collectionId: string): Promise<void> {
  const deletedCount = await deleteMatchingDocuments(
    getAdminFirestore().collection(collectionId).where('expiresAt', '<', Timestamp.now()),
  );
  logger.info('Purged expired documents', { collectionId, deletedCount });
}

async function listInterruptedDeletionUids(): Promise<string[]> {
  const accounts = await getAdminFirestore()
    .collection(ACCOUNT_COLLECTION)
    .where('deletionStartedAt', '<', Timestamp.fromMillis(Date.now() - MAX_DELETION_DURATION_MS))
    .get();
  return accounts.docs.map((account) => account.id);
}

export const purgeExpiredData = onSchedule(
  { schedule: 'every day 03:00', timeZone: 'UTC', timeoutSeconds: 1800, retryCount: 3 },
  async () => {
    const uids = await listInterruptedDeletionUids();
    // One failing task must not prevent the others from completing.
    const results = await Promise.allSettled([
      ...uids.map(completeAccountDeletion),
      ...RECORD_COLLECTIONS.map(purgeTombstones),
      ...[SIGN_IN_CODE_COLLECTION, RATE_LIMIT_COLLECTION].map(purgeExpiredDocuments),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  },
);
