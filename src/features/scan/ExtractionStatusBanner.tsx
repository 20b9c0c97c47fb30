import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findExtractionFailure } from '../../lib/documents/extractionReview';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { Banner } from '../../ui/Banner';
import { QueuedScanBanner } from './QueuedScanBanner';

interface ExtractionStatusBannerProps {
  document: VaultDocument;
}

/** Explains why a scan has no values to review. Renders nothing otherwise. */
export function ExtractionStatusBanner({ document }: ExtractionStatusBannerProps) {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  if (document.extractionState === 'queued') return <QueuedScanBanner document={document} />;

  const failure = findExtractionFailure(document);
  if (!failure) return null;
  return (
    <Banner
      tone="warning"
      icon="error"
      message={t(`extraction.failed.${failure}`)}
      action={{
        label: t('documentDetail.replaceScan'),
        onPress: () => navigation.navigate('Scan', { purpose: 'replace', documentId: document.id }),
      }}
    />
  );
}
