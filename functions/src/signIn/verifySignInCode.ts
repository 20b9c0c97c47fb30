import { onCall } from 'firebase-functions/https';

import { verifySignInCodeSchema } from '../../../src/lib/callables/signIn';
import { findOrCreateAccount } from '../account/findOrCreateAccount';
import { createRefusal } from '../callable/createRefusal';
import { parseRequest } from '../callable/parseRequest';
import { getAdminAuth } from '../firebaseAdmin';
import { consumeSignInCode } from './signInCodes';

export const verifySignInCode = onCall<unknown>(async (request) => {
  const { email, code } = parseRequest(verifySignInCodeSchema, request.data);
  const result = await consumeSignInCode(email, code);
  if (result !== 'accepted') throw createRefusal(result, `Code verification failed: ${result}`);

  const uid = await findOrCreateAccount(email);
  return { customToken: await getAdminAuth().createCustomToken(uid) };
});
