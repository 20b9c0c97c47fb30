import { useDocuments } from '../../hooks/useDocuments';
import { useTranslator } from '../../i18n/TranslatorContext';
import { listOtherVersions } from '../../lib/documents/renewalHistory';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { DocumentRow } from './DocumentRow';

interface HistorySectionProps {
  document: VaultDocument;
}

export function HistorySection({ document }: HistorySectionProps) {
  const { t } = useTranslator();
  const documents = useDocuments();
  const versions = listOtherVersions(documents, document);
  if (versions.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('documentDetail.history')} />
      <RowGroup>
        {versions.map((version) => (
          <DocumentRow key={version.id} document={version} />
        ))}
      </RowGroup>
    </>
  );
}
