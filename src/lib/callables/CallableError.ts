import type { ExtractionFailureReason } from './extractDocument';

/** The `details.reason` values that the functions send. */
export type RefusalReason =
  | ExtractionFailureReason
  | 'notSignedIn'
  | 'noAccount'
  | 'noConsent'
  | 'noEntitlement'
  | 'rateLimited'
  | 'wrongCode'
  | 'codeExpired'
  | 'tooManyAttempts'
  | 'mailFailed'
  | 'modelUnavailable';

export type CallableErrorReason = RefusalReason | 'unreachable' | 'timeout' | 'serverError';

export class CallableError extends Error {
  readonly reason: CallableErrorReason;

  constructor(callableName: string, reason: CallableErrorReason, options?: ErrorOptions) {
    super(`Callable ${callableName} failed with reason ${reason}`, options);
    this.name = 'CallableError';
    this.reason = reason;
  }
}
