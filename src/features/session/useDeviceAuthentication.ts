import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { TranslationKey } from '../../lib/localization/messages';

/** Returns a function that shows the system's biometric prompt in the app's language. */
export function useDeviceAuthentication(messageKey: TranslationKey) {
  const { t } = useTranslator();
  const { deviceAuthenticator } = useServices();
  return () =>
    deviceAuthenticator.authenticateUser({
      message: t(messageKey),
      cancelLabel: t('common.cancel'),
    });
}
