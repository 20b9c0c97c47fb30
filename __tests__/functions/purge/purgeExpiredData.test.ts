import { randomUUID } from 'node:crypto';

import indexConfig from '../../../firestore.indexes.json';
import {
  deleteIfUnchanged,
  PURGE_PAGE_SIZE,
} from '../../../functions/src/purge/deleteMatchingDocuments';
import {
  purgeExpiredData,
  RECORD_COLLECTIONS,
} from '../../../functions/src/purge/purgeExpiredData';
import { getAdminAuth, getAdminFirestore } from '../../support/backend/adminSdk';
import {
  getTimeDaysAgo,
  listServerDocuments,
  readServerDocument,
  writeServerDocument,
} from '../../support/backend/serverData';
import { createTestAccount } from '../../support/backend/testAccount';

jest.mock('firebase-functions/logger');

function buildRecord(deleted, ageInDays) {
  return { ciphertext: 'AQID', deleted, updatedAt: getTimeDaysAgo(ageInDays) };
}

function createRecordPath(collectionId = 'documents') {
  return `users/${randomUUID()}/${collectionId}/a`;
}

async function isDeletedByPurge(path, fields) {
  await writeServerDocument(path, fields);
  await purgeExpiredData.run({});
  return (await readServerDocument(path)) === undefined;
}

describe('purgeExpiredData', () => {
  it.each(['documents', 'voyages', 'vault'])(
    'deletes a tombstone older than 30 days in %s',
    async (collectionId) => {
      expect(await isDeletedByPurge(createRecordPath(collectionId), buildRecord(true, 30.1))).toBe(
        true,
      );
    },
  );

  it('keeps a tombstone younger than 30 days', async () => {
    expect(await isDeletedByPurge(createRecordPath(), buildRecord(true, 29.9))).toBe(false);
  });

  it('keeps an old record that is not deleted', async () => {
    expect(await isDeletedByPurge(createRecordPath(), buildRecord(false, 400))).toBe(false);
  });

  it('deletes more tombstones than one page holds', async () => {
    const collection = getAdminFirestore().collection(`users/${randomUUID()}/documents`);
    const batch = getAdminFirestore().batch();
    for (let index = 0; index <= PURGE_PAGE_SIZE; index++) {
      batch.set(collection.doc(), buildRecord(true, 31));
    }
    await batch.commit();

    await purgeExpiredData.run({});

    expect(await listServerDocuments(collection.path)).toEqual([]);
  });

  describe.each(['signInCodes', 'rateLimits'])('in %s', (collectionId) => {
    it('deletes an expired document', async () => {
      const path = `${collectionId}/${randomUUID()}`;

      expect(await isDeletedByPurge(path, { expiresAt: getTimeDaysAgo(0.01) })).toBe(true);
    });

    it('keeps a document that has not expired', async () => {
      const path = `${collectionId}/${randomUUID()}`;

      expect(await isDeletedByPurge(path, { expiresAt: getTimeDaysAgo(-1) })).toBe(false);
    });
  });

  it('completes an interrupted account deletion', async () => {
    const { uid } = await createTestAccount();
    await writeServerDocument(`users/${uid}/documents/a`, buildRecord(false, 1));
    await writeServerDocument(`users/${uid}`, { deletionStartedAt: getTimeDaysAgo(0.5) });

    await purgeExpiredData.run({});

    expect(await listServerDocuments(`users/${uid}/documents`)).toEqual([]);
    expect((await getAdminAuth().getUsers([{ uid }])).users).toEqual([]);
    expect(await readServerDocument(`users/${uid}`)).toBeUndefined();
  });

  it('keeps a live account whose trial has ended', async () => {
    const { uid } = await createTestAccount();

    expect(await isDeletedByPurge(`users/${uid}`, { trialStart: getTimeDaysAgo(400) })).toBe(false);
  });

  it('completes the other tasks before it reports a failed one', async () => {
    const tombstonePath = createRecordPath();
    await writeServerDocument(tombstonePath, buildRecord(true, 31));
    await writeServerDocument(`users/${randomUUID()}`, { deletionStartedAt: getTimeDaysAgo(1) });
    jest.spyOn(getAdminAuth(), 'deleteUser').mockRejectedValueOnce(new Error('Auth unavailable'));

    await expect(purgeExpiredData.run({})).rejects.toThrow('Auth unavailable');

    expect(await readServerDocument(tombstonePath)).toBeUndefined();
  });

  // The emulator runs a query without its index; a deployed project refuses it.
  it.each(RECORD_COLLECTIONS)('has a collection-group index for %s', (collectionGroup) => {
    expect(indexConfig.indexes).toContainEqual({
      collectionGroup,
      queryScope: 'COLLECTION_GROUP',
      fields: ['deleted', 'updatedAt'].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    });
  });
});

describe('deleteIfUnchanged', () => {
  it('keeps a record that was re-created after its tombstone was read', async () => {
    const path = createRecordPath();
    await writeServerDocument(path, buildRecord(true, 31));
    const tombstoneSnapshot = await getAdminFirestore().doc(path).get();
    await writeServerDocument(path, buildRecord(false, 0));

    await deleteIfUnchanged(tombstoneSnapshot);

    expect(await readServerDocument(path)).toMatchObject({ deleted: false });
  });
});
