import { assertFails } from '@firebase/rules-unit-testing';
import { collectionGroup, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore/lite';

import {
  buildRecordFields,
  createRulesUser,
  NON_OWNER_CLIENTS,
} from '../support/backend/rulesFixtures';
import { writeServerDocument } from '../support/backend/serverData';

const PATH_TEMPLATES = ['signInCodes/{uid}', 'rateLimits/{uid}', 'users/{uid}/roles/admin'];

let owner;
const allClients = [['the owner', () => owner.firestore], ...NON_OWNER_CLIENTS];

function writeRecord(reference) {
  return setDoc(reference, buildRecordFields(reference.path));
}

beforeEach(async () => {
  owner = await createRulesUser();
});

describe.each(allClients)('a client signed in as %s', (_description, createClient) => {
  describe.each(PATH_TEMPLATES)('at %s', (pathTemplate) => {
    let reference;

    beforeEach(async () => {
      reference = doc(await createClient(), pathTemplate.replace('{uid}', owner.uid));
    });

    it('cannot create', async () => {
      await assertFails(writeRecord(reference));
    });

    it.each([
      ['read', getDoc],
      ['list', ({ parent }) => getDocs(parent)],
      ['update', writeRecord],
      ['delete', deleteDoc],
    ])('cannot %s', async (_operationName, sendRequest) => {
      await writeServerDocument(reference.path, { count: 1 });

      await assertFails(sendRequest(reference));
    });
  });

  it.each(['documents', 'voyages', 'vault'])(
    'cannot query %s across users',
    async (collectionId) => {
      await assertFails(getDocs(collectionGroup(await createClient(), collectionId)));
    },
  );
});
