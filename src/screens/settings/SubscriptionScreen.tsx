import { useState } from 'react';

import { PaidFeatureList } from '../../features/subscription/PaidFeatureList';
import { PlanPicker } from '../../features/subscription/PlanPicker';
import { SubscriptionStatusCard } from '../../features/subscription/SubscriptionStatusCard';
import { usePurchaseActions } from '../../features/subscription/usePurchaseActions';
import { useSubscriptionStatus } from '../../features/subscription/useSubscriptionStatus';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { PRODUCT_IDS, type SubscriptionPlan } from '../../lib/subscription/plans';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function SubscriptionScreen() {
  const { t } = useTranslator();
  const { billing } = useServices();
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const isRequestRunning = useVaultStore('billing', (state) => state.isRequestRunning);
  const isAwaitingConfirmation = useVaultStore('billing', (state) => state.isAwaitingConfirmation);
  const { activeProductId } = useSubscriptionStatus();
  const { startPurchase, isPurchasing, startRestore, isRestoring, refusal } = usePurchaseActions();
  const [selectedPlan, setSelectedPlan] = useState<SubscriptionPlan | null>(null);
  const plan = selectedPlan ?? (activeProductId === PRODUCT_IDS.monthly ? 'monthly' : 'yearly');

  if (!billing) {
    return (
      <ScreenLayout>
        <SubscriptionStatusCard />
        <Banner tone="neutral" icon="info" message={t('subscription.unavailable')} />
        <PaidFeatureList />
      </ScreenLayout>
    );
  }

  const footer = (
    <>
      {refusal && <Banner tone="danger" icon="error" message={t(`subscription.${refusal}`)} />}
      {PRODUCT_IDS[plan] !== activeProductId && (
        <Button
          label={t(activeProductId ? 'subscription.changePlan' : 'locked.subscribe')}
          isBusy={isPurchasing}
          isDisabled={!isOnline || isRequestRunning || isAwaitingConfirmation}
          onPress={() => startPurchase(PRODUCT_IDS[plan])}
        />
      )}
      <Button
        label={t('subscription.restore')}
        variant="secondary"
        isBusy={isRestoring}
        isDisabled={!isOnline || isRequestRunning}
        onPress={startRestore}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <SubscriptionStatusCard />
      {!isOnline && <Banner tone="neutral" icon="cloud-off" message={t('subscription.offline')} />}
      {isAwaitingConfirmation && (
        <Banner
          tone="primary"
          icon="schedule"
          title={t('subscription.pending')}
          message={t('subscription.pendingMessage')}
        />
      )}
      <PlanPicker selectedPlan={plan} onSelect={setSelectedPlan} />
      <PaidFeatureList />
    </ScreenLayout>
  );
}
