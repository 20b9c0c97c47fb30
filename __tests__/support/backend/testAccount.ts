import { randomUUID } from 'node:crypto';

import { createSignedInClient } from '../../../dev/backend/emulatorClient';

export function createUniqueEmail() {
  return `seafarer-${randomUUID()}@example.test`;
}

/** Creates an account without a vault key, and a Firebase client that is signed in to it. */
export function createTestAccount(email = createUniqueEmail()) {
  return createSignedInClient(email);
}
