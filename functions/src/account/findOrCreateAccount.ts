import { FieldValue } from 'firebase-admin/firestore';

import { getAdminAuth, hasErrorCode } from '../firebaseAdmin';
import { getAccountReference, readAccountDocument } from './accountDocument';
import { completeAccountDeletion } from './completeAccountDeletion';

async function findOrCreateUser(email: string) {
  try {
    return await getAdminAuth().getUserByEmail(email);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
    return getAdminAuth().createUser({ email, emailVerified: true });
  }
}

/** Returns the uid of the live account of `email`. Creating the account starts the trial. */
export async function findOrCreateAccount(email: string): Promise<string> {
  const { uid } = await findOrCreateUser(email);
  const accountDocument = await readAccountDocument(uid);
  if (accountDocument?.deletionStartedAt) {
    await completeAccountDeletion(uid);
    return findOrCreateAccount(email);
  }
  if (!accountDocument) {
    await getAccountReference(uid).create({
      trialStart: FieldValue.serverTimestamp(),
      subscription: null,
      deletionStartedAt: null,
    });
  }
  return uid;
}
