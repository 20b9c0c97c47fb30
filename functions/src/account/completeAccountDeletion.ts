import { getAdminAuth, getAdminFirestore, hasErrorCode } from '../firebaseAdmin';
import { getAccountReference } from './accountDocument';

/**
 * Idempotent. The account document is deleted last, because its `deletionStartedAt` is how the
 * daily purge finds an interrupted deletion.
 */
export async function completeAccountDeletion(uid: string): Promise<void> {
  const accountReference = getAccountReference(uid);
  for (const collection of await accountReference.listCollections()) {
    await getAdminFirestore().recursiveDelete(collection);
  }
  try {
    await getAdminAuth().deleteUser(uid);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
  await accountReference.delete();
}
