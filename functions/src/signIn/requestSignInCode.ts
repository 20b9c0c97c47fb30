import { onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { requestSignInCodeSchema } from '../../../src/lib/callables/signIn';
import { createRefusal } from '../callable/createRefusal';
import { parseRequest } from '../callable/parseRequest';
import { consumeRateLimit, releaseRateLimit } from '../callable/rateLimit';
import { getClientNetwork } from './getClientNetwork';
import { sendSignInMail, smtpPassword } from './sendSignInMail';
import { generateSignInCode, storeSignInCode } from './signInCodes';
import { SENDS_PER_EMAIL, SENDS_PER_NETWORK } from './signInLimits';

/** Does not look up the user, so the response is the same for known and unknown addresses. */
export const requestSignInCode = onCall<unknown>({ secrets: [smtpPassword] }, async (request) => {
  const { email, language } = parseRequest(requestSignInCodeSchema, request.data);
  const forwardedForHeader = request.rawRequest.header('x-forwarded-for');
  // The header is absent only when no proxy is in front of the function, as in the emulator.
  if (forwardedForHeader !== undefined) {
    await consumeRateLimit(SENDS_PER_NETWORK, getClientNetwork(forwardedForHeader));
  }
  await consumeRateLimit(SENDS_PER_EMAIL, email);

  const code = generateSignInCode();
  try {
    await sendSignInMail(email, code, language);
  } catch (error) {
    // The error's message can quote the recipient, so only its codes are logged.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    logger.error('SMTP delivery failed', { errorCode, responseCode });
    await releaseRateLimit(SENDS_PER_EMAIL, email);
    throw createRefusal('mailFailed', 'The SMTP server did not accept the message');
  }
  // Stored after delivery, so that a failed resend leaves the previous code valid.
  await storeSignInCode(email, code);
  return {};
});
