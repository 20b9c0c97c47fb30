import { useState } from 'react';

import { SignInCodeForm } from '../../features/session/SignInCodeForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { EmailSignIn } from '../../services/session/createEmailSignIn';
import { TextButton } from '../../ui/TextButton';
import { useHardwareBackPress } from '../../ui/useHardwareBackPress';
import { WelcomeScreen } from './WelcomeScreen';

export function SignInScreen() {
  const { t } = useTranslator();
  const startSession = useAppStore('session', (state) => state.startSession);
  const [emailSignIn, setEmailSignIn] = useState<EmailSignIn | null>(null);
  const [previousEmail, setPreviousEmail] = useState('');

  function showWelcome() {
    setPreviousEmail(emailSignIn?.email ?? '');
    setEmailSignIn(null);
  }

  useHardwareBackPress(emailSignIn && showWelcome);

  if (!emailSignIn) {
    return <WelcomeScreen initialEmail={previousEmail} onCodeSent={setEmailSignIn} />;
  }
  return (
    <SignInCodeForm
      stage="signIn"
      emailSignIn={emailSignIn}
      onSignedIn={(uid) => startSession(uid, emailSignIn.email)}
    >
      <TextButton label={t('signIn.changeEmail')} onPress={showWelcome} />
    </SignInCodeForm>
  );
}
