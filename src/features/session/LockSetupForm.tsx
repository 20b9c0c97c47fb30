import { useCallback, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createPinLock, type LockSettings } from '../../lib/session/lockSettings';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { TextButton } from '../../ui/TextButton';
import { NewPinForm } from './NewPinForm';
import { SetupLayout, type SetupHeading } from './SetupLayout';
import { useDeviceAuthentication } from './useDeviceAuthentication';
import { useMountTask } from './useMountTask';

interface LockSetupFormProps extends Pick<SetupHeading, 'stage'> {
  onSaved?: () => Promise<void>;
}

/** Saves a biometric or PIN lock and leaves the vault unlocked. */
export function LockSetupForm({ stage, onSaved }: LockSetupFormProps) {
  const { t } = useTranslator();
  const { deviceAuthenticator, random } = useServices();
  const authenticateUser = useDeviceAuthentication('lock.confirmIdentity');
  const saveLockSettings = useAppStore('lock', (state) => state.saveLockSettings);
  const unlockVault = useAppStore('lock', (state) => state.unlockVault);
  const [hasBiometrics, setHasBiometrics] = useState<boolean | null>(null);
  const [isPinPreferred, setIsPinPreferred] = useState(false);
  const detectBiometrics = useCallback(
    async () => setHasBiometrics(await deviceAuthenticator.hasEnrolledBiometrics()),
    [deviceAuthenticator],
  );
  const hasDetectionFailed = useMountTask(detectBiometrics).errorKey !== null;

  async function saveLock(lockSettings: LockSettings) {
    await saveLockSettings(lockSettings);
    unlockVault();
    await onSaved?.();
  }

  const [enableBiometrics, isEnabling] = useAsyncAction(async () => {
    const result = await authenticateUser();
    if (result === 'success') await saveLock({ method: 'biometrics' });
    if (result === 'unavailable') setHasBiometrics(false);
  });

  const heading = { stage, title: t('lock.setupTitle'), message: t('lock.setupMessage') };
  if (hasBiometrics === null && !hasDetectionFailed) {
    return (
      <ScreenLayout>
        <LoadingIndicator />
      </ScreenLayout>
    );
  }
  if (!hasBiometrics || isPinPreferred) {
    return (
      <NewPinForm
        {...heading}
        onSubmit={(pin) => saveLock(createPinLock(pin, random))}
        onSelectBiometrics={hasBiometrics ? () => setIsPinPreferred(false) : undefined}
      />
    );
  }
  return (
    <SetupLayout
      {...heading}
      footer={
        <>
          <Button label={t('lock.useBiometrics')} isBusy={isEnabling} onPress={enableBiometrics} />
          <TextButton label={t('lock.usePin')} onPress={() => setIsPinPreferred(true)} />
        </>
      }
    >
      <EmptyContent
        icon="fingerprint"
        title={t('lock.biometricsTitle')}
        message={t('lock.biometricsDetail')}
      />
    </SetupLayout>
  );
}
