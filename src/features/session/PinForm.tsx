import { useForm } from 'react-hook-form';

import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import { encodeValidationMessage } from '../../lib/validation/validationMessage';
import { Banner } from '../../ui/Banner';
import { DigitCodeField } from './DigitCodeField';
import { useAttemptDelay } from './useAttemptDelay';

interface PinFormProps {
  onVerified: () => void;
}

/** Verifies the PIN as soon as its last digit is typed. */
export function PinForm({ onVerified }: PinFormProps) {
  const { t } = useTranslator();
  const { operatingSystem } = useServices();
  const verifyPin = useAppStore('lock', (state) => state.verifyPin);
  const { delayMessage, refreshDelay } = useAttemptDelay('pin');
  const { control, getValues, setValue, setError } = useForm({ defaultValues: { pin: '' } });

  const [submitPin] = useAsyncAction(async () => {
    if (await verifyPin(getValues('pin'))) return onVerified();
    await refreshDelay();
    setValue('pin', '');
    setError('pin', { message: encodeValidationMessage('lock.wrongPin') });
    await operatingSystem.playHapticFeedback('error');
  });

  if (delayMessage !== null) return <Banner tone="danger" icon="timer" message={delayMessage} />;
  return (
    <DigitCodeField
      control={control}
      name="pin"
      codeType="pin"
      label={t('lock.pin')}
      autoFocus
      onComplete={submitPin}
    />
  );
}
