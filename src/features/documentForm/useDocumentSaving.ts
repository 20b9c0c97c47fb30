import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useVaultStores } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isConfirmedDocument } from '../../lib/documents/documentStatus';
import type { DocumentContent, VaultDocument } from '../../lib/documents/vaultDocument';
import { saveDocumentFields, type SavedFields } from '../../store/documents/saveDocumentFields';
import { useToasts } from '../../ui/useToasts';
import { useDocumentArchiving } from '../documents/useDocumentArchiving';

/** Returns a function that saves the form and opens the saved document. */
export function useDocumentSaving(document: VaultDocument | DocumentContent) {
  const { t } = useTranslator();
  const { logger } = useServices();
  const { showSuccess, showError } = useToasts();
  const navigation = useRootNavigation();
  const stores = useVaultStores();
  const setArchived = useDocumentArchiving();

  /** Does not reject: the renewal is already saved, and a second submission would duplicate it. */
  async function archivePredecessor(predecessorId: string) {
    try {
      await setArchived(predecessorId, true);
      showSuccess(t('documentForm.renewed'));
    } catch (error) {
      logger.logError(`Archiving predecessor ${predecessorId} failed`, error);
      showError(t('documentForm.archiveFailed'));
    }
  }

  return async (fields: SavedFields) => {
    const savedDocument =
      'id' in document
        ? await saveDocumentFields(stores, document, fields)
        : await stores.records.getState().createRecord('document', { ...document, ...fields });

    if (fields.predecessorId !== null && !isConfirmedDocument(document)) {
      await archivePredecessor(fields.predecessorId);
    } else {
      showSuccess(t('documentForm.saved'));
    }
    navigation.popTo('DocumentDetail', { documentId: savedDocument.id });
  };
}
