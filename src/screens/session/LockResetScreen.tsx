import { useState } from 'react';

import { LockSetupForm } from '../../features/session/LockSetupForm';
import { RecoveryCodeForm } from '../../features/session/RecoveryCodeForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { TextButton } from '../../ui/TextButton';

interface LockResetScreenProps {
  /** Omitted when no lock settings exist, so that the recovery code is the only way to unlock. */
  onCancel?: () => void;
}

/** Takes the recovery code, then a new lock. The previous lock applies until that is saved. */
export function LockResetScreen({ onCancel }: LockResetScreenProps) {
  const { t } = useTranslator();
  const verifyRecoveryCode = useAppStore('lock', (state) => state.verifyRecoveryCode);
  const [isVerified, setIsVerified] = useState(false);

  async function submitCode(recoveryCode: string) {
    const isCorrect = await verifyRecoveryCode(recoveryCode);
    setIsVerified(isCorrect);
    return isCorrect;
  }

  if (isVerified) return <LockSetupForm />;
  return (
    <RecoveryCodeForm
      title={t('lock.resetTitle')}
      message={t('lock.resetMessage')}
      onSubmit={submitCode}
      secondaryAction={onCancel && <TextButton label={t('common.cancel')} onPress={onCancel} />}
    />
  );
}
