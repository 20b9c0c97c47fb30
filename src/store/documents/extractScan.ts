import { CallableError } from '../../lib/callables/CallableError';
import {
  findPermanentFailureReason,
  type TransientFailureReason,
} from '../../lib/documents/extractionQueue';
import {
  getScanKey,
  type DocumentContent,
  type VaultDocument,
} from '../../lib/documents/vaultDocument';
import { encodePageBase64 } from '../../lib/images/encodePageBase64';
import type { AppServices } from '../../services/AppServices';
import type { VaultStores } from '../createVaultStores';

type ExtractionOutcome = Pick<DocumentContent, 'extractionResult' | 'extractionFailure'>;

async function requestExtraction(
  { cloudFunctions }: AppServices,
  mimeType: string,
  files: readonly Uint8Array[],
): Promise<ExtractionOutcome> {
  const pages = files.map((bytes) => ({ mimeType, contentBase64: encodePageBase64(bytes) }));
  try {
    const result = await cloudFunctions.callFunction('extractDocument', {
      hasConsent: true,
      pages,
    });
    return { extractionResult: result, extractionFailure: null };
  } catch (error) {
    const extractionFailure = findPermanentFailureReason(error);
    if (!extractionFailure) throw error;
    return { extractionResult: null, extractionFailure };
  }
}

/**
 * Sends one queued scan and stores the result, or the permanent failure, for review. Resolves to
 * `null`, or to the reason why the scan is still queued. Stores nothing once `signal` aborts.
 */
export async function extractScan(
  services: AppServices,
  { records, images }: Pick<VaultStores, 'records' | 'images'>,
  { id, imageIds, scanMimeType }: VaultDocument,
  signal: AbortSignal,
): Promise<TransientFailureReason | null> {
  try {
    const files = await Promise.all(imageIds.map(images.getState().readImage));
    if (!files.every((bytes) => bytes !== null)) return 'imageUnavailable';
    const outcome = await requestExtraction(services, scanMimeType, files);
    if (signal.aborted) return null;
    await records.getState().updateCurrentDocument(id, (document) => {
      const isSameScan = getScanKey(document) === getScanKey({ imageIds });
      if (!isSameScan || document.extractionState !== 'queued') return null;
      return { ...outcome, extractionState: 'needsReview' };
    });
    return null;
  } catch (error) {
    if (error instanceof CallableError) {
      if (error.reason === 'rateLimited' || error.reason === 'notSignedIn') return error.reason;
    } else {
      services.logger.logError('Scan extraction failed', error);
    }
    return 'requestFailed';
  }
}
