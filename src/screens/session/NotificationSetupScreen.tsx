import { SetupLayout } from '../../features/session/SetupLayout';
import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { TextButton } from '../../ui/TextButton';

export function NotificationSetupScreen() {
  const { t } = useTranslator();
  const { notifications } = useServices();
  const completeStep = useAppStore('session', (state) => state.completeNotificationSetup);
  const [skipPermission] = useAsyncAction(completeStep, 'errors.saveFailed');
  const [requestPermission, isRequesting] = useAsyncAction(async () => {
    await notifications.configureChannel(t('alerts.channelName'));
    await notifications.requestPermission();
    await completeStep();
  });

  return (
    <SetupLayout
      stage="notifications"
      title={t('setup.alertsTitle')}
      message={t('setup.alertsMessage')}
      footer={
        <>
          <Button
            label={t('setup.allowAlerts')}
            isBusy={isRequesting}
            onPress={requestPermission}
          />
          <TextButton
            label={t('common.notNow')}
            isDisabled={isRequesting}
            onPress={skipPermission}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon="notifications-active"
          title={t('setup.alertsTimingTitle')}
          subtitle={t('setup.alertsTimingDetail')}
        />
        <ListRow
          icon="cloud-off"
          title={t('setup.alertsOfflineTitle')}
          subtitle={t('setup.alertsOfflineDetail')}
        />
        <ListRow
          icon="visibility-off"
          title={t('setup.alertsPrivacyTitle')}
          subtitle={t('setup.alertsPrivacyDetail')}
        />
      </RowGroup>
    </SetupLayout>
  );
}
