import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getDocumentTitle } from '../../lib/documents/getDocumentTitle';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { useToasts } from '../../ui/useToasts';

interface DeleteDocumentSheetProps {
  document: VaultDocument;
  onCancel: () => void;
}

export function DeleteDocumentSheet({ document, onCancel }: DeleteDocumentSheetProps) {
  const { t } = useTranslator();
  const { showSuccess } = useToasts();
  const navigation = useRootNavigation();
  const deleteRecord = useVaultStore('records', (state) => state.deleteRecord);
  const [deleteDocument] = useAsyncAction(async () => {
    // Leaving first keeps the "not found" state from appearing during the transition.
    navigation.goBack();
    await deleteRecord('document', document);
    showSuccess(t('documentDetail.deleted'));
  });

  return (
    <ConfirmationSheet
      title={t('documentDetail.deleteTitle', { name: getDocumentTitle(document, t) })}
      message={t('documentDetail.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={deleteDocument}
      onCancel={onCancel}
    />
  );
}
