import { useState, type ReactNode } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Sheet } from '../../ui/Sheet';
import { PinForm } from './PinForm';
import { useDeviceAuthentication } from './useDeviceAuthentication';

interface Reauthentication {
  /** Resolves to whether the user passed the vault's lock again. */
  reauthenticateUser: () => Promise<boolean>;
  /** The caller renders this, and closes any sheet of its own before `reauthenticateUser`. */
  reauthenticationSheet: ReactNode;
}

interface PinRequest {
  resolve: (isVerified: boolean) => void;
}

export function useReauthentication(): Reauthentication {
  const { t } = useTranslator();
  const authenticateUser = useDeviceAuthentication('lock.confirmIdentity');
  const hasPinLock = useAppStore('lock', (state) => state.lockSettings?.method === 'pin');
  const lockVault = useAppStore('lock', (state) => state.lockVault);
  const [pinRequest, setPinRequest] = useState<PinRequest | null>(null);

  async function reauthenticateUser() {
    if (hasPinLock) return new Promise<boolean>((resolve) => setPinRequest({ resolve }));
    const result = await authenticateUser();
    // The lock screen explains the missing device lock and offers the recovery code.
    if (result === 'unavailable') lockVault();
    return result === 'success';
  }

  function resolvePinRequest(isVerified: boolean) {
    pinRequest?.resolve(isVerified);
    setPinRequest(null);
  }

  return {
    reauthenticateUser,
    reauthenticationSheet: pinRequest && (
      <Sheet title={t('lock.confirmIdentity')} onClose={() => resolvePinRequest(false)}>
        <PinForm onVerified={() => resolvePinRequest(true)} />
      </Sheet>
    ),
  };
}
