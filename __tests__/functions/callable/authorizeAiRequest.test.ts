import { randomUUID } from 'node:crypto';
import { number, object } from 'yup';

import { authorizeAiRequest } from '../../../functions/src/callable/authorizeAiRequest';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { readCount, setCounter } from '../../support/backend/rateLimitCounters';
import {
  expireTrial,
  getTimeDaysAgo,
  setTrialStart,
  writeServerDocument,
} from '../../support/backend/serverData';

const schema = object({ pageCount: number().required() });
const DAILY_LIMIT = { name: 'extractDocument' };

describe('authorizeAiRequest', () => {
  let uid;

  function authorizeRequest(dataOverrides = {}) {
    const data = { hasConsent: true, pageCount: 1, ...dataOverrides };
    return authorizeAiRequest({ auth: { uid }, data, rawRequest: {} }, schema, 'extractDocument');
  }

  function setSubscriptionEnd(expiresAt) {
    return writeServerDocument(`users/${uid}`, {
      subscription: { productId: 'yearly', source: 'store', expiresAt },
    });
  }

  beforeEach(async () => {
    uid = randomUUID();
    await setTrialStart(uid, getTimeDaysAgo(13.9));
  });

  it('returns the fields of the schema on the last day of the trial', async () => {
    expect(await authorizeRequest({ unknownField: 1 })).toEqual({ pageCount: 1 });
  });

  it('refuses a token without a uid', async () => {
    uid = undefined;

    await expectRefusal(authorizeRequest(), 'unauthenticated', 'notSignedIn');
  });

  it.each([false, undefined, 'true', 1])('refuses hasConsent %p', async (hasConsent) => {
    await expectRefusal(authorizeRequest({ hasConsent }), 'failed-precondition', 'noConsent');
  });

  it('refuses an account 14 days after trialStart', async () => {
    await setTrialStart(uid, getTimeDaysAgo(14));

    await expectRefusal(authorizeRequest(), 'permission-denied', 'noEntitlement');
  });

  it('accepts an active subscription after the trial', async () => {
    await expireTrial(uid);
    await setSubscriptionEnd(getTimeDaysAgo(-1));

    expect(await authorizeRequest()).toEqual({ pageCount: 1 });
  });

  it('refuses an expired subscription after the trial', async () => {
    await expireTrial(uid);
    await setSubscriptionEnd(getTimeDaysAgo(1));

    await expectRefusal(authorizeRequest(), 'permission-denied', 'noEntitlement');
  });

  it('names an invalid field without quoting its value', async () => {
    await expect(authorizeRequest({ pageCount: 'private text' })).rejects.toMatchObject({
      message: 'request.data.pageCount does not match the schema',
    });
  });

  it('does not count an invalid request', async () => {
    await expectRefusal(
      authorizeRequest({ pageCount: null }),
      'invalid-argument',
      'invalidRequest',
    );

    expect(await readCount(DAILY_LIMIT, uid)).toBe(0);
  });

  it('refuses the 201st request of a day', async () => {
    await setCounter(DAILY_LIMIT, uid, 199);
    await authorizeRequest();

    await expectRefusal(authorizeRequest(), 'resource-exhausted', 'rateLimited');
  });

  it('counts each callable separately', async () => {
    await setCounter({ name: 'askAssistant' }, uid, 200);

    expect(await authorizeRequest()).toEqual({ pageCount: 1 });
  });
});
