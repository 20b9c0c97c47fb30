import type { ProfileContent } from '../profile/profile';
import { DEFAULT_CONTENT } from '../records/recordTypes';
import type { DocumentContent, VaultDocument } from './vaultDocument';

/** A renewal inherits the name, the category and the alert window of its `predecessor`. */
export function createBlankDocument(
  profile: Pick<ProfileContent, 'defaultAlertWindowDays'>,
  predecessor?: VaultDocument,
): DocumentContent {
  if (!predecessor) {
    return { ...DEFAULT_CONTENT.document, alertWindowDays: profile.defaultAlertWindowDays.other };
  }
  const { id: predecessorId, name, category, alertWindowDays } = predecessor;
  return { ...DEFAULT_CONTENT.document, predecessorId, name, category, alertWindowDays };
}
