import type { VaultDocument } from '../lib/documents/vaultDocument';
import { useVaultStore } from './useVaultStore';

export function useDocument(documentId: string | null | undefined): VaultDocument | undefined {
  return useVaultStore('records', (state) => state.documents.find(({ id }) => id === documentId));
}
