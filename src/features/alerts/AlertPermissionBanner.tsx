import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Banner } from '../../ui/Banner';

/** Renders nothing while alerts can be delivered. */
export function AlertPermissionBanner() {
  const { t } = useTranslator();
  const { permission, enableNotifications } = useNotificationPermission();
  const hasSchedulingFailed = useVaultStore('alerts', (state) => state.hasSchedulingFailed);

  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        message={t('alerts.permissionMissing')}
        action={{
          label: t(permission === 'denied' ? 'common.openSettings' : 'alerts.turnOn'),
          onPress: enableNotifications,
        }}
      />
    );
  }
  if (!hasSchedulingFailed) return null;
  return <Banner tone="warning" icon="notifications-off" message={t('alerts.schedulingFailed')} />;
}
