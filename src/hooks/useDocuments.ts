import type { VaultDocument } from '../lib/documents/vaultDocument';
import { useVaultStore } from './useVaultStore';

/** Includes the archived documents. */
export function useDocuments(): readonly VaultDocument[] {
  return useVaultStore('records', (state) => state.documents);
}

export function useDocument(documentId: string | null | undefined): VaultDocument | undefined {
  return useVaultStore('records', (state) => state.documents.find(({ id }) => id === documentId));
}
