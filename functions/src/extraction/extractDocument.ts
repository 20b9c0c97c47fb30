import { onCall } from 'firebase-functions/https';

import {
  extractDocumentRequestSchema,
  type ExtractDocumentRequest,
  type ExtractionResult,
} from '../../../src/lib/callables/extractDocument';
import { authorizeAiRequest } from '../callable/authorizeAiRequest';
import { createRefusal } from '../callable/createRefusal';
import { loadOcrModels, OCR_THREAD_COUNT, type OcrModels } from './ocr/ocrModels';
import { decodeUploads } from './pages/decodeUploads';
import { UploadError } from './pages/UploadError';

// An instance serves one request at a time and keeps the models for the next one.
let cachedModels: OcrModels | undefined;

async function extractPages(pages: ExtractDocumentRequest['pages']): Promise<ExtractionResult> {
  const uploads = decodeUploads(pages);
  // Deferred imports keep the image libraries out of the cold start of the other functions.
  const { rasterizeUploads, recognizePages } = await import('./recognizeUploads');
  const { extractFields } = await import('./extractFields');
  const pageImages = await rasterizeUploads(uploads);
  cachedModels ??= await loadOcrModels();
  return extractFields(await recognizePages(cachedModels, pageImages));
}

/** Reads a document's fields from its pages. Pages and text exist in memory only. */
export const extractDocument = onCall<unknown>(
  { memory: '2GiB', cpu: OCR_THREAD_COUNT, concurrency: 1, timeoutSeconds: 120 },
  async (request) => {
    const { pages } = await authorizeAiRequest(
      request,
      extractDocumentRequestSchema,
      'extractDocument',
    );
    try {
      return await extractPages(pages);
    } catch (error) {
      throw error instanceof UploadError ? createRefusal(error.reason, error.message) : error;
    }
  },
);
