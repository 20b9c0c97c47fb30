import type { ProgressListener } from '../../lib/async/ProgressListener';
import { UserFacingError } from '../../lib/localization/UserFacingError';
import { createZipWriter } from '../../lib/sharing/createZipWriter';
import type { ScanFile } from '../../lib/sharing/listScanFiles';
import type { CopiesPlan } from '../../lib/sharing/planCopies';
import type { FileSharer, OutgoingFile } from '../interfaces/fileExchange';
import { writeAndShareFile } from './outgoingFiles';

interface ShareOptions {
  fileSharer: FileSharer;
  readImage: (imageId: string) => Promise<Uint8Array | null>;
  onProgress: ProgressListener;
  signal: AbortSignal;
}

/** Opens the share sheet only after every page of the plan has been written. */
export async function shareCopies(
  { outputFile, scanFiles }: CopiesPlan,
  { fileSharer, readImage, onProgress, signal }: ShareOptions,
): Promise<void> {
  async function readPage({ imageId }: ScanFile): Promise<Uint8Array> {
    const bytes = await readImage(imageId);
    if (signal.aborted) throw new UserFacingError('Sharing was aborted', 'shareCopies.cancelled');
    if (bytes) return bytes;
    throw new UserFacingError(`Image ${imageId} is unreadable`, 'shareCopies.readFailed');
  }

  async function writeContent(file: OutgoingFile) {
    const [firstFile] = scanFiles;
    if (firstFile && scanFiles.length === 1) return file.appendBytes(await readPage(firstFile));

    const zipWriter = createZipWriter(file);
    for (const [index, scanFile] of scanFiles.entries()) {
      await zipWriter.addEntry(scanFile.fileName, await readPage(scanFile));
      onProgress((index + 1) / scanFiles.length);
    }
    await zipWriter.finishArchive();
  }

  if (outputFile) await writeAndShareFile(fileSharer, outputFile, writeContent);
}
