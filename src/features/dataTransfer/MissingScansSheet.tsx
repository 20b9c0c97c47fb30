import { useDocuments } from '../../hooks/useDocuments';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { DocumentWarningList } from '../sharing/DocumentWarningList';

interface MissingScansSheetProps {
  imageIds: readonly string[];
  onConfirm: () => void;
  onCancel: () => void;
}

export function MissingScansSheet({ imageIds, onConfirm, onCancel }: MissingScansSheetProps) {
  const { t } = useTranslator();
  const documents = useDocuments();
  const missingIds = new Set(imageIds);
  const countMissingPages = (document: VaultDocument) =>
    document.imageIds.filter((imageId) => missingIds.has(imageId)).length;

  return (
    <ConfirmationSheet
      title={t('dataExport.missingScans', { count: imageIds.length })}
      message={t('dataExport.missingScansMessage')}
      confirmLabel={t('dataExport.exportAnyway')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <DocumentWarningList
        documents={documents.filter((document) => countMissingPages(document) > 0)}
        getWarning={(document) =>
          t('shareCopies.pagesUnavailable', { count: countMissingPages(document) })
        }
      />
    </ConfirmationSheet>
  );
}
