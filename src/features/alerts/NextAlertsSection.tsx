import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import { planAlerts } from '../../lib/alerts/planAlerts';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { AlertPermissionBanner } from './AlertPermissionBanner';

interface NextAlertsSectionProps {
  document: VaultDocument;
}

export function NextAlertsSection({ document }: NextAlertsSectionProps) {
  const { t, formatDateTime } = useTranslator();
  const { clock } = useServices();
  // Subscribes to date changes, so that past alerts leave the list.
  useCurrentDate();
  const alerts = planAlerts([document], clock.getCurrentTime());
  if (alerts.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('alerts.next')} />
      <AlertPermissionBanner />
      <RowGroup>
        {alerts.map(({ daysBeforeExpiry, fireAt }) => (
          <ListRow
            key={daysBeforeExpiry}
            icon="notifications"
            title={
              daysBeforeExpiry === 0
                ? t('alerts.onTheDay')
                : t('alerts.daysBefore', { count: daysBeforeExpiry })
            }
            subtitle={formatDateTime(fireAt)}
          />
        ))}
      </RowGroup>
    </>
  );
}
