import { onCall, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { requestSignInCodeSchema } from '../../../src/lib/callables/signIn';
import { createRefusal } from '../callable/createRefusal';
import { parseRequest } from '../callable/parseRequest';
import { consumeRateLimit, releaseRateLimit } from '../callable/rateLimit';
import { sendSignInMail, smtpPassword } from './sendSignInMail';
import { generateSignInCode, storeSignInCode } from './signInCodes';
import { SENDS_PER_EMAIL, SENDS_PER_IP_ADDRESS } from './signInLimits';

/**
 * Google's front end appends the peer's address to X-Forwarded-For on every request. The earlier
 * entries, one of which Express reports as `request.ip`, are supplied by the client.
 */
function getClientIpAddress(request: Request): string | undefined {
  return request.header('x-forwarded-for')?.split(',').at(-1)?.trim();
}

/** Does not look up the user, so the response is the same for known and unknown addresses. */
export const requestSignInCode = onCall<unknown>({ secrets: [smtpPassword] }, async (request) => {
  const { email, language } = parseRequest(requestSignInCodeSchema, request.data);
  const ipAddress = getClientIpAddress(request.rawRequest);
  if (ipAddress !== undefined) await consumeRateLimit(SENDS_PER_IP_ADDRESS, ipAddress);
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
