import { NextAlertsSection } from '../../features/alerts/NextAlertsSection';
import { DocumentHeaderActions } from '../../features/documents/DocumentHeaderActions';
import { DocumentMainAction } from '../../features/documents/DocumentMainAction';
import { DocumentSummaryCard } from '../../features/documents/DocumentSummaryCard';
import { HistorySection } from '../../features/documents/HistorySection';
import { MissingDocumentContent } from '../../features/documents/MissingDocumentContent';
import { ExtractionStatusBanner } from '../../features/scan/ExtractionStatusBanner';
import { ScanPreview } from '../../features/scan/ScanPreview';
import { useDocument } from '../../hooks/useDocuments';
import { isCurrentDocument } from '../../lib/documents/documentStatus';
import type { ScreenProps } from '../../navigation/routeParams';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>) {
  const document = useDocument(route.params.documentId);
  if (!document) return <MissingDocumentContent />;
  return (
    <ScreenLayout
      key={document.id}
      footer={isCurrentDocument(document) && <DocumentMainAction document={document} />}
    >
      <DocumentHeaderActions document={document} />
      <ScanPreview document={document} minHeight={180} />
      <ExtractionStatusBanner document={document} />
      <DocumentSummaryCard document={document} />
      <NextAlertsSection document={document} />
      <HistorySection document={document} />
    </ScreenLayout>
  );
}
