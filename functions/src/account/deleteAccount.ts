import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { requireUid } from '../callable/requireAccount';
import { hasErrorCode } from '../firebaseAdmin';
import { getAccountReference } from './accountDocument';
import { completeAccountDeletion } from './completeAccountDeletion';

export const DELETION_TIMEOUT_SECONDS = 300;

/** Requires no live account document, so that a retry after a lost response succeeds. */
export const deleteAccount = onCall<unknown>(
  { timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  async (request) => {
    const uid = requireUid(request);
    try {
      // The security rules refuse client writes once deletionStartedAt is set.
      await getAccountReference(uid).update({ deletionStartedAt: FieldValue.serverTimestamp() });
    } catch (error) {
      if (!hasErrorCode(error, GrpcStatus.NOT_FOUND)) throw error;
    }
    await completeAccountDeletion(uid);
    return {};
  },
);
