import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../features/session/AppLogo';
import { EmailForm, type EmailFormProps } from '../../features/session/EmailForm';
import { LanguageButton } from '../../features/session/LanguageButton';
import { LegalLinks } from '../../features/session/LegalLinks';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function WelcomeScreen(formProps: EmailFormProps) {
  const { t } = useTranslator();
  return (
    <ScreenLayout
      footer={
        <>
          <EmailForm {...formProps} />
          <LegalLinks />
        </>
      }
    >
      <LanguageButton />
      <View style={styles.spacer} />
      <AppLogo />
      <ScreenHeading title={t('common.appName')} subtitle={t('welcome.tagline')} />
      <RowGroup>
        <ListRow
          icon="document-scanner"
          title={t('welcome.scanTitle')}
          subtitle={t('welcome.scanDetail')}
        />
        <ListRow
          icon="notifications-active"
          title={t('welcome.alertsTitle')}
          subtitle={t('welcome.alertsDetail')}
        />
        <ListRow
          icon="lock"
          title={t('welcome.privacyTitle')}
          subtitle={t('welcome.privacyDetail')}
        />
      </RowGroup>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1, maxHeight: SPACING.xxl },
});
