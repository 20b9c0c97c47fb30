import { useState } from 'react';

import { RecoveryCodeCard } from '../../features/session/RecoveryCodeCard';
import { useReauthentication } from '../../features/session/useReauthentication';
import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function RecoveryCodeScreen() {
  const { t } = useTranslator();
  const readRecoveryCode = useAppStore('session', (state) => state.readRecoveryCode);
  const { reauthenticateUser, reauthenticationSheet } = useReauthentication();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const [showCode, isAuthenticating] = useAsyncAction(async () => {
    if (await reauthenticateUser()) setRecoveryCode(await readRecoveryCode());
  });

  if (recoveryCode !== null) {
    return (
      <ScreenLayout>
        <AppText color="muted">{t('recoveryCode.message')}</AppText>
        <RecoveryCodeCard recoveryCode={recoveryCode} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      footer={
        <Button label={t('recoveryCode.show')} isBusy={isAuthenticating} onPress={showCode} />
      }
    >
      <EmptyContent
        icon="vpn-key"
        title={t('recoveryCode.hiddenTitle')}
        message={t('recoveryCode.message')}
      />
      {reauthenticationSheet}
    </ScreenLayout>
  );
}
