import {
  MAX_EXTRACTION_BYTE_COUNT,
  type ExtractDocumentRequest,
} from '../../../../src/lib/callables/extractDocument';
import { hasPdfSignature } from '../../../../src/lib/documents/hasPdfSignature';
import { sumBy } from '../collections';
import { UploadError } from './UploadError';

export interface Upload {
  mimeType: string;
  content: Buffer;
}

export const PDF_MIME_TYPE = 'application/pdf';

const SIGNATURE_CHECKS = new Map<string, (content: Buffer) => boolean>([
  ['image/jpeg', (content) => content.toString('latin1', 0, 3) === '\xff\xd8\xff'],
  ['image/png', (content) => content.toString('latin1', 0, 4) === '\x89PNG'],
  [PDF_MIME_TYPE, hasPdfSignature],
]);

function decodeUpload(
  { mimeType, contentBase64 }: ExtractDocumentRequest['pages'][number],
  index: number,
): Upload {
  const content = Buffer.from(contentBase64, 'base64');
  if (!SIGNATURE_CHECKS.get(mimeType)?.(content)) {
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
