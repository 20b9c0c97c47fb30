import { useDocuments } from '../../hooks/useDocuments';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isConfirmedDocument, isCurrentDocument } from '../../lib/documents/documentStatus';
import { Banner } from '../../ui/Banner';

/** Asks for the review of scans that were read, or else for the details of unread ones. */
export function PendingScansBanner() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const documents = useDocuments().filter(isCurrentDocument);
  const readScans = documents.filter(({ extractionState }) => extractionState === 'needsReview');
  const hasReadScans = readScans.length > 0;
  const scans = hasReadScans
    ? readScans
    : documents.filter((document) => !isConfirmedDocument(document));
  const [firstScan] = scans;
  if (!firstScan) return null;

  return (
    <Banner
      tone="primary"
      icon="document-scanner"
      message={t(hasReadScans ? 'home.scansToReview' : 'home.unreadScans', { count: scans.length })}
      action={{
        label: t(hasReadScans ? 'home.review' : 'documentDetail.enterDetails'),
        onPress: () => navigation.navigate('DocumentForm', { documentId: firstScan.id }),
      }}
    />
  );
}
