import { useTranslator } from '../../i18n/TranslatorContext';
import { getEntitlementEndDate } from '../../lib/subscription/describeEntitlement';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { useSubscriptionStatus } from './useSubscriptionStatus';

const STATUS_APPEARANCE = {
  trial: { icon: 'hourglass-top', iconTone: 'primary' },
  active: { icon: 'verified', iconTone: 'success' },
  expired: { icon: 'lock', iconTone: 'warning' },
  unknown: { icon: 'cloud-off', iconTone: 'neutral' },
} as const;

export function SubscriptionStatusCard() {
  const { t, formatDate } = useTranslator();
  const { entitlement, statusText } = useSubscriptionStatus();
  const status = entitlement?.status ?? 'unknown';
  const endDate = entitlement && getEntitlementEndDate(entitlement);
  const endDateKey = status === 'expired' ? 'subscription.endedOn' : 'subscription.validUntil';

  return (
    <RowGroup>
      <ListRow
        {...STATUS_APPEARANCE[status]}
        title={statusText}
        subtitle={endDate ? t(endDateKey, { date: formatDate(endDate) }) : undefined}
      />
    </RowGroup>
  );
}
