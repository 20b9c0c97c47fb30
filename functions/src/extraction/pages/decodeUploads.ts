import {
  MAX_EXTRACTION_BYTE_COUNT,
  type ExtractDocumentRequest,
} from '../../../../src/lib/callables/extractDocument';
import { sumBy } from '../collections';
import { UploadError } from './UploadError';

export interface Upload {
  mimeType: string;
  content: Buffer;
}

export const PDF_MIME_TYPE = 'application/pdf';

// The PDF format allows other bytes before its header, within this length.
const HEADER_LENGTH = 1024;
const FILE_SIGNATURES = new Map([
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG/],
  [PDF_MIME_TYPE, /%PDF-/],
]);

function decodeUpload(
  { mimeType, contentBase64 }: ExtractDocumentRequest['pages'][number],
  index: number,
): Upload {
  const content = Buffer.from(contentBase64, 'base64');
  if (!FILE_SIGNATURES.get(mimeType)?.test(content.toString('latin1', 0, HEADER_LENGTH))) {
    throw new UploadError(
      mimeType === PDF_MIME_TYPE ? 'pdfDamaged' : 'imageUnreadable',
      `The content of pages[${index}] does not have the file signature of its mimeType`,
    );
  }
  return { mimeType, content };
}

/** Decodes the request's pages after checking their total size and their file signatures. */
export function decodeUploads(pages: ExtractDocumentRequest['pages']): Upload[] {
  const byteCount = sumBy(pages, ({ contentBase64 }) => Buffer.byteLength(contentBase64, 'base64'));
  if (byteCount > MAX_EXTRACTION_BYTE_COUNT) {
    throw new UploadError(
      'uploadTooLarge',
      `pages total ${byteCount} bytes; the limit is ${MAX_EXTRACTION_BYTE_COUNT}`,
    );
  }
  return pages.map(decodeUpload);
}
