import { concatBytes, createView } from '@noble/hashes/utils.js';
import { Inflate, ZipPassThrough } from 'fflate';

import { ImportFileError } from './ImportFileError';
import type { ByteSource, ZipEntry } from './listZipEntries';

const MAX_ENTRY_BYTE_COUNT = 20_000_000;
const LOCAL_HEADER_BYTE_COUNT = 30;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
// Deflate expands at most about 1,000 times, which bounds the output of one chunk.
const INFLATE_CHUNK_BYTE_COUNT = 16_384;

/** fflate exposes its CRC-32 only through a ZIP entry. */
function calculateCrc32(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Stops as soon as the output exceeds the size that `entry` declares. */
function inflateEntry(compressedBytes: Uint8Array, entry: ZipEntry): Uint8Array {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) throw new Error(`Output exceeds ${entry.byteCount} bytes`);
    chunks.push(chunk);
  });
  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_BYTE_COUNT) {
      const endOffset = offset + INFLATE_CHUNK_BYTE_COUNT;
      inflater.push(
        compressedBytes.subarray(offset, endOffset),
        endOffset >= compressedBytes.length,
      );
    }
  } catch (error) {
    throw new ImportFileError('corruptEntry', entry.path, { cause: error });
  }
  return concatBytes(...chunks);
}

async function readCompressedBytes(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  function readRange(offset: number, byteCount: number) {
    if (offset + byteCount > source.byteCount) {
      throw new ImportFileError('corruptEntry', entry.path);
    }
    return source.readBytes(offset, byteCount);
  }

  const header = createView(await readRange(entry.localHeaderOffset, LOCAL_HEADER_BYTE_COUNT));
  const pathByteCount = header.getUint16(26, true);
  const extraFieldByteCount = header.getUint16(28, true);
  const headerByteCount = LOCAL_HEADER_BYTE_COUNT + pathByteCount + extraFieldByteCount;
  return readRange(entry.localHeaderOffset + headerByteCount, entry.compressedByteCount);
}

/** Resolves to the content of `entry` after verifying its size and CRC-32. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const { path, compressionMethod } = entry;
  if (entry.isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    throw new ImportFileError('unsupportedZip', path);
  }
  if (Math.max(entry.byteCount, entry.compressedByteCount) > MAX_ENTRY_BYTE_COUNT) {
    throw new ImportFileError('tooLarge', path);
  }
  const compressedBytes = await readCompressedBytes(source, entry);
  const bytes =
    compressionMethod === STORED_METHOD ? compressedBytes : inflateEntry(compressedBytes, entry);
  if (bytes.length !== entry.byteCount || calculateCrc32(bytes) !== entry.crc32) {
    throw new ImportFileError('corruptEntry', path);
  }
  return bytes;
}
