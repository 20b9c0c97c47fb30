import { useState } from 'react';

import { AlertPermissionBanner } from '../../features/alerts/AlertPermissionBanner';
import { AlertWindowSheet } from '../../features/alerts/AlertWindowSheet';
import { CATEGORY_ICONS } from '../../features/documents/categoryIcons';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useProfile, useProfileUpdate } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import { DOCUMENT_CATEGORIES, type DocumentCategory } from '../../lib/documents/documentFields';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { SectionHeading } from '../../ui/SectionHeading';

export function AlertSettingsScreen() {
  const { t } = useTranslator();
  const { permission } = useNotificationPermission();
  const [openAppSettings] = useAsyncAction(useServices().operatingSystem.openAppSettings);
  const { defaultAlertWindowDays } = useProfile();
  const updateProfile = useProfileUpdate();
  const [editedCategory, setEditedCategory] = useState<DocumentCategory | null>(null);

  function saveAlertWindow(category: DocumentCategory, dayCount: number) {
    setEditedCategory(null);
    updateProfile({ defaultAlertWindowDays: { ...defaultAlertWindowDays, [category]: dayCount } });
  }

  return (
    <ScreenLayout>
      <AlertPermissionBanner />
      {permission === 'granted' && (
        <RowGroup>
          <ListRow
            icon="notifications-active"
            iconTone="success"
            title={t('settings.notificationsOn')}
            subtitle={t('common.openSettings')}
            onPress={openAppSettings}
          />
        </RowGroup>
      )}
      <SectionHeading title={t('documents.fields.alertWindowDays')} />
      <AppText color="muted">{t('settings.alertWindowsHint')}</AppText>
      <RowGroup>
        {DOCUMENT_CATEGORIES.map((category) => (
          <ListRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`categories.${category}`)}
            subtitle={t('alerts.daysBefore', { count: defaultAlertWindowDays[category] })}
            onPress={() => setEditedCategory(category)}
          />
        ))}
      </RowGroup>
      <AppText color="muted">{t('alerts.scheduleHint')}</AppText>
      {editedCategory && (
        <AlertWindowSheet
          title={t(`categories.${editedCategory}`)}
          value={defaultAlertWindowDays[editedCategory]}
          onSelect={(dayCount) => saveAlertWindow(editedCategory, dayCount)}
          onClose={() => setEditedCategory(null)}
        />
      )}
    </ScreenLayout>
  );
}
