import { useRankOptions } from '../../features/forms/RankField';
import { SelectField } from '../../features/forms/SelectField';
import { PromotionDetails } from '../../features/promotion/PromotionDetails';
import { RevalidationSection } from '../../features/promotion/RevalidationSection';
import { usePromotionProgress } from '../../features/promotion/usePromotionProgress';
import { useProfileUpdate } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isTargetRank } from '../../lib/seaService/rankRequirements';
import { AppText } from '../../ui/AppText';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function PromotionScreen() {
  const { t } = useTranslator();
  const progress = usePromotionProgress();
  const targetOptions = useRankOptions().filter((option) => isTargetRank(option.value));
  const updateProfile = useProfileUpdate();

  return (
    <ScreenLayout>
      <SelectField
        label={t('promotion.targetRank')}
        options={targetOptions}
        value={progress?.targetRank ?? null}
        onChange={(targetRank) => updateProfile({ targetRank })}
      />
      {progress ? (
        <PromotionDetails progress={progress} />
      ) : (
        <AppText color="muted">{t('promotion.chooseTarget')}</AppText>
      )}
      <RevalidationSection />
    </ScreenLayout>
  );
}
