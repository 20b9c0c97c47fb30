import { randomUUID } from 'node:crypto';

import { createEmulatorClient } from '../../dev/backend/emulatorClient';
import { createFakeMediaStore } from '../../dev/FakeMediaStore';
import { expectRefusal } from '../support/backend/expectRefusal';
import { createTestAccount } from '../support/backend/testAccount';
import { defineMediaStoreContract } from '../support/sync/mediaStoreContract';

async function createSignedInMediaStore() {
  return createFakeMediaStore(await createTestAccount());
}

describe('MediaStore contract', () => {
  defineMediaStoreContract(createSignedInMediaStore);
});

it('refuses a client that is not signed in', async () => {
  const mediaStore = createFakeMediaStore(createEmulatorClient());

  await expectRefusal(mediaStore.get(randomUUID()), 'unauthenticated', 'notSignedIn');
});

it('refuses an id that is not a UUID', async () => {
  const mediaStore = await createSignedInMediaStore();

  await expectRefusal(mediaStore.get('images/page-1'), 'invalid-argument', 'invalidRequest');
});
