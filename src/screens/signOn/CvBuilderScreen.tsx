import { CvExportButton } from '../../features/cv/CvExportButton';
import { CvOptions } from '../../features/cv/CvOptions';
import { CvPreview } from '../../features/cv/CvPreview';
import { useCv } from '../../features/cv/useCv';
import { EarlierOpenVoyageBanner } from '../../features/seaService/EarlierOpenVoyageBanner';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ScreenProps } from '../../navigation/routeParams';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function CvBuilderScreen({ navigation }: ScreenProps<'CvBuilder'>) {
  const { t } = useTranslator();
  const cv = useCv();
  const { model, expiredDocuments, unreviewedCount } = cv;

  const header = (
    <>
      <CvOptions />
      <EarlierOpenVoyageBanner />
      {expiredDocuments.length > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          message={t('cv.expired.title', { count: expiredDocuments.length })}
        />
      )}
      {unreviewedCount > 0 && (
        <Banner
          tone="neutral"
          icon="info"
          message={t('cv.unreviewed', { count: unreviewedCount })}
        />
      )}
    </>
  );

  const emptyContent = (
    <EmptyContent icon="description" title={t('cv.empty.title')} message={t('cv.empty.message')}>
      <Button label={t('vault.add')} onPress={() => navigation.navigate('Scan')} />
      <Button
        label={t('cv.empty.addVoyage')}
        variant="secondary"
        onPress={() => navigation.navigate('VoyageForm')}
      />
    </EmptyContent>
  );

  return (
    <ScreenLayout isScrollable={false} footer={<CvExportButton cv={cv} />}>
      <CvPreview model={model} header={header} emptyContent={emptyContent} />
    </ScreenLayout>
  );
}
