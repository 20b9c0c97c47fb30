import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore/lite';

import {
  buildRecordFields,
  createRulesUser,
  NON_OWNER_CLIENTS,
  VAULT_KEY_FIELDS,
} from '../support/backend/rulesFixtures';
import { writeServerDocument } from '../support/backend/serverData';

const MODIFICATIONS = [
  ['replace it', (reference) => setDoc(reference, { ...VAULT_KEY_FIELDS, wrappedKey: 'BwgJ' })],
  ['replace it with a record', (reference) => setDoc(reference, buildRecordFields(reference.path))],
  ['delete it', deleteDoc],
];

describe('users/{uid}/vault/key', () => {
  let keyReference;

  beforeEach(async () => {
    const owner = await createRulesUser();
    keyReference = doc(owner.firestore, `${owner.accountPath}/vault/key`);
  });

  describe('the owner', () => {
    it('can create it', async () => {
      await assertSucceeds(setDoc(keyReference, VAULT_KEY_FIELDS));
    });

    it('can read it', async () => {
      await assertSucceeds(getDoc(keyReference));
    });

    it.each(MODIFICATIONS)('cannot %s', async (_operationName, sendRequest) => {
      await writeServerDocument(keyReference.path, VAULT_KEY_FIELDS);

      await assertFails(sendRequest(keyReference));
    });

    it.each([
      ['an additional field', { ...VAULT_KEY_FIELDS, recoveryCode: 'ABC' }],
      ['a missing salt', { wrappedKey: 'AQID', kdfIterations: 310_000 }],
      ['an oversized wrappedKey', { ...VAULT_KEY_FIELDS, wrappedKey: 'A'.repeat(257) }],
      ['kdfIterations as a string', { ...VAULT_KEY_FIELDS, kdfIterations: '310000' }],
      ['kdfIterations of 0', { ...VAULT_KEY_FIELDS, kdfIterations: 0 }],
      ['the fields of a record', buildRecordFields('vault/key')],
    ])('cannot create it with %s', async (_description, fields) => {
      await assertFails(setDoc(keyReference, fields));
    });
  });

  describe.each(NON_OWNER_CLIENTS)('a client signed in as %s', (_description, createClient) => {
    it('cannot create it', async () => {
      await assertFails(setDoc(doc(await createClient(), keyReference.path), VAULT_KEY_FIELDS));
    });

    it.each([['read it', getDoc], ...MODIFICATIONS])(
      'cannot %s',
      async (_operationName, sendRequest) => {
        await writeServerDocument(keyReference.path, VAULT_KEY_FIELDS);

        await assertFails(sendRequest(doc(await createClient(), keyReference.path)));
      },
    );
  });
});
