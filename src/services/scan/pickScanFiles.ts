import { MAX_EXTRACTION_BYTE_COUNT } from '../../lib/callables/extractDocument';
import { hasPdfSignature } from '../../lib/documents/hasPdfSignature';
import { UserFacingError } from '../../lib/localization/UserFacingError';
import type { FilePicker } from '../interfaces/fileExchange';

export async function pickGalleryPages(
  filePicker: FilePicker,
  maxCount: number,
): Promise<Uint8Array[]> {
  try {
    return await filePicker.pickImages(maxCount);
  } catch (cause) {
    throw new UserFacingError('pickImages failed', 'scan.photoUnreadable', { cause });
  }
}

/** Resolves to `null` on cancellation. */
export async function pickPdf(filePicker: FilePicker): Promise<Uint8Array | null> {
  const file = await filePicker.pickFile('pdf');
  if (!file) return null;
  try {
    if (file.byteCount > MAX_EXTRACTION_BYTE_COUNT) {
      const message = `byteCount ${file.byteCount} exceeds ${MAX_EXTRACTION_BYTE_COUNT}`;
      throw new UserFacingError(message, 'scan.pdfTooLarge');
    }
    const bytes = await file.readBytes(0, file.byteCount);
    if (!hasPdfSignature(bytes)) {
      throw new UserFacingError('File has no PDF signature', 'scan.notPdf');
    }
    return bytes;
  } finally {
    await file.deleteCopy();
  }
}
