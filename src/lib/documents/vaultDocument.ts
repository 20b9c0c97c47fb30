import type { ExtractionFailureReason, ExtractionResult } from '../callables/extractDocument';
import type { IsoInstant } from '../dates/isoDate';
import type { VaultRecord } from '../records/vaultRecord';
import type { DocumentFields } from './documentFields';

export const MAX_DOCUMENT_COUNT = 2000;

type ExtractionState = 'none' | 'queued' | 'needsReview';

export type ScanMimeType = 'image/jpeg' | 'application/pdf';

export interface DocumentContent extends DocumentFields {
  /** Up to four JPEG pages, or one PDF file. */
  imageIds: string[];
  scanMimeType: ScanMimeType;
  extractionState: ExtractionState;
  /** The unreviewed result while `extractionState` is `needsReview`. */
  extractionResult: ExtractionResult | null;
  /** The reason why extraction failed permanently, until the user has reviewed the document. */
  extractionFailure: ExtractionFailureReason | null;
  extractionConfidence: number | null;
  /** An archived document has no alerts and is excluded from Home, the CV and readiness. */
  archivedAt: IsoInstant | null;
  /** The id of the document that this one renews. */
  predecessorId: string | null;
}

export type VaultDocument = VaultRecord<DocumentContent>;

/** The key changes when the document's scan is replaced. */
export function getScanKey({ imageIds }: Pick<DocumentContent, 'imageIds'>): string {
  return imageIds.join();
}
