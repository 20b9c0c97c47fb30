import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import sharp from 'sharp';

import type { RgbImage } from '../ocr/rgbImage';
import { PAGE_LONG_SIDE } from './decodeImage';
import { UploadError } from './UploadError';

export interface PageImage {
  image: RgbImage;
  /** The page's embedded text, without positions; empty for a photo or a scanned PDF. */
  textLayer: string;
}

const MAX_TRAILER_LENGTH = 8192;

async function renderPage(page: PDFiumPage): Promise<PageImage> {
  // `render` closes the page, so the text is read first.
  const textLayer = page.getText();
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = PAGE_LONG_SIDE / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    scale,
    render: 'bitmap',
    renderFormFields: true,
  });
  const pixels = await sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .raw()
    .toBuffer();
  return { image: { pixels, width, height }, textLayer };
}

function toUploadError(error: unknown): UploadError {
  // The library reports PDFium's error code only through the message.
  return /password|security/i.test(String(error))
    ? new UploadError('pdfPasswordProtected', 'The PDF is encrypted and requires a password')
    : new UploadError('pdfDamaged', 'PDF data is truncated or corrupt');
}

/** Renders the first `maxPageCount` pages of a PDF. */
export async function renderPdf(content: Buffer, maxPageCount: number): Promise<PageImage[]> {
  // PDFium repairs a truncated file, and would render what remains of it.
  if (!content.includes('%%EOF', -MAX_TRAILER_LENGTH)) {
    throw new UploadError('pdfDamaged', 'The PDF has no end-of-file marker');
  }
  // Each file gets its own WebAssembly instance, whose memory is released with it.
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(content);
    const pageCount = Math.min(document.getPageCount(), maxPageCount);
    if (pageCount === 0) throw new Error('pageCount is 0');
    const pages: PageImage[] = [];
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      pages.push(await renderPage(document.getPage(pageIndex)));
    }
    document.destroy();
    return pages;
  } catch (error) {
    throw toUploadError(error);
  } finally {
    library.destroy();
  }
}
