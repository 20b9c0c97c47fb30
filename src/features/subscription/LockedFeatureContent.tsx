import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';

type PaidFeature = 'scan' | 'assistant' | 'newRecords';

interface LockedFeatureContentProps {
  feature: PaidFeature;
}

export function LockedFeatureContent({ feature }: LockedFeatureContentProps) {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  return (
    <EmptyContent icon="lock" title={t(`locked.${feature}`)} message={t('locked.message')}>
      <Button label={t('locked.subscribe')} onPress={() => navigation.navigate('Subscription')} />
    </EmptyContent>
  );
}
