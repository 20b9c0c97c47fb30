import { httpsCallableFromURL } from 'firebase/functions';

import { runWithTimeout } from '../../lib/async/runWithTimeout';
import type { Callables } from '../../lib/callables/callables';
import { SIGN_IN_TIMEOUT_MS } from '../../lib/callables/signIn';
import type { Authentication, CloudFunctions } from '../interfaces/backend';
import type { FirebaseClients } from './initializeFirebase';
import { toCallableError } from './toCallableError';

const CALL_OPTIONS: Record<keyof Callables, { timeoutMs: number; requiresUser: boolean }> = {
  requestSignInCode: { timeoutMs: SIGN_IN_TIMEOUT_MS, requiresUser: false },
  verifySignInCode: { timeoutMs: SIGN_IN_TIMEOUT_MS, requiresUser: false },
  getAccount: { timeoutMs: 45_000, requiresUser: true },
  deleteAccount: { timeoutMs: 120_000, requiresUser: true },
  // Four 300 KB pages are 1.6 MB in base64, which takes 200 s to upload at 64 kbit/s.
  extractDocument: { timeoutMs: 300_000, requiresUser: true },
};

export function createCloudFunctions(
  { functions, getFunctionUrl }: FirebaseClients,
  authentication: Authentication,
): CloudFunctions {
  async function callFunction<Name extends keyof Callables>(
    name: Name,
    request: Callables[Name]['request'],
  ) {
    const { timeoutMs, requiresUser } = CALL_OPTIONS[name];
    const sendRequest = httpsCallableFromURL<typeof request, Callables[Name]['response']>(
      functions,
      getFunctionUrl(name),
      { timeout: timeoutMs },
    );
    try {
      // The SDK's own timeout starts after the token refresh.
      return await runWithTimeout(name, timeoutMs, async () => {
        // The SDK ignores a failed refresh and sends no token, so a network failure would be
        // reported as `notSignedIn`.
        const idToken = requiresUser ? await authentication.getIdToken() : null;
        try {
          return (await sendRequest(request)).data;
        } catch (error) {
          if (idToken === null || toCallableError(name, error).reason !== 'notSignedIn') {
            throw error;
          }
          // The SDK reads a token's expiry from the device's clock, which crews set back at sea.
          await authentication.getIdToken({ forceRefresh: true });
          return (await sendRequest(request)).data;
        }
      });
    } catch (error) {
      throw toCallableError(name, error);
    }
  }

  return { callFunction, getFunctionUrl };
}
