import { ChangeAccountButton } from '../../features/session/ChangeAccountButton';
import { useMountTask } from '../../features/session/useMountTask';
import { useAppStore } from '../../hooks/useAppStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { ScreenLayout } from '../../ui/ScreenLayout';

interface KeyLookupScreenProps {
  email: string;
}

export function KeyLookupScreen({ email }: KeyLookupScreenProps) {
  const { t } = useTranslator();
  const lookUpVaultKey = useAppStore('session', (state) => state.lookUpVaultKey);
  const { errorKey, retryTask } = useMountTask(lookUpVaultKey);

  return (
    <ScreenLayout footer={<ChangeAccountButton />}>
      {errorKey ? (
        <EmptyContent
          icon="cloud-off"
          tone="warning"
          title={t('setup.lookupFailedTitle')}
          message={t(errorKey)}
        >
          <Button label={t('common.retry')} onPress={retryTask} />
        </EmptyContent>
      ) : (
        <EmptyContent icon="vpn-key" title={t('setup.lookupTitle')} message={email}>
          <LoadingIndicator />
        </EmptyContent>
      )}
    </ScreenLayout>
  );
}
