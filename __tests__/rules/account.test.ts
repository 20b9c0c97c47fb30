import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore/lite';

import { createRulesUser, NON_OWNER_CLIENTS } from '../support/backend/rulesFixtures';
import { deleteServerDocument } from '../support/backend/serverData';

describe('users/{uid}', () => {
  let owner;

  beforeEach(async () => {
    owner = await createRulesUser();
  });

  it('can be read by the owner', async () => {
    await assertSucceeds(getDoc(doc(owner.firestore, owner.accountPath)));
  });

  it.each(NON_OWNER_CLIENTS)(
    'cannot be read by a client signed in as %s',
    async (_description, createClient) => {
      await assertFails(getDoc(doc(await createClient(), owner.accountPath)));
    },
  );

  const allClients = [['the owner', () => owner.firestore], ...NON_OWNER_CLIENTS];

  describe.each(allClients)('a client signed in as %s', (_description, createClient) => {
    let accountReference;

    beforeEach(async () => {
      accountReference = doc(await createClient(), owner.accountPath);
    });

    it.each([
      ['trialStart', new Date('2030-01-01')],
      ['subscription', { productId: 'yearly', expiresAt: null, source: 'store' }],
      ['role', 'admin'],
      ['deletionStartedAt', new Date('2030-01-01')],
    ])('cannot write %s', async (fieldName, value) => {
      await assertFails(updateDoc(accountReference, { [fieldName]: value }));
    });

    it('cannot create it', async () => {
      await deleteServerDocument(owner.accountPath);

      await assertFails(setDoc(accountReference, { trialStart: new Date(), subscription: null }));
    });

    it('cannot delete it', async () => {
      await assertFails(deleteDoc(accountReference));
    });

    it('cannot list the accounts', async () => {
      await assertFails(getDocs(accountReference.parent));
    });
  });
});
