import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from '../../ui/AppText';

/** Shown beside Save, because the invalid field can be scrolled out of view. */
export function InvalidFormNotice() {
  const { t } = useTranslator();
  const message = t('validation.summary');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText variant="caption" color="danger">
      {message}
    </AppText>
  );
}
