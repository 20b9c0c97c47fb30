// fflate reads an archive only from memory or front to back, and verifies no checksum. The field
// offsets are those of PKWARE's APPNOTE, sections 4.3.12 and 4.3.16.
import { createView } from '@noble/hashes/utils.js';

import { ImportFileError } from './ImportFileError';

export interface ByteSource {
  byteCount: number;
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
}

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  compressedByteCount: number;
  byteCount: number;
  localHeaderOffset: number;
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTE_COUNT = 46;
const ZIP64_MARKER = 0xffffffff;
const MAX_DIRECTORY_BYTE_COUNT = 16_000_000;

async function locateCentralDirectory(source: ByteSource) {
  const tailByteCount = Math.min(source.byteCount, END_RECORD_BYTE_COUNT + MAX_COMMENT_BYTE_COUNT);
  const tail = createView(await source.readBytes(source.byteCount - tailByteCount, tailByteCount));
  for (let position = tail.byteLength - END_RECORD_BYTE_COUNT; position >= 0; position -= 1) {
    if (tail.getUint32(position, true) !== END_RECORD_SIGNATURE) continue;
    return {
      entryCount: tail.getUint16(position + 10, true),
      byteCount: tail.getUint32(position + 12, true),
      offset: tail.getUint32(position + 16, true),
    };
  }
  throw new ImportFileError('notZip');
}

function parseEntry(bytes: Uint8Array): { entry: ZipEntry; headerByteCount: number } {
  const view = createView(bytes);
  if (bytes.length < ENTRY_HEADER_BYTE_COUNT || view.getUint32(0, true) !== ENTRY_SIGNATURE) {
    throw new ImportFileError('notZip');
  }
  const pathEnd = ENTRY_HEADER_BYTE_COUNT + view.getUint16(28, true);
  const entry = {
    path: new TextDecoder().decode(bytes.subarray(ENTRY_HEADER_BYTE_COUNT, pathEnd)),
    isEncrypted: (view.getUint16(8, true) & 1) === 1,
    compressionMethod: view.getUint16(10, true),
    crc32: view.getUint32(16, true),
    compressedByteCount: view.getUint32(20, true),
    byteCount: view.getUint32(24, true),
    localHeaderOffset: view.getUint32(42, true),
  };
  if (
    [entry.compressedByteCount, entry.byteCount, entry.localHeaderOffset].includes(ZIP64_MARKER)
  ) {
    throw new ImportFileError('unsupportedZip', entry.path);
  }
  const extraFieldByteCount = view.getUint16(30, true);
  const commentByteCount = view.getUint16(32, true);
  return { entry, headerByteCount: pathEnd + extraFieldByteCount + commentByteCount };
}

/** Reads only the central directory of the archive in `source`. */
export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const { entryCount, byteCount, offset } = await locateCentralDirectory(source);
  if (offset === ZIP64_MARKER) throw new ImportFileError('unsupportedZip');
  if (offset + byteCount > source.byteCount) throw new ImportFileError('notZip');
  if (byteCount > MAX_DIRECTORY_BYTE_COUNT) throw new ImportFileError('tooLarge');

  let unparsedBytes = await source.readBytes(offset, byteCount);
  const entries: ZipEntry[] = [];
  while (entries.length < entryCount) {
    const { entry, headerByteCount } = parseEntry(unparsedBytes);
    entries.push(entry);
    unparsedBytes = unparsedBytes.subarray(headerByteCount);
  }
  return entries;
}
