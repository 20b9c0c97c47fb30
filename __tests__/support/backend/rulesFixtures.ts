import { serverTimestamp, setLogLevel } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { createAccountDocument, createMockTokenFirestore } from './serverData';

// The SDK logs a warning for each denied request.
setLogLevel('error');

export const VAULT_KEY_FIELDS = { wrappedKey: 'AQID', salt: 'BAUG', kdfIterations: 310_000 };

/** Returns fields that the rules accept at `recordPath`. */
export function buildRecordFields(recordPath, overrides = {}) {
  const id = recordPath.split('/').at(-1);
  return { id, ciphertext: 'AQID', updatedAt: serverTimestamp(), deleted: false, ...overrides };
}

/** Creates a live account document and a Firestore client that has its uid. */
export async function createRulesUser() {
  const uid = randomUUID();
  await createAccountDocument(uid);
  return { uid, accountPath: `users/${uid}`, firestore: createMockTokenFirestore({ sub: uid }) };
}

/** Rows for `describe.each`: a description and a factory of the Firestore client. */
export const NON_OWNER_CLIENTS = [
  ['another user', async () => (await createRulesUser()).firestore],
  ['no user', async () => createMockTokenFirestore(undefined)],
];
