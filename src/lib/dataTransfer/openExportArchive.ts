import type { ProgressListener } from '../async/ProgressListener';
import { MANIFEST_FILE_NAME, type ExportedScan, type ExportManifest } from './exportManifest';
import { ImportFileError } from './ImportFileError';
import { listZipEntries, type ByteSource, type ZipEntry } from './listZipEntries';
import { parseManifest } from './parseManifest';
import { processScans } from './processScans';
import { readZipEntry } from './readZipEntry';

export interface ExportArchive {
  manifest: ExportManifest;
  readScan: (scan: ExportedScan) => Promise<Uint8Array>;
}

function findManifestEntry(entries: readonly ZipEntry[]): ZipEntry {
  // Windows PowerShell writes backslashes as separators.
  const [entry, secondEntry] = entries.filter(
    ({ path }) => path.split(/[/\\]/).pop() === MANIFEST_FILE_NAME,
  );
  if (!entry) throw new ImportFileError('notExport');
  if (secondEntry) throw new ImportFileError('multipleExports');
  return entry;
}

// Scans are found by content, because archivers re-encode and re-normalize non-ASCII file names.
function getContentKey({ byteCount, crc32 }: ZipEntry | ExportedScan): string {
  return `${byteCount} ${crc32}`;
}

/** Validates the manifest and every scan. Rejects with `ImportFileError` if any is damaged. */
export async function openExportArchive(
  source: ByteSource,
  onProgress: ProgressListener,
): Promise<ExportArchive> {
  onProgress(0);
  const entries = await listZipEntries(source);
  const manifest = await parseManifest(await readZipEntry(source, findManifestEntry(entries)));
  const entriesByContent = new Map(entries.map((entry) => [getContentKey(entry), entry]));

  async function readScan(scan: ExportedScan) {
    const entry = entriesByContent.get(getContentKey(scan));
    if (!entry) throw new ImportFileError('missingScan', scan.path);
    return readZipEntry(source, entry);
  }

  await processScans(manifest.scans, readScan, onProgress);
  return { manifest, readScan };
}
