import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import { recoveryCodeFormSchema } from '../../lib/session/sessionSchemas';
import { encodeValidationMessage } from '../../lib/validation/validationMessage';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormTextField } from '../forms/FormTextField';
import { SetupLayout, type SetupHeading } from './SetupLayout';
import { useAttemptDelay } from './useAttemptDelay';

interface RecoveryCodeFormProps extends SetupHeading {
  /** Receives the normalized code and resolves to whether it was accepted. */
  onSubmit: (recoveryCode: string) => Promise<boolean>;
  secondaryAction: ReactNode;
  children?: ReactNode;
}

const CODE_PLACEHOLDER = 'XXXXXX-XXXXXX-XXXXXX-XXXXXX';

export function RecoveryCodeForm({
  onSubmit,
  secondaryAction,
  children,
  ...heading
}: RecoveryCodeFormProps) {
  const { t } = useTranslator();
  const { delayMessage, refreshDelay } = useAttemptDelay('recoveryCode');
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(recoveryCodeFormSchema),
    defaultValues: { recoveryCode: '' },
  });
  const [submitCode, isChecking] = useAsyncAction(
    handleSubmit(async ({ recoveryCode }) => {
      if (await onSubmit(recoveryCode)) return;
      await refreshDelay();
      setError('recoveryCode', { message: encodeValidationMessage('recoveryCode.wrong') });
    }),
  );
  const isDelayed = delayMessage !== null;

  return (
    <SetupLayout
      {...heading}
      footer={
        <>
          <Button
            label={t('common.continue')}
            isDisabled={isDelayed}
            isBusy={isChecking}
            onPress={submitCode}
          />
          {secondaryAction}
        </>
      }
    >
      <FormTextField
        control={control}
        name="recoveryCode"
        label={t('recoveryCode.label')}
        hint={t('recoveryCode.hint')}
        placeholder={CODE_PLACEHOLDER}
        // Both are Latin keyboards; Android's also keeps the text out of its dictionary.
        keyboardType={Platform.select({ android: 'visible-password', ios: 'ascii-capable' })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        readOnly={isChecking}
        returnKeyType="done"
        onSubmitEditing={isDelayed ? undefined : () => submitCode()}
      />
      {isDelayed && <Banner tone="danger" icon="timer" message={delayMessage} />}
      {children}
    </SetupLayout>
  );
}
