import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import type { ReadinessItem } from '../../lib/readiness/readiness';

/** Returns a function that opens an item's document, its review, or Scan when it has none. */
export function useReadinessItemNavigation(): (item: ReadinessItem<VaultDocument>) => void {
  const navigation = useRootNavigation();
  return ({ document, status }) => {
    if (!document) navigation.navigate('Scan');
    else if (status === 'unreviewed') {
      navigation.navigate('DocumentForm', { documentId: document.id });
    } else navigation.navigate('DocumentDetail', { documentId: document.id });
  };
}
