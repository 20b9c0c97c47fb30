import type { ProgressListener } from '../../lib/async/ProgressListener';
import {
  MAX_EXPORTED_SCAN_BYTE_COUNT,
  writeExportArchive,
} from '../../lib/dataTransfer/writeExportArchive';
import { toLocalIsoDate } from '../../lib/dates/localDate';
import { sumImageSizes } from '../../lib/images/imageSizes';
import { UserFacingError } from '../../lib/localization/UserFacingError';
import { ZIP_MIME_TYPE } from '../../lib/sharing/createZipWriter';
import type { AppServices } from '../../services/AppServices';
import { writeAndShareFile } from '../../services/sharing/outgoingFiles';
import type { VaultStores } from '../createVaultStores';

interface ExportCallbacks {
  onProgress: ProgressListener;
  /** Resolves to whether the archive may be shared without these images. */
  confirmMissingImages: (imageIds: readonly string[]) => Promise<boolean>;
}

/** Writes the whole vault to one ZIP file and opens the share sheet. */
export async function exportVault(
  { fileSharer, clock }: Pick<AppServices, 'fileSharer' | 'clock'>,
  { records, images, chat }: Pick<VaultStores, 'records' | 'images' | 'chat'>,
  { onProgress, confirmMissingImages }: ExportCallbacks,
): Promise<void> {
  const { documents, voyages, profile } = records.getState();
  const { readImage, listImageSizes } = images.getState();
  const imageIds = documents.flatMap((document) => document.imageIds);
  const byteCount = sumImageSizes(imageIds, await listImageSizes());
  if (byteCount > MAX_EXPORTED_SCAN_BYTE_COUNT) {
    const message = `Scan byteCount ${byteCount} exceeds ${MAX_EXPORTED_SCAN_BYTE_COUNT}`;
    throw new UserFacingError(message, 'dataExport.tooLarge');
  }

  await chat.getState().loadHistory();
  const currentTime = clock.getCurrentTime();
  const source = {
    documents,
    voyages,
    profile,
    readImage,
    chatMessages: chat.getState().messages,
    exportedAt: currentTime.toISOString(),
  };
  const fileName = `Keelbook export ${toLocalIsoDate(currentTime)}.zip`;
  await writeAndShareFile(fileSharer, { fileName, mimeType: ZIP_MIME_TYPE }, async (file) => {
    const { missingImageIds } = await writeExportArchive(file, source, onProgress);
    if (missingImageIds.length > 0 && !(await confirmMissingImages(missingImageIds))) {
      throw new UserFacingError('The user declined an incomplete export', 'dataExport.cancelled');
    }
  });
}
