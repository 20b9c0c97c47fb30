import { useState } from 'react';

import { ChangeAccountButton } from '../../features/session/ChangeAccountButton';
import { LostCodeButton } from '../../features/session/LostCodeButton';
import { RecoveryCodeForm } from '../../features/session/RecoveryCodeForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Session } from '../../lib/session/Session';
import { Banner } from '../../ui/Banner';
import { ProgressCard } from '../../ui/ProgressCard';

interface KeyRestoreScreenProps {
  session: Session;
}

export function KeyRestoreScreen({ session }: KeyRestoreScreenProps) {
  const { t } = useTranslator();
  const restoreVault = useAppStore('session', (state) => state.restoreVault);
  const [progressFraction, setProgressFraction] = useState<number | null>(null);
  const isDeriving = progressFraction !== null;

  function submitCode(recoveryCode: string) {
    setProgressFraction(0);
    return restoreVault(recoveryCode, setProgressFraction).finally(() => setProgressFraction(null));
  }

  return (
    <RecoveryCodeForm
      stage="recoveryCode"
      title={t('restore.title')}
      message={t('restore.message', { email: session.email })}
      onSubmit={submitCode}
      secondaryAction={<ChangeAccountButton isDisabled={isDeriving} />}
    >
      {isDeriving && <ProgressCard label={t('restore.checking')} fraction={progressFraction} />}
      {session.hasKeyConflict && (
        <Banner tone="warning" icon="warning-amber" message={t('restore.keyConflict')} />
      )}
      <LostCodeButton />
    </RecoveryCodeForm>
  );
}
