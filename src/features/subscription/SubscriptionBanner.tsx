import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findUncoveredSignOff } from '../../lib/subscription/describeEntitlement';
import { Banner } from '../../ui/Banner';
import { useSubscriptionStatus } from './useSubscriptionStatus';

/** Renders nothing for a subscription that lasts until every planned sign-off. */
export function SubscriptionBanner() {
  const { t, formatDate } = useTranslator();
  const navigation = useRootNavigation();
  const { entitlement, statusText } = useSubscriptionStatus();
  const voyages = useVoyages();
  const isPending = useVaultStore(
    'billing',
    (state) => state.isRequestRunning || state.isAwaitingConfirmation,
  );
  const isSubscribed = entitlement?.status === 'active';
  const action = {
    label: t(isSubscribed || isPending ? 'subscription.view' : 'locked.subscribe'),
    onPress: () => navigation.navigate('Subscription'),
  };

  if (isPending) {
    return <Banner tone="neutral" message={t('subscription.pending')} action={action} />;
  }
  if (!entitlement) return null;

  const signOffDate = findUncoveredSignOff(entitlement, voyages);
  if (signOffDate) {
    const messageKey = isSubscribed ? 'subscription.endsOnBoard' : 'subscription.trialEndsOnBoard';
    return (
      <Banner
        tone="warning"
        title={isSubscribed ? undefined : statusText}
        message={t(messageKey, { date: formatDate(signOffDate) })}
        action={action}
      />
    );
  }
  if (isSubscribed) return null;
  const tone = entitlement.status === 'expired' ? 'warning' : 'neutral';
  return <Banner tone={tone} message={statusText} action={action} />;
}
