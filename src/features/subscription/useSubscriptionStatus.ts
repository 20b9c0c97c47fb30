import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { describeEntitlement } from '../../lib/subscription/describeEntitlement';

export function useSubscriptionStatus() {
  const { t } = useTranslator();
  const currentDate = useCurrentDate();
  const entitlement = useEntitlement();
  const productId = useVaultStore('account', (state) => state.account?.subscription?.productId);
  const hasSubscribed = productId !== undefined;
  return {
    entitlement,
    statusText: describeEntitlement(entitlement, { currentDate, hasSubscribed }, t),
    activeProductId: entitlement?.status === 'active' ? productId : undefined,
  };
}
