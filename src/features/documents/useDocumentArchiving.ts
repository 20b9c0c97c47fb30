import { useServices } from '../../hooks/useServices';
import { useVaultStore } from '../../hooks/useVaultStore';

export function useDocumentArchiving(): (documentId: string, isArchived: boolean) => Promise<void> {
  const { clock } = useServices();
  const updateCurrentDocument = useVaultStore('records', (state) => state.updateCurrentDocument);
  return (documentId, isArchived) =>
    updateCurrentDocument(documentId, () => ({
      archivedAt: isArchived ? clock.getCurrentTime().toISOString() : null,
    }));
}
