import { useContext, useEffect } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useVaultStores } from '../../hooks/useVaultStore';
import { exportVault } from '../../store/dataTransfer/exportVault';
import { HiddenByLockContext } from '../../ui/HiddenByLockContext';
import { useReauthentication } from '../session/useReauthentication';
import { MissingScansSheet } from './MissingScansSheet';
import { usePrompt } from './usePrompt';
import { useTransferProgress } from './useTransferProgress';

export function useExport() {
  const services = useServices();
  const vaultStores = useVaultStores();
  const isHiddenByLock = useContext(HiddenByLockContext);
  const { reauthenticateUser, reauthenticationSheet } = useReauthentication();
  const { question, requestAnswer, submitAnswer } = usePrompt<readonly string[], true>();
  const { progress, runTransfer, createProgressListener, cancelTransfer } =
    useTransferProgress('dataExport.cancelled');

  // The share sheet must not open over the lock screen.
  useEffect(() => {
    if (isHiddenByLock) cancelTransfer();
  }, [isHiddenByLock, cancelTransfer]);

  async function exportAfterReauthentication() {
    if (!(await reauthenticateUser())) return;
    await exportVault(services, vaultStores, {
      onProgress: createProgressListener('dataExport.progress'),
      confirmMissingImages: async (imageIds) => (await requestAnswer(imageIds)) ?? false,
    });
  }

  const [startTransfer, isRunning] = useAsyncAction(
    () => runTransfer(exportAfterReauthentication),
    'dataExport.failed',
  );

  const sheet = question ? (
    <MissingScansSheet
      imageIds={question}
      onConfirm={() => submitAnswer(true)}
      onCancel={() => submitAnswer(null)}
    />
  ) : (
    reauthenticationSheet
  );
  return { startTransfer, cancelTransfer, isRunning, progress, sheet };
}
