import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useVaultStores } from '../../hooks/useVaultStore';
import { CallableError } from '../../lib/callables/CallableError';
import { isExpectedFailure } from '../../services/sync/syncFailures';
import { deleteRemoteAccount } from '../../store/account/deleteRemoteAccount';
import { useReauthentication } from '../session/useReauthentication';

type DeletionStatus = 'idle' | 'deleting' | 'interrupted' | 'signInLost';

export function useAccountDeletion() {
  const { cloudFunctions, logger } = useServices();
  const vaultStores = useVaultStores();
  const eraseLocalAccount = useAppStore('session', (state) => state.eraseLocalAccount);
  const { reauthenticateUser, reauthenticationSheet } = useReauthentication();
  const [status, setStatus] = useState<DeletionStatus>('idle');

  const [deleteAccount] = useAsyncAction(async () => {
    if (!(await reauthenticateUser())) return;
    setStatus('deleting');
    try {
      await deleteRemoteAccount(cloudFunctions, vaultStores);
      await eraseLocalAccount();
    } catch (error) {
      if (!isExpectedFailure(error)) logger.logError('Account deletion failed', error);
      const isSignInLost = error instanceof CallableError && error.reason === 'notSignedIn';
      setStatus(isSignInLost ? 'signInLost' : 'interrupted');
    }
  });

  // Without a sign-in, the app cannot tell a deleted account from a revoked session.
  const [eraseVault] = useAsyncAction(async () => {
    if (await reauthenticateUser()) await eraseLocalAccount();
  });

  return { deleteAccount, eraseVault, status, reauthenticationSheet };
}
