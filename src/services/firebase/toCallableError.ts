import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { TimeoutError } from '../../lib/async/runWithTimeout';
import {
  CallableError,
  type CallableErrorReason,
  type RefusalReason,
} from '../../lib/callables/CallableError';

const REASONS_BY_CODE: Partial<Record<string, CallableErrorReason>> = {
  'auth/network-request-failed': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'notSignedIn',
};

// The SDK gives a request without a response the same code as a server crash. Only the HTTP
// status at the end of the message distinguishes them.
const NO_RESPONSE_SUFFIX = '[0]';

function getErrorReason(error: unknown): CallableErrorReason {
  if (error instanceof CallableError) return error.reason;
  if (error instanceof TimeoutError) return 'timeout';
  if (error instanceof FunctionsError) {
    const details = error.details as { reason?: RefusalReason } | null | undefined;
    if (details?.reason) return details.reason;
    if (error.message.endsWith(NO_RESPONSE_SUFFIX)) return 'unreachable';
  }
  if (error instanceof FirebaseError) return REASONS_BY_CODE[error.code] ?? 'serverError';
  return 'serverError';
}

export function toCallableError(callableName: string, error: unknown): CallableError {
  return new CallableError(callableName, getErrorReason(error), { cause: error });
}
