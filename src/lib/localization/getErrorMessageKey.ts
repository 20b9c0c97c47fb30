import { TimeoutError } from '../async/runWithTimeout';
import { CallableError } from '../callables/CallableError';
import type { TranslationKey } from './messages';
import { UserFacingError } from './UserFacingError';

/** Returns the message for an expected failure, or `null` for an unexpected one. */
export function getErrorMessageKey(error: unknown): TranslationKey | null {
  if (error instanceof UserFacingError) return error.messageKey;
  if (error instanceof TimeoutError) return 'errors.timeout';
  if (
    error instanceof CallableError &&
    (error.reason === 'timeout' || error.reason === 'unreachable')
  ) {
    return `errors.${error.reason}`;
  }
  return null;
}
