import type { VaultDocument } from '../documents/vaultDocument';
import { sumImageSizes, type ImageSizes } from '../images/imageSizes';
import type { Translate } from '../localization/createTranslator';
import { joinCaptionParts } from '../localization/displayNames';
import { formatFileSize } from '../localization/formatFileSize';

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
