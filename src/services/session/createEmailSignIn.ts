import { runWithTimeout } from '../../lib/async/runWithTimeout';
import { SIGN_IN_TIMEOUT_MS } from '../../lib/callables/signIn';
import type { Language } from '../../lib/localization/languages';
import type { AppServices } from '../AppServices';

export interface EmailSignIn {
  email: string;
  requestCode: (language: Language) => Promise<void>;
  /** Signs in to Firebase Authentication and resolves to the uid. */
  verifyCode: (code: string) => Promise<string>;
}

export function createEmailSignIn(
  { cloudFunctions, authentication }: Pick<AppServices, 'cloudFunctions' | 'authentication'>,
  email: string,
): EmailSignIn {
  // A code is single-use, so a retry after a failed token exchange reuses the token.
  let verification: { customToken: string } | null = null;

  return {
    email,

    requestCode: async (language) => {
      await runWithTimeout('requestCode', SIGN_IN_TIMEOUT_MS, () =>
        cloudFunctions.callFunction('requestSignInCode', { email, language }),
      );
      verification = null;
    },

    verifyCode: (code) =>
      runWithTimeout('verifyCode', SIGN_IN_TIMEOUT_MS, async () => {
        verification ??= await cloudFunctions.callFunction('verifySignInCode', { email, code });
        return authentication.signInWithToken(verification.customToken);
      }),
  };
}
