import { AppLogo } from '../../features/session/AppLogo';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ScreenProps } from '../../navigation/routeParams';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslator();
  const { appVersion } = useServices().operatingSystem;

  return (
    <ScreenLayout>
      <AppLogo />
      <ScreenHeading
        title={t('common.appName')}
        subtitle={t('about.version', { version: appVersion })}
      />
      <AppText>{t('welcome.tagline')}</AppText>
      <RowGroup>
        <ListRow
          icon="privacy-tip"
          title={t('screenTitles.privacy')}
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <ListRow
          icon="gavel"
          title={t('screenTitles.terms')}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <ListRow
          icon="code"
          title={t('screenTitles.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
      <AppText color="muted">{t('legal.terms.guidance.text')}</AppText>
    </ScreenLayout>
  );
}
