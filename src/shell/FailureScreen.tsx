import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { useTranslator } from '../i18n/TranslatorContext';
import { Button } from '../ui/Button';
import { EmptyContent } from '../ui/EmptyContent';
import { ScreenLayout } from '../ui/ScreenLayout';

interface FailureScreenProps {
  failureType: 'crash' | 'load';
  onRetry: () => void;
}

export function FailureScreen({ failureType, onRetry }: FailureScreenProps) {
  const { t } = useTranslator();
  const { operatingSystem } = useServices();
  useEffect(() => void operatingSystem.hideSplashScreen(), [operatingSystem]);

  return (
    <ScreenLayout>
      <EmptyContent
        icon="error-outline"
        tone="danger"
        title={t(`errors.${failureType}Title`)}
        message={t(`errors.${failureType}Message`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyContent>
    </ScreenLayout>
  );
}
