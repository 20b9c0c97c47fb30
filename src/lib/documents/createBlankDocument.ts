import type { ProfileContent } from '../profile/profile';
import type { DocumentContent, VaultDocument } from './vaultDocument';

/** A renewal inherits the name, the category and the alert window of its `predecessor`. */
export function createBlankDocument(
  profile: Pick<ProfileContent, 'defaultAlertWindowDays'>,
  predecessor?: VaultDocument,
): DocumentContent {
  return {
    name: predecessor?.name ?? '',
    category: predecessor?.category ?? 'other',
    number: null,
    issuer: null,
    issueDate: null,
    expiryDate: null,
    noExpiry: false,
    alertWindowDays: predecessor?.alertWindowDays ?? profile.defaultAlertWindowDays.other,
    imageIds: [],
    scanMimeType: 'image/jpeg',
    extractionState: 'none',
    extractionResult: null,
    extractionFailure: null,
    extractionConfidence: null,
    archivedAt: null,
    predecessorId: predecessor?.id ?? null,
  };
}
