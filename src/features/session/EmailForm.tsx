import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import { emailFormSchema } from '../../lib/session/sessionSchemas';
import { createEmailSignIn, type EmailSignIn } from '../../services/session/createEmailSignIn';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormTextField } from '../forms/FormTextField';
import { useSignInAction } from './useSignInAction';

export interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (emailSignIn: EmailSignIn) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const { t, language } = useTranslator();
  const services = useServices();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  async function requestCode({ email }: { email: string }) {
    // The next screen's KeyboardAvoidingView would ignore a keyboard that is already open.
    Keyboard.dismiss();
    const emailSignIn = createEmailSignIn(services, email);
    await emailSignIn.requestCode(language);
    onCodeSent(emailSignIn);
  }

  const { runAction, isRunning, errorMessage } = useSignInAction(() => handleSubmit(requestCode)());

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => runAction()}
      />
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <Button label={t('signIn.submit')} isBusy={isRunning} onPress={runAction} />
    </>
  );
}
