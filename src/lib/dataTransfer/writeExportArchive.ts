import type { ChatMessage } from '../assistant/chatMessage';
import type { ProgressListener } from '../async/ProgressListener';
import { DecryptionError } from '../crypto/envelope';
import type { IsoInstant } from '../dates/isoDate';
import type { VaultSnapshot } from '../records/createRecordIndex';
import { createZipWriter, type ByteSink } from '../sharing/createZipWriter';
import { listScanFiles, type ScanFile } from '../sharing/listScanFiles';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  MANIFEST_FILE_NAME,
  toExportedRecord,
  type ExportManifest,
} from './exportManifest';
import { formatExportTables } from './exportTables';
import { processScans } from './processScans';

/** Leaves room for the headers and tables within the 4 GiB of an archive without ZIP64. */
export const MAX_EXPORTED_SCAN_BYTE_COUNT = 4_000_000_000;

interface ExportSource extends Pick<VaultSnapshot, 'documents' | 'voyages' | 'profile'> {
  exportedAt: IsoInstant;
  chatMessages: readonly ChatMessage[];
  readImage: (imageId: string) => Promise<Uint8Array | null>;
}

function ignoreDecryptionError(error: unknown): null {
  if (error instanceof DecryptionError) return null;
  throw error;
}

/** An absent or undecryptable image is listed in the resulting manifest's `missingImageIds`. */
export async function writeExportArchive(
  sink: ByteSink,
  source: ExportSource,
  onProgress: ProgressListener,
): Promise<ExportManifest> {
  const zipWriter = createZipWriter(sink);
  const manifest: ExportManifest = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: source.exportedAt,
    userId: source.profile.userId,
    profile: toExportedRecord<'profile'>(source.profile),
    documents: source.documents.map(toExportedRecord<'document'>),
    voyages: source.voyages.map(toExportedRecord<'voyage'>),
    scans: [],
    missingImageIds: [],
  };

  async function writeScan({ imageId, fileName }: ScanFile) {
    const bytes = await source.readImage(imageId).catch(ignoreDecryptionError);
    if (bytes) {
      const path = `scans/${fileName}`;
      const { crc32 } = await zipWriter.addEntry(path, bytes);
      manifest.scans.push({ imageId, path, byteCount: bytes.length, crc32 });
    } else {
      manifest.missingImageIds.push(imageId);
    }
  }

  await processScans(listScanFiles(source.documents), writeScan, onProgress);
  const textFiles = {
    ...formatExportTables(manifest, source.chatMessages),
    [MANIFEST_FILE_NAME]: JSON.stringify(manifest, null, 2),
  };
  for (const [path, text] of Object.entries(textFiles)) {
    await zipWriter.addEntry(path, new TextEncoder().encode(text));
  }
  await zipWriter.finishArchive();
  return manifest;
}
