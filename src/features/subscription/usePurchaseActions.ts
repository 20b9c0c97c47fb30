import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useVaultStores } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useToasts } from '../../ui/useToasts';

export function usePurchaseActions() {
  const { t } = useTranslator();
  const { showSuccess } = useToasts();
  const { billing } = useVaultStores();
  const [refusal, setRefusal] = useState<'refused' | 'notFound' | null>(null);

  const [startPurchase, isPurchasing] = useAsyncAction(async (productId: string) => {
    setRefusal(null);
    const outcome = await billing.getState().purchaseProduct(productId);
    if (outcome === 'refused') setRefusal('refused');
  });

  const [startRestore, isRestoring] = useAsyncAction(async () => {
    setRefusal(null);
    const hasSubscription = await billing.getState().restorePurchases();
    if (billing.getState().isAwaitingConfirmation) return;
    if (hasSubscription) showSuccess(t('subscription.restored'));
    else setRefusal('notFound');
  });

  return { startPurchase, isPurchasing, startRestore, isRestoring, refusal };
}
