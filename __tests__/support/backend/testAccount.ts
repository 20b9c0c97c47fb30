import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { createEmulatorClient } from '../../../dev/backend/emulatorClient';
import { createAccountDocument } from './serverData';

export function createUniqueEmail() {
  return `seafarer-${randomUUID()}@example.test`;
}

/**
 * Creates an account without a vault key, and a Firebase client that is signed in to it. Unlike
 * `createSignedInClient`, it calls no function and sends no mail.
 */
export async function createTestAccount() {
  const client = createEmulatorClient();
  const email = createUniqueEmail();
  // The Auth emulator accepts JSON claims in place of a signed token.
  const claims = JSON.stringify({ sub: email, email, email_verified: true });
  const { user } = await signInWithCredential(client.auth, GoogleAuthProvider.credential(claims));
  const { uid } = user;
  await createAccountDocument(uid);
  const customToken = JSON.stringify({ uid });
  return { ...client, email, uid, customToken, idToken: await user.getIdToken() };
}
