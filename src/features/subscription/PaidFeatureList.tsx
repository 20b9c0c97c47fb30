import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';

export function PaidFeatureList() {
  const { t } = useTranslator();
  return (
    <>
      <SectionHeading title={t('subscription.featuresTitle')} />
      <RowGroup>
        <ListRow icon="document-scanner" title={t('subscription.features.scan')} />
        <ListRow icon="note-add" title={t('subscription.features.newRecords')} />
        <ListRow icon="description" title={t('subscription.features.cvExport')} />
        <ListRow icon="chat" title={t('subscription.features.assistant')} />
      </RowGroup>
      <AppText color="muted">{t('subscription.alwaysFree')}</AppText>
    </>
  );
}
