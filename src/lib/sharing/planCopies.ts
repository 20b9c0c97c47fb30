import type { VaultDocument } from '../documents/vaultDocument';
import type { Translate } from '../localization/createTranslator';
import { formatFileSize, joinCaptionParts } from '../localization/displayNames';
import { ZIP_MIME_TYPE } from './createZipWriter';
import { listScanFiles, type ScanFile } from './listScanFiles';
import { sanitizeFileName } from './sanitizeFileName';

/** The plaintext size of each image on this phone, by image id. */
export type ImageSizes = ReadonlyMap<string, number>;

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

export function sumImageSizes(imageIds: readonly string[], imageSizes: ImageSizes): number {
  return imageIds.reduce((sum, imageId) => sum + (imageSizes.get(imageId) ?? 0), 0);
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

/** Returns the page count and size of a document's scan, or the reason why it is incomplete. */
export function describeScan(
  { imageIds, scanMimeType }: VaultDocument,
  imageSizes: ImageSizes,
  t: Translate,
): string {
  if (imageIds.length === 0) return t('shareCopies.noScan');
  const unavailableCount = imageIds.filter((imageId) => !imageSizes.has(imageId)).length;
  if (unavailableCount === imageIds.length) return t('shareCopies.scanUnavailable');
  if (unavailableCount > 0) return t('shareCopies.pagesUnavailable', { count: unavailableCount });
  return joinCaptionParts([
    scanMimeType === 'application/pdf'
      ? t('shareCopies.pdf')
      : t('shareCopies.pageCount', { count: imageIds.length }),
    formatFileSize(sumImageSizes(imageIds, imageSizes), t),
  ]);
}
