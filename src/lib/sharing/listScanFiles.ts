import type { ScanMimeType, VaultDocument } from '../documents/vaultDocument';
import { sanitizeFileName } from './sanitizeFileName';

export interface ScanFile {
  documentId: string;
  imageId: string;
  /** Examples: `Passport.jpg`, `Passport - 2.jpg` (page 2), `Passport (2).jpg` (equal name). */
  fileName: string;
  mimeType: ScanMimeType;
}

type ScannedDocument = Pick<VaultDocument, 'id' | 'name' | 'imageIds' | 'scanMimeType'>;

const FILE_EXTENSIONS: Record<ScanMimeType, string> = {
  'image/jpeg': 'jpg',
  'application/pdf': 'pdf',
};
const FALLBACK_BASE_NAME = 'Scan';

function createScanFiles(document: ScannedDocument, baseName: string): ScanFile[] {
  const { id: documentId, imageIds, scanMimeType: mimeType } = document;
  return imageIds.map((imageId, pageIndex) => {
    const pageSuffix = imageIds.length > 1 ? ` - ${pageIndex + 1}` : '';
    const fileName = `${baseName}${pageSuffix}.${FILE_EXTENSIONS[mimeType]}`;
    return { documentId, imageId, fileName, mimeType };
  });
}

/** Returns one file per page of `documents`. The names are unique when case is ignored. */
export function listScanFiles(documents: readonly ScannedDocument[]): ScanFile[] {
  const usedFileNames = new Set<string>();
  const lastSequenceNumbers = new Map<string, number>();

  return documents.flatMap((document) => {
    if (document.imageIds.length === 0) return [];
    const baseName = sanitizeFileName(document.name) || FALLBACK_BASE_NAME;
    let sequenceNumber = lastSequenceNumbers.get(baseName.toLowerCase()) ?? 0;
    let scanFiles: ScanFile[];
    do {
      sequenceNumber += 1;
      const sequenceSuffix = sequenceNumber > 1 ? ` (${sequenceNumber})` : '';
      scanFiles = createScanFiles(document, baseName + sequenceSuffix);
    } while (scanFiles.some(({ fileName }) => usedFileNames.has(fileName.toLowerCase())));

    lastSequenceNumbers.set(baseName.toLowerCase(), sequenceNumber);
    for (const { fileName } of scanFiles) usedFileNames.add(fileName.toLowerCase());
    return scanFiles;
  });
}
