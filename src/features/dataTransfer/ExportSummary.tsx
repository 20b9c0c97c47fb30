import { useDocuments } from '../../hooks/useDocuments';
import { useImageSizes } from '../../hooks/useImageSizes';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { sumImageSizes } from '../../lib/images/imageSizes';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { formatFileSize } from '../../lib/localization/formatFileSize';
import { Banner } from '../../ui/Banner';
import { DetailRow } from '../../ui/DetailRow';
import { RowGroup } from '../../ui/RowGroup';
import { IncompleteRestoreBanner } from '../backup/IncompleteRestoreBanner';

/** Shows what an export will contain, and warns of the records that it cannot contain. */
export function ExportSummary() {
  const { t, formatNumber } = useTranslator();
  const documents = useDocuments();
  const voyageCount = useVaultStore('records', (state) => state.voyages.length);
  const conflictCount = useVaultStore('records', (state) => state.conflicts.length);
  const unreadableCount = useVaultStore('sync', (state) => state.unreadablePaths.length);
  const { imageSizes } = useImageSizes();
  const imageIds = documents.flatMap((document) => document.imageIds);
  const byteCount = imageSizes ? sumImageSizes(imageIds, imageSizes) : 0;

  return (
    <>
      <RowGroup>
        <DetailRow label={t('dataExport.documents')} value={formatNumber(documents.length)} />
        <DetailRow label={t('dataExport.voyages')} value={formatNumber(voyageCount)} />
        <DetailRow
          label={t('dataExport.scans')}
          value={joinCaptionParts([
            formatNumber(imageIds.length),
            byteCount > 0 && formatFileSize(byteCount, t),
          ])}
        />
      </RowGroup>
      <IncompleteRestoreBanner />
      {conflictCount > 0 && (
        <Banner
          tone="neutral"
          title={t('conflicts.count', { count: conflictCount })}
          message={t('dataExport.conflictsExcluded')}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={t('backup.unreadableCount', { count: unreadableCount })}
          message={t('backup.unreadableAdvice')}
        />
      )}
    </>
  );
}
