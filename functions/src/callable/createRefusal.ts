import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { RefusalReason } from '../../../src/lib/callables/CallableError';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  notSignedIn: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  uploadTooLarge: 'invalid-argument',
  imageUnreadable: 'invalid-argument',
  pdfPasswordProtected: 'invalid-argument',
  pdfDamaged: 'invalid-argument',
  noConsent: 'failed-precondition',
  noAccount: 'permission-denied',
  noEntitlement: 'permission-denied',
  wrongCode: 'permission-denied',
  codeExpired: 'permission-denied',
  rateLimited: 'resource-exhausted',
  tooManyAttempts: 'resource-exhausted',
  mailFailed: 'unavailable',
  modelUnavailable: 'unavailable',
};

/** The app selects its message by `details.reason`. `message` must not quote request content. */
export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}
