import { signInWithCustomToken, signOut, type Auth } from 'firebase/auth';

import { runWithTimeout } from '../../lib/async/runWithTimeout';
import { SIGN_IN_TIMEOUT_MS } from '../../lib/callables/signIn';
import type { Authentication } from '../interfaces/backend';
import { toCallableError } from './toCallableError';

export function createFirebaseAuthentication(auth: Auth): Authentication {
  return {
    signInWithToken: async (customToken) => {
      try {
        const { user } = await runWithTimeout('signInWithToken', SIGN_IN_TIMEOUT_MS, () =>
          signInWithCustomToken(auth, customToken),
        );
        return user.uid;
      } catch (error) {
        throw toCallableError('signInWithToken', error);
      }
    },

    getIdToken: async (options) => {
      await auth.authStateReady();
      try {
        return (await auth.currentUser?.getIdToken(options?.forceRefresh)) ?? null;
      } catch (error) {
        // The SDK signs out before it rejects for a revoked session or a disabled user.
        if (auth.currentUser === null) return null;
        throw toCallableError('getIdToken', error);
      }
    },

    signOut: () => signOut(auth),
  };
}
