import { CallableError } from '../callables/CallableError';
import {
  EXTRACTION_FAILURE_REASONS,
  type ExtractionFailureReason,
} from '../callables/extractDocument';

/** The reason why a queued scan is not sent to `extractDocument`. */
type ExtractionBlocker = 'noEntitlement' | 'noConsent' | 'offline' | 'dataSaver' | 'otherDevice';

export type TransientFailureReason =
  'imageUnavailable' | 'rateLimited' | 'notSignedIn' | 'requestFailed';

export type QueuedScanStatus = 'inProgress' | ExtractionBlocker | TransientFailureReason;

export interface ExtractionConditions {
  arePaidFeaturesLocked: boolean;
  hasConsent: boolean;
  isOnline: boolean;
  isDataSaverEnabled: boolean;
}

interface ScanOrigin {
  /** A result written here could win a conflict against the review made on that device. */
  isQueuedByOtherDevice: boolean;
  /** Overrides `isDataSaverEnabled` and `isQueuedByOtherDevice`. */
  isRequestedByUser: boolean;
}

export function findExtractionBlocker(
  conditions: ExtractionConditions,
  origin: ScanOrigin,
): ExtractionBlocker | null {
  if (conditions.arePaidFeaturesLocked) return 'noEntitlement';
  if (!conditions.hasConsent) return 'noConsent';
  if (!conditions.isOnline) return 'offline';
  if (origin.isRequestedByUser) return null;
  if (origin.isQueuedByOtherDevice) return 'otherDevice';
  return conditions.isDataSaverEnabled ? 'dataSaver' : null;
}

export function findPermanentFailureReason(error: unknown): ExtractionFailureReason | null {
  if (!(error instanceof CallableError)) return null;
  return EXTRACTION_FAILURE_REASONS.find((reason) => reason === error.reason) ?? null;
}
