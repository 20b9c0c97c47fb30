import { AccountSection } from '../../features/settings/AccountSection';
import { AppSettingsSection } from '../../features/settings/AppSettingsSection';
import { PrivacySection } from '../../features/settings/PrivacySection';
import { useSubscriptionStatus } from '../../features/subscription/useSubscriptionStatus';
import { useAppStore } from '../../hooks/useAppStore';
import { useProfile } from '../../hooks/useProfile';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getRankName, joinCaptionParts } from '../../lib/localization/displayNames';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { SectionHeading } from '../../ui/SectionHeading';

export function SettingsScreen() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const email = useAppStore('session', (state) => state.session?.email);
  const { statusText } = useSubscriptionStatus();
  const { displayName, currentRank } = useProfile();
  const profileText = joinCaptionParts([displayName, currentRank && getRankName(currentRank, t)]);

  return (
    <ScreenLayout>
      <ScreenHeading title={t('tabs.settings')} subtitle={email} />
      <RowGroup>
        <ListRow
          icon="person"
          title={t('screenTitles.profile')}
          subtitle={profileText || t('settings.profileHint')}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="workspace-premium"
          title={t('screenTitles.subscription')}
          subtitle={statusText}
          onPress={() => navigation.navigate('Subscription')}
        />
      </RowGroup>
      <AppSettingsSection />
      <PrivacySection />
      <SectionHeading title={t('settings.sections.data')} />
      <RowGroup>
        <ListRow
          icon="cloud-sync"
          title={t('screenTitles.backup')}
          subtitle={t('settings.backupHint')}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="import-export"
          title={t('screenTitles.dataTransfer')}
          subtitle={t('settings.dataTransferHint')}
          onPress={() => navigation.navigate('DataTransfer')}
        />
      </RowGroup>
      <AccountSection />
    </ScreenLayout>
  );
}
