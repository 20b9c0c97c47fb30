import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore/lite';

import {
  buildRecordFields,
  createRulesUser,
  NON_OWNER_CLIENTS,
} from '../support/backend/rulesFixtures';
import { expireTrial } from '../support/backend/serverData';

const RECORD_PATHS = ['documents/a', 'voyages/a', 'vault/profile', 'vault/device-1'];

const INVALID_FIELDS = [
  ['an additional field', { name: 'Passport' }],
  ['an id that differs from the path', { id: 'other' }],
  ['a client-supplied updatedAt', { updatedAt: new Date('2030-01-01') }],
  ['a ciphertext of 65,537 characters', { ciphertext: 'A'.repeat(65_537) }],
  ['a ciphertext that is not a string', { ciphertext: ['AQID'] }],
  ['a deleted value that is not a boolean', { deleted: 'true' }],
];

describe.each(RECORD_PATHS)('users/{uid}/%s', (relativePath) => {
  let owner;
  let path;

  function writeRecord(firestore, overrides) {
    return setDoc(doc(firestore, path), buildRecordFields(path, overrides));
  }

  beforeEach(async () => {
    owner = await createRulesUser();
    path = `${owner.accountPath}/${relativePath}`;
  });

  describe('the owner', () => {
    it('can create it', async () => {
      await assertSucceeds(writeRecord(owner.firestore));
    });

    it('can update it to a tombstone', async () => {
      await writeRecord(owner.firestore);

      await assertSucceeds(writeRecord(owner.firestore, { deleted: true }));
    });

    it('can read it', async () => {
      await assertSucceeds(getDoc(doc(owner.firestore, path)));
    });

    it('can list its collection', async () => {
      await assertSucceeds(getDocs(doc(owner.firestore, path).parent));
    });

    it('cannot delete it', async () => {
      await writeRecord(owner.firestore);

      await assertFails(deleteDoc(doc(owner.firestore, path)));
    });

    it('can write it after the trial', async () => {
      await expireTrial(owner.uid);

      await assertSucceeds(writeRecord(owner.firestore));
    });

    it('can write a ciphertext of 65,536 characters', async () => {
      await assertSucceeds(writeRecord(owner.firestore, { ciphertext: 'A'.repeat(65_536) }));
    });

    it.each(INVALID_FIELDS)('cannot create it with %s', async (_description, overrides) => {
      await assertFails(writeRecord(owner.firestore, overrides));
    });

    it.each(INVALID_FIELDS)('cannot update it with %s', async (_description, overrides) => {
      await writeRecord(owner.firestore);

      await assertFails(writeRecord(owner.firestore, overrides));
    });

    it.each(['id', 'ciphertext', 'updatedAt', 'deleted'])('cannot omit %s', async (fieldName) => {
      const fields = buildRecordFields(path);
      delete fields[fieldName];

      await assertFails(setDoc(doc(owner.firestore, path), fields));
    });
  });

  describe.each(NON_OWNER_CLIENTS)('a client signed in as %s', (_description, createClient) => {
    it('cannot create it', async () => {
      await assertFails(writeRecord(await createClient()));
    });

    it.each([
      ['read it', (firestore) => getDoc(doc(firestore, path))],
      ['list its collection', (firestore) => getDocs(doc(firestore, path).parent)],
      ['update it', (firestore) => writeRecord(firestore)],
      ['delete it', (firestore) => deleteDoc(doc(firestore, path))],
    ])('cannot %s', async (_operationName, sendRequest) => {
      await writeRecord(owner.firestore);

      await assertFails(sendRequest(await createClient()));
    });
  });
});
