import { CallableError } from '../../lib/callables/CallableError';
import type { SyncStatus } from '../../lib/sync/SyncStatus';
import { VaultMismatchError } from './assertSameVault';

export function getFailureStatus(error: unknown): SyncStatus {
  if (error instanceof VaultMismatchError) return 'vaultMismatch';
  const reason = error instanceof CallableError ? error.reason : null;
  return reason === 'notSignedIn' || reason === 'noAccount' ? 'signInLost' : 'failed';
}
