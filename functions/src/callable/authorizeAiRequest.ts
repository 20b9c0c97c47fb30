import type { CallableRequest } from 'firebase-functions/https';
import { boolean, object, type Schema } from 'yup';

import { MILLISECONDS_PER_DAY } from '../../../src/lib/dates/isoDate';
import { calculateEntitlement } from '../../../src/lib/subscription/entitlement';
import { createRefusal } from './createRefusal';
import { parseRequest } from './parseRequest';
import { consumeRateLimit } from './rateLimit';
import { requireAccount } from './requireAccount';

const MAX_DAILY_AI_REQUEST_COUNT = 200;

const consentSchema = object({ hasConsent: boolean().isTrue().required() }).required().strict();

/**
 * Requires a live account, consent, an entitlement and data that matches `schema`, in that order,
 * then counts the request against the user's daily limit for `callableName`. Returns the data.
 */
export async function authorizeAiRequest<Data>(
  request: CallableRequest<unknown>,
  schema: Schema<Data>,
  callableName: 'extractDocument' | 'askAssistant',
): Promise<Data> {
  // The HTTP client on iOS has a disk cache, and these responses contain plaintext.
  request.rawRequest.res?.setHeader('Cache-Control', 'no-store');
  const { uid, account } = await requireAccount(request);
  if (!consentSchema.isValidSync(request.data)) {
    throw createRefusal('noConsent', `${callableName} requires hasConsent to be true`);
  }
  const { status, endsAt } = calculateEntitlement(account, new Date());
  if (status === 'expired') {
    throw createRefusal('noEntitlement', `The entitlement of account ${uid} ended at ${endsAt}`);
  }
  const data = parseRequest(schema, request.data);
  await consumeRateLimit(
    { name: callableName, maxCount: MAX_DAILY_AI_REQUEST_COUNT, windowMs: MILLISECONDS_PER_DAY },
    uid,
  );
  return data;
}
