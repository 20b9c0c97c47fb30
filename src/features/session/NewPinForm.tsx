import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import { newPinFormSchema } from '../../lib/session/sessionSchemas';
import { Button } from '../../ui/Button';
import { TextButton } from '../../ui/TextButton';
import { useHardwareBackPress } from '../../ui/useHardwareBackPress';
import { DigitCodeField } from './DigitCodeField';
import { SetupLayout, type SetupHeading } from './SetupLayout';

interface NewPinFormProps extends SetupHeading {
  onSubmit: (pin: string) => Promise<void>;
  /** Omitted when the phone has no enrolled biometrics. */
  onSelectBiometrics?: () => void;
}

export function NewPinForm({ onSubmit, onSelectBiometrics, ...heading }: NewPinFormProps) {
  const { t } = useTranslator();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(newPinFormSchema),
    defaultValues: { pin: '', repeatedPin: '' },
  });
  const [savePin, isSaving] = useAsyncAction(
    handleSubmit(({ pin }) => onSubmit(pin)),
    'errors.saveFailed',
  );
  useHardwareBackPress(onSelectBiometrics ?? null);

  return (
    <SetupLayout
      {...heading}
      footer={<Button label={t('lock.savePin')} isBusy={isSaving} onPress={savePin} />}
    >
      <DigitCodeField
        control={control}
        name="pin"
        codeType="pin"
        label={t('lock.newPin')}
        autoFocus
        onComplete={() => setFocus('repeatedPin')}
      />
      <DigitCodeField
        control={control}
        name="repeatedPin"
        codeType="pin"
        label={t('lock.repeatPin')}
        hint={t('lock.pinHint')}
      />
      {onSelectBiometrics && (
        <TextButton label={t('lock.useBiometrics')} onPress={onSelectBiometrics} />
      )}
    </SetupLayout>
  );
}
