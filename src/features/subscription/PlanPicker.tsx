import { useTranslator } from '../../i18n/TranslatorContext';
import { SUBSCRIPTION_PLANS, type SubscriptionPlan } from '../../lib/subscription/plans';
import { AppText } from '../../ui/AppText';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';

interface PlanPickerProps {
  selectedPlan: SubscriptionPlan;
  onSelect: (plan: SubscriptionPlan) => void;
}

export function PlanPicker({ selectedPlan, onSelect }: PlanPickerProps) {
  const { t } = useTranslator();
  return (
    <>
      <SectionHeading title={t('subscription.plansTitle')} />
      <RowGroup>
        {SUBSCRIPTION_PLANS.map((plan) => (
          <ChoiceRow
            key={plan}
            role="radio"
            title={t(`subscription.plans.${plan}.title`)}
            subtitle={t(`subscription.plans.${plan}.detail`)}
            isChecked={plan === selectedPlan}
            onPress={() => onSelect(plan)}
          />
        ))}
      </RowGroup>
      <AppText color="muted">{t('subscription.priceHint')}</AppText>
    </>
  );
}
