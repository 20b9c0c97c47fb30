import { TimeoutError } from '../../lib/async/runWithTimeout';
import { CallableError } from '../../lib/callables/CallableError';
import type { SyncStatus } from '../../lib/sync/SyncStatus';
import { RequestFailedError } from '../interfaces/RemoteVault';
import { VaultMismatchError } from './assertSameVault';

export function getFailureStatus(error: unknown): SyncStatus {
  if (error instanceof VaultMismatchError) return 'vaultMismatch';
  const reason = error instanceof CallableError ? error.reason : null;
  return reason === 'notSignedIn' || reason === 'noAccount' ? 'signInLost' : 'failed';
}

/** Returns whether the network or the server caused `error`, as opposed to storage or a defect. */
export function isExpectedFailure(error: unknown): boolean {
  const errorTypes = [CallableError, RequestFailedError, TimeoutError, VaultMismatchError];
  return errorTypes.some((errorType) => error instanceof errorType);
}
