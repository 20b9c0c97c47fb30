import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { IncompleteRestoreBanner } from '../backup/IncompleteRestoreBanner';
import { CvLink } from './CvLink';

export function EmptySeaServiceContent() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  return (
    <>
      <ScreenHeading title={t('tabs.seaService')} />
      <IncompleteRestoreBanner />
      <EmptyContent
        icon="directions-boat"
        title={t('seaService.emptyTitle')}
        message={t('seaService.emptyMessage')}
      >
        <Button
          label={t('seaService.logVoyage')}
          onPress={() => navigation.navigate('VoyageForm')}
        />
        <Button
          label={t('seaService.importCsv')}
          variant="secondary"
          onPress={() => navigation.navigate('VoyageImport')}
        />
      </EmptyContent>
      <CvLink />
    </>
  );
}
