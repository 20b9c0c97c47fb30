import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, runTransaction, setDoc } from 'firebase/firestore/lite';

import {
  buildRecordFields,
  createRulesUser,
  VAULT_KEY_FIELDS,
} from '../support/backend/rulesFixtures';
import { writeServerDocument } from '../support/backend/serverData';
import { createTestAccount } from '../support/backend/testAccount';

describe.each([
  ['documents/a', buildRecordFields('documents/a')],
  ['voyages/a', buildRecordFields('voyages/a')],
  ['vault/profile', buildRecordFields('vault/profile')],
  ['vault/device-1', buildRecordFields('vault/device-1')],
  ['vault/key', VAULT_KEY_FIELDS],
])('users/{uid}/%s', (relativePath, fields) => {
  it('cannot be written once deletionStartedAt is set', async () => {
    const { accountPath, firestore } = await createRulesUser();
    await writeServerDocument(accountPath, { deletionStartedAt: new Date() });

    await assertFails(setDoc(doc(firestore, accountPath, relativePath), fields));
  });

  it('cannot be written with the token of a deleted user', async () => {
    const { uid, auth, firestore, callFunction } = await createTestAccount();
    await callFunction('deleteAccount');

    await assertFails(setDoc(doc(firestore, 'users', uid, relativePath), fields));
    expect(auth.currentUser.uid).toBe(uid);
  });
});

// Rules may make 20 document access calls per transaction; repeated calls for a path are cached.
describe('the account lookup', () => {
  it('stays within the access-call limit in a transaction of 26 writes', async () => {
    const { accountPath, firestore } = await createRulesUser();
    const recordPaths = Array.from({ length: 25 }, (_, index) => `documents/${index}`);
    const references = [...recordPaths, 'vault/device-1'].map((path) =>
      doc(firestore, accountPath, path),
    );

    await assertSucceeds(
      runTransaction(firestore, async (transaction) => {
        await Promise.all(references.map((reference) => transaction.get(reference)));
        for (const reference of references) {
          transaction.set(reference, buildRecordFields(reference.path));
        }
      }),
    );
  });
});
