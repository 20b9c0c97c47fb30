import { CallableError, type CallableErrorReason } from '../callables/CallableError';
import { getErrorMessageKey } from '../localization/getErrorMessageKey';
import type { TranslationKey } from '../localization/messages';

const REFUSAL_MESSAGE_KEYS: Partial<Record<CallableErrorReason, TranslationKey>> = {
  wrongCode: 'signIn.errors.wrongCode',
  codeExpired: 'signIn.errors.codeExpired',
  tooManyAttempts: 'signIn.errors.tooManyAttempts',
  rateLimited: 'signIn.errors.rateLimited',
  mailFailed: 'signIn.errors.mailFailed',
};

/** Returns the message for an expected sign-in failure, or `null` for an unexpected one. */
export function getSignInErrorKey(error: unknown): TranslationKey | null {
  const refusalKey = error instanceof CallableError ? REFUSAL_MESSAGE_KEYS[error.reason] : null;
  return refusalKey ?? getErrorMessageKey(error);
}
