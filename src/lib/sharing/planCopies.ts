import type { VaultDocument } from '../documents/vaultDocument';
import { sumImageSizes, type ImageSizes } from '../images/imageSizes';
import { ZIP_MIME_TYPE } from './createZipWriter';
import { listScanFiles, type ScanFile } from './listScanFiles';
import { sanitizeFileName } from './sanitizeFileName';

export interface CopiesPlan {
  /** The pages that are on this phone. */
  scanFiles: ScanFile[];
  /** The only page itself, a ZIP archive of several pages, or `null` when there is no page. */
  outputFile: { fileName: string; mimeType: string } | null;
  /** Excludes the ZIP headers, which add about 150 bytes per page. */
  byteCount: number;
  /** The documents that have no scan, or have a page that is not on this phone. */
  incompleteDocuments: VaultDocument[];
}

export function hasCompleteScan({ imageIds }: VaultDocument, imageSizes: ImageSizes): boolean {
  return imageIds.length > 0 && imageIds.every((imageId) => imageSizes.has(imageId));
}

/** Determines what sharing `documents` sends, without reading any image. */
export function planCopies(
  documents: readonly VaultDocument[],
  imageSizes: ImageSizes,
  archiveTitle: string,
): CopiesPlan {
  const scanFiles = listScanFiles(documents).filter(({ imageId }) => imageSizes.has(imageId));
  const archive = { fileName: `${sanitizeFileName(archiveTitle)}.zip`, mimeType: ZIP_MIME_TYPE };
  return {
    scanFiles,
    outputFile: scanFiles.length > 1 ? archive : (scanFiles[0] ?? null),
    byteCount: sumImageSizes(
      documents.flatMap(({ imageIds }) => imageIds),
      imageSizes,
    ),
    incompleteDocuments: documents.filter((document) => !hasCompleteScan(document, imageSizes)),
  };
}
