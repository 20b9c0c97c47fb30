import { useEffect, useRef, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDeviceAuthentication } from './useDeviceAuthentication';

interface BiometricUnlockButtonProps {
  onVerified: () => void;
}

/** Shows the system prompt once without a press, as soon as the app is in the foreground. */
export function BiometricUnlockButton({ onVerified }: BiometricUnlockButtonProps) {
  const { t } = useTranslator();
  const authenticateUser = useDeviceAuthentication('lock.unlockPrompt');
  const isForeground = useAppStore('environment', (state) => state.lifecycleState === 'active');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const hasPromptedRef = useRef(false);

  const [showPrompt, isPrompting] = useAsyncAction(async () => {
    const result = await authenticateUser();
    setIsUnavailable(result === 'unavailable');
    if (result === 'success') onVerified();
  });

  useEffect(() => {
    // The prompt itself changes the lifecycle state, so prompting on each change would loop.
    if (!isForeground || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    showPrompt();
  }, [isForeground, showPrompt]);

  return (
    <>
      {isUnavailable && <Banner tone="warning" message={t('lock.unavailableMessage')} />}
      <Button
        label={t('lock.unlock')}
        icon="fingerprint"
        isBusy={isPrompting}
        onPress={showPrompt}
      />
    </>
  );
}
