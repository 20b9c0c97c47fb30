import { MAX_PAGE_COUNT } from '../../../src/lib/callables/extractDocument';
import type { OcrModels } from './ocr/ocrModels';
import { recognizePage } from './ocr/recognizePage';
import { applyTextLayer } from './pages/applyTextLayer';
import { decodeImage } from './pages/decodeImage';
import { PDF_MIME_TYPE, type Upload } from './pages/decodeUploads';
import { renderPdf, type PageImage } from './pages/renderPdf';
import type { TextPage } from './textLine';

/** Returns the first `MAX_PAGE_COUNT` pages of `uploads`, or throws an `UploadError`. */
export async function rasterizeUploads(uploads: Upload[]): Promise<PageImage[]> {
  const pages: PageImage[] = [];
  for (const { mimeType, content } of uploads) {
    const remainingPageCount = MAX_PAGE_COUNT - pages.length;
    if (remainingPageCount === 0) break;
    if (mimeType === PDF_MIME_TYPE) pages.push(...(await renderPdf(content, remainingPageCount)));
    else pages.push({ image: await decodeImage(content), textLayer: '' });
  }
  return pages;
}

export async function recognizePages(models: OcrModels, pages: PageImage[]): Promise<TextPage[]> {
  const textPages: TextPage[] = [];
  for (const { image, textLayer } of pages) {
    textPages.push(applyTextLayer(await recognizePage(models, image), textLayer));
  }
  return textPages;
}
