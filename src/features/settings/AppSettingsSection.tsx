import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { LANGUAGE_ENDONYMS } from '../../lib/localization/languages';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { LanguageSheet } from '../session/LanguageSheet';
import { ThemeSheet } from './ThemeSheet';

export function AppSettingsSection() {
  const { t, language } = useTranslator();
  const navigation = useRootNavigation();
  const theme = useAppStore('preferences', (state) => state.preferences.theme);
  const updateProfile = useVaultStore('records', (state) => state.updateProfile);
  const { permission } = useNotificationPermission();
  const isPermissionMissing = permission === 'denied' || permission === 'undetermined';
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);

  return (
    <>
      <SectionHeading title={t('settings.sections.app')} />
      <RowGroup>
        <ListRow
          icon="notifications"
          title={t('screenTitles.alertSettings')}
          subtitle={permission === 'granted' ? t('settings.notificationsOn') : undefined}
          warning={isPermissionMissing ? t('settings.notificationsOff') : undefined}
          onPress={() => navigation.navigate('AlertSettings')}
        />
        <ListRow
          icon="language"
          title={t('languagePicker.title')}
          subtitle={LANGUAGE_ENDONYMS[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="contrast"
          title={t('settings.theme')}
          subtitle={t(`settings.themes.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          icon="info"
          title={t('screenTitles.about')}
          subtitle={t('settings.aboutHint')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {openSheet === 'language' && (
        <LanguageSheet
          onSelect={(selectedLanguage) => updateProfile({ language: selectedLanguage })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'theme' && <ThemeSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
