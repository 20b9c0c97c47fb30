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
  const [deleteDocument, isDeleting] = useAsyncAction(async () => {
    await deleteRecord('document', document);
    showSuccess(t('documentDetail.deleted'));
    navigation.goBack();
  });

  return (
    <ConfirmationSheet
      title={t('documentDetail.deleteTitle', { name: getDocumentTitle(document, t) })}
      message={t('documentDetail.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isDeleting}
      onConfirm={deleteDocument}
      onCancel={onCancel}
    />
  );
}
