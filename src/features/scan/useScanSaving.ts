import { useDocument } from '../../hooks/useDocuments';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStores } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { RootStackParams } from '../../navigation/routeParams';
import { createScannedDocument, replaceScan, type Scan } from '../../store/documents/saveScan';
import { useToasts } from '../../ui/useToasts';

/** Returns a function that saves a scan for the route's purpose and then leaves the screen. */
export function useScanSaving(params: RootStackParams['Scan']): (scan: Scan) => Promise<void> {
  const { t } = useTranslator();
  const { showSuccess } = useToasts();
  const navigation = useRootNavigation();
  const stores = useVaultStores();
  // When a sync deletes this document meanwhile, the scan becomes a new document.
  const existingDocument = useDocument(params?.documentId);

  return async (scan) => {
    if (existingDocument && params?.purpose === 'replace') {
      await replaceScan(stores, scan, existingDocument.id);
      showSuccess(t('scan.saved'));
      navigation.goBack();
      return;
    }
    const { id } = await createScannedDocument(stores, scan, existingDocument);
    navigation.replace('DocumentForm', { documentId: id });
    if (stores.consent.getState().aiConsent === 'undecided') navigation.navigate('AiConsent');
  };
}
