import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { getBackendPorts, LOOPBACK_HOST, PROJECT_ID } from './backendAddresses';
import { readSignInCode } from './inbox';

/** Creates a signed-out Firebase client for scripts and tests. */
export function createEmulatorClient() {
  const ports = getBackendPorts();
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);

  /** Rejects with the SDK's error, which has `code` and `details`. */
  async function callFunction<Response>(name: string, data: unknown = {}): Promise<Response> {
    return (await httpsCallable<unknown, Response>(functions, name)(data)).data;
  }

  return { app, auth, firestore, functions, callFunction };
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
