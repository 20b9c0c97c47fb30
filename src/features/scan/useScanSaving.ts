import { useDocument } from '../../hooks/useDocuments';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStores } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createScannedDocument, replaceScan, type Scan } from '../../store/documents/saveScan';
import type { ScanTarget } from '../../store/scanDraftStore';
import { useToasts } from '../../ui/useToasts';

/** Returns a function that saves a scan for `target`, deletes its draft and leaves the screen. */
export function useScanSaving(target: ScanTarget): (scan: Scan) => Promise<void> {
  const { t } = useTranslator();
  const { showSuccess } = useToasts();
  const navigation = useRootNavigation();
  const stores = useVaultStores();
  const { deleteDraft } = stores.scanDrafts.getState();
  // When a sync deletes this document meanwhile, the scan becomes a new document.
  const existingDocument = useDocument(target?.documentId);

  return async (scan) => {
    if (existingDocument && target?.purpose === 'replace') {
      await replaceScan(stores, scan, existingDocument.id);
      await deleteDraft(target);
      showSuccess(t('scan.saved'));
      navigation.goBack();
      return;
    }
    const { id } = await createScannedDocument(stores, scan, existingDocument);
    await deleteDraft(target);
    navigation.replace('DocumentForm', { documentId: id });
    if (stores.consent.getState().aiConsent === 'undecided') navigation.navigate('AiConsent');
  };
}
