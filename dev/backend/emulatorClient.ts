import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { initializeEmulatedFirebase } from '../initializeEmulatedFirebase';
import { readSignInCode } from './inbox';

/** Creates a signed-out Firebase client for scripts and tests. */
export function createEmulatorClient() {
  const clients = initializeEmulatedFirebase({
    appName: randomUUID(),
    persistence: inMemoryPersistence,
  });

  /** Rejects with the SDK's error, which has `code` and `details`. */
  async function callFunction<Response>(name: string, data: unknown = {}): Promise<Response> {
    return (await httpsCallable<unknown, Response>(clients.functions, name)(data)).data;
  }

  return { ...clients, callFunction };
}

/** Signs a new client in with a code from the SMTP sink. The first sign-in creates the account. */
export async function createSignedInClient(email: string) {
  const client = createEmulatorClient();
  await client.callFunction('requestSignInCode', { email, language: 'en' });
  const { customToken } = await client.callFunction<{ customToken: string }>('verifySignInCode', {
    email,
    code: await readSignInCode(email),
  });
  const { user } = await signInWithCustomToken(client.auth, customToken);
  return { ...client, email, uid: user.uid, customToken, idToken: await user.getIdToken() };
}
