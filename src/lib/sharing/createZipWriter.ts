import { Zip, ZipDeflate } from 'fflate';

export const ZIP_MIME_TYPE = 'application/zip';

// Info-ZIP's unzip ignores the UTF-8 flag of an entry whose origin is MS-DOS, the default.
const UNIX_ORIGIN = 3;
const UNIX_FILE_ATTRIBUTES = 0o100644 << 16;

export interface ByteSink {
  appendBytes: (bytes: Uint8Array) => Promise<void>;
}

/** The caller must await each call before it makes the next. */
interface ZipWriter {
  /** `path` is relative, with `/` as the separator. */
  addEntry: (path: string, bytes: Uint8Array) => Promise<{ crc32: number }>;
  /** Writes the central directory. */
  finishArchive: () => Promise<void>;
}

/** Streams a ZIP archive to `sink`, holding one entry in memory at a time. */
export function createZipWriter(sink: ByteSink): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await sink.appendBytes(chunk);
  }

  return {
    async addEntry(path, bytes) {
      // JPEG and PDF data is already compressed. Level 0 is used instead of the stored method,
      // because java.util.zip.ZipInputStream rejects a stored entry that has a data descriptor.
      const entry = new ZipDeflate(path, { level: 0 });
      entry.os = UNIX_ORIGIN;
      entry.attrs = UNIX_FILE_ATTRIBUTES;
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
      return { crc32: entry.crc >>> 0 };
    },
    async finishArchive() {
      zip.end();
      await flushChunks();
    },
  };
}
