import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useTranslator } from '../../i18n/TranslatorContext';
import { CallableError } from '../../lib/callables/CallableError';
import { signInCodeFormSchema } from '../../lib/session/sessionSchemas';
import type { EmailSignIn } from '../../services/session/createEmailSignIn';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TextButton } from '../../ui/TextButton';
import { useToasts } from '../../ui/useToasts';
import { DigitCodeField } from './DigitCodeField';
import { SetupLayout, type SetupHeading } from './SetupLayout';
import { useSignInAction } from './useSignInAction';

interface SignInCodeFormProps extends Pick<SetupHeading, 'stage'> {
  emailSignIn: EmailSignIn;
  onSignedIn: (uid: string) => Promise<void>;
  /** Further actions, shown below the resend button. */
  children?: ReactNode;
}

export function SignInCodeForm({ stage, emailSignIn, onSignedIn, children }: SignInCodeFormProps) {
  const { t, language } = useTranslator();
  const { showSuccess } = useToasts();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(signInCodeFormSchema),
    defaultValues: { code: '' },
  });
  // Verification and resending share one action, so that they cannot run concurrently.
  const { runAction, isRunning, errorMessage } = useSignInAction(
    (sendRequest: () => Promise<void>) => sendRequest(),
  );

  const verifyCode = handleSubmit(async ({ code }) => {
    try {
      await onSignedIn(await emailSignIn.verifyCode(code));
    } catch (error) {
      // A full field would ignore a pasted code. After other failures, the code is kept for a retry.
      if (error instanceof CallableError && error.reason === 'wrongCode') reset();
      throw error;
    }
  });

  async function resendCode() {
    await emailSignIn.requestCode(language);
    reset();
    showSuccess(t('signIn.resent'));
  }

  return (
    <SetupLayout
      stage={stage}
      title={t('signIn.codeTitle')}
      message={t('signIn.codeMessage', { email: emailSignIn.email })}
      footer={
        <Button
          label={t('common.continue')}
          isBusy={isRunning}
          onPress={() => runAction(verifyCode)}
        />
      }
    >
      <DigitCodeField
        control={control}
        name="code"
        codeType="signInCode"
        label={t('signIn.code')}
        hint={t('signIn.codeHint')}
        autoFocus
        onComplete={() => runAction(verifyCode)}
      />
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <TextButton
        label={t('signIn.resend')}
        isDisabled={isRunning}
        onPress={() => runAction(resendCode)}
      />
      {children}
    </SetupLayout>
  );
}
