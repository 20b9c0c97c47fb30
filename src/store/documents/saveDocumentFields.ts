import type { DocumentFields } from '../../lib/documents/documentFields';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import type { VaultStores } from '../createVaultStores';

export type SavedFields = DocumentFields & Pick<VaultDocument, 'predecessorId'>;

/** Saves the form's `fields` and ends the review of the document's scan, if there is one. */
export function saveDocumentFields(
  { records, extraction }: Pick<VaultStores, 'records' | 'extraction'>,
  document: VaultDocument,
  fields: SavedFields,
): Promise<VaultDocument> {
  const { hasConsent, arePaidFeaturesLocked } = extraction.getState().conditions;
  // A later consent or subscription must not upload the scans that were completed manually.
  const isQueued = document.extractionState === 'queued' && hasConsent && !arePaidFeaturesLocked;
  return records.getState().updateRecord('document', document, {
    ...fields,
    extractionState: isQueued ? 'queued' : 'none',
    extractionResult: null,
    extractionFailure: null,
    extractionConfidence: document.extractionResult?.confidence ?? document.extractionConfidence,
  });
}
