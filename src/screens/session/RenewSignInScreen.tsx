import { useState } from 'react';

import { SignInCodeForm } from '../../features/session/SignInCodeForm';
import { useSignInAction } from '../../features/session/useSignInAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ScreenProps } from '../../navigation/routeParams';
import { createEmailSignIn } from '../../services/session/createEmailSignIn';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { useToasts } from '../../ui/useToasts';

export function RenewSignInScreen({ navigation }: ScreenProps<'RenewSignIn'>) {
  const { t, language } = useTranslator();
  const services = useServices();
  const { showSuccess } = useToasts();
  const requireSession = useAppStore('session', (state) => state.requireSession);
  const verifyRenewedSignIn = useAppStore('session', (state) => state.verifyRenewedSignIn);
  const requestSync = useVaultStore('sync', (state) => state.requestSync);
  const [emailSignIn] = useState(() => createEmailSignIn(services, requireSession().email));
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { runAction, isRunning, errorMessage } = useSignInAction(async () => {
    await emailSignIn.requestCode(language);
    setIsCodeSent(true);
  });

  async function completeSignIn(uid: string) {
    await verifyRenewedSignIn(uid);
    void requestSync();
    showSuccess(t('signIn.renewed'));
    if (navigation.isFocused()) navigation.goBack();
  }

  if (isCodeSent) return <SignInCodeForm emailSignIn={emailSignIn} onSignedIn={completeSignIn} />;
  return (
    <ScreenLayout
      footer={<Button label={t('signIn.sendCode')} isBusy={isRunning} onPress={runAction} />}
    >
      <EmptyContent
        icon="cloud-sync"
        title={t('signIn.renewTitle')}
        message={t('signIn.renewMessage', { email: emailSignIn.email })}
      />
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
    </ScreenLayout>
  );
}
