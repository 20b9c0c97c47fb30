import { useDocuments } from '../../hooks/useDocuments';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isConfirmedDocument, isCurrentDocument } from '../../lib/documents/documentStatus';
import { Banner } from '../../ui/Banner';

/** Links to a scan in the `needsReview` state, or else to any unconfirmed scan. */
export function PendingScansBanner() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const documents = useDocuments().filter(isCurrentDocument);
  const extractedScans = documents.filter(
    ({ extractionState }) => extractionState === 'needsReview',
  );
  const hasExtractedScans = extractedScans.length > 0;
  const scans = hasExtractedScans
    ? extractedScans
    : documents.filter((document) => !isConfirmedDocument(document));
  const [firstScan] = scans;
  if (!firstScan) return null;

  return (
    <Banner
      tone="primary"
      icon="document-scanner"
      message={t(hasExtractedScans ? 'home.scansToReview' : 'home.unreadScans', {
        count: scans.length,
      })}
      action={{
        label: t(hasExtractedScans ? 'home.review' : 'documentDetail.enterDetails'),
        onPress: () => navigation.navigate('DocumentForm', { documentId: firstScan.id }),
      }}
    />
  );
}
