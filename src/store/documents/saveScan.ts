import { createBlankDocument } from '../../lib/documents/createBlankDocument';
import { isConfirmedDocument } from '../../lib/documents/documentStatus';
import type { ScanMimeType, VaultDocument } from '../../lib/documents/vaultDocument';
import type { VaultStores } from '../createVaultStores';

export interface Scan {
  mimeType: ScanMimeType;
  /** Up to four JPEG pages, or one PDF file. */
  files: readonly Uint8Array[];
}

type ScanStores = Pick<VaultStores, 'records' | 'images' | 'consent'>;

/** Encrypts the files, then saves the record. A failure of either step leaves no new file. */
async function saveImagesThenRecord<Result>(
  images: ScanStores['images'],
  files: Scan['files'],
  saveRecord: (imageIds: string[]) => Promise<Result>,
): Promise<Result> {
  const imageIds: string[] = [];
  try {
    for (const bytes of files) imageIds.push(await images.getState().saveImage(bytes));
    return await saveRecord(imageIds);
  } catch (error) {
    await images.getState().discardImages(imageIds);
    throw error;
  }
}

/** Saves `scan` as a new document and queues its extraction. */
export function createScannedDocument(
  { records, images }: ScanStores,
  scan: Scan,
  predecessor?: VaultDocument,
): Promise<VaultDocument> {
  return saveImagesThenRecord(images, scan.files, (imageIds) =>
    records.getState().createRecord('document', {
      ...createBlankDocument(records.getState().profile, predecessor),
      imageIds,
      scanMimeType: scan.mimeType,
      extractionState: 'queued',
    }),
  );
}

/** The previous files stay on disk until the removal of unreferenced images deletes them. */
export function replaceScan(
  { records, images, consent }: ScanStores,
  scan: Scan,
  documentId: string,
): Promise<void> {
  const hasConsent = consent.getState().aiConsent === 'granted';
  return saveImagesThenRecord(images, scan.files, (imageIds) =>
    records.getState().updateCurrentDocument(documentId, (document) => ({
      imageIds,
      scanMimeType: scan.mimeType,
      extractionState: hasConsent || !isConfirmedDocument(document) ? 'queued' : 'none',
      extractionResult: null,
      extractionFailure: null,
      extractionConfidence: null,
    })),
  );
}
