import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { PromotionCard } from './PromotionCard';
import { usePromotionProgress } from './usePromotionProgress';

export function PromotionLink() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const progress = usePromotionProgress();
  const openPromotion = () => navigation.navigate('Promotion');

  if (progress) return <PromotionCard progress={progress} onPress={openPromotion} />;
  return (
    <RowGroup>
      <ListRow icon="trending-up" title={t('promotion.linkTitle')} onPress={openPromotion} />
    </RowGroup>
  );
}
