import { createEmulatorClient, createSignedInClient } from '../../../dev/backend/emulatorClient';
import { getSignInCodeReference, storeSignInCode } from '../../../functions/src/signIn/signInCodes';
import { FAILURES_PER_EMAIL } from '../../../functions/src/signIn/signInLimits';
import { getAdminAuth } from '../../support/backend/adminSdk';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { expireCounter, readCount, setCounter } from '../../support/backend/rateLimitCounters';
import {
  readServerDocument,
  setTrialStart,
  writeServerDocument,
} from '../../support/backend/serverData';
import { createUniqueEmail } from '../../support/backend/testAccount';

const CODE = '012345';
const WRONG_CODE = '999999';
const { callFunction } = createEmulatorClient();

describe('verifySignInCode', () => {
  let email;

  function verifyCode(code) {
    return callFunction('verifySignInCode', { email, code });
  }

  async function expectWrongCodeRefusals(attemptCount) {
    for (let index = 0; index < attemptCount; index++) {
      await expectRefusal(verifyCode(WRONG_CODE), 'permission-denied', 'wrongCode');
    }
  }

  beforeEach(async () => {
    email = createUniqueEmail();
    await storeSignInCode(email, CODE);
  });

  it('accepts the correct code on the fifth attempt', async () => {
    await expectWrongCodeRefusals(4);

    expect(await verifyCode(CODE)).toEqual({ customToken: expect.any(String) });
  });

  it('refuses the correct code after five wrong attempts', async () => {
    await expectWrongCodeRefusals(5);

    await expectRefusal(verifyCode(CODE), 'permission-denied', 'codeExpired');
  });

  it('refuses a code that was already used', async () => {
    await verifyCode(CODE);

    await expectRefusal(verifyCode(CODE), 'permission-denied', 'codeExpired');
  });

  it('accepts only one of two concurrent requests', async () => {
    const results = await Promise.allSettled([verifyCode(CODE), verifyCode(CODE)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses an expired code', async () => {
    await getSignInCodeReference(email).update({ expiresAt: new Date() });

    await expectRefusal(verifyCode(CODE), 'permission-denied', 'codeExpired');
  });

  it('refuses a code that a newer code has replaced', async () => {
    await storeSignInCode(email, '654321');

    await expectRefusal(verifyCode(CODE), 'permission-denied', 'wrongCode');
  });

  it('refuses the code of another address', async () => {
    email = createUniqueEmail();

    await expectRefusal(verifyCode(CODE), 'permission-denied', 'codeExpired');
  });

  it('does not count a malformed code as a failure', async () => {
    await expectRefusal(verifyCode('12345'), 'invalid-argument', 'invalidRequest');

    expect(await readCount(FAILURES_PER_EMAIL, email)).toBe(0);
  });

  it('refuses the correct code after ten failures across codes', async () => {
    await expectWrongCodeRefusals(5);
    await storeSignInCode(email, CODE);
    await expectWrongCodeRefusals(5);
    await storeSignInCode(email, CODE);

    await expectRefusal(verifyCode(CODE), 'resource-exhausted', 'tooManyAttempts');
  });

  it('accepts a code after the failure window has ended', async () => {
    await setCounter(FAILURES_PER_EMAIL, email, 10);
    await expireCounter(FAILURES_PER_EMAIL, email);

    expect(await verifyCode(CODE)).toHaveProperty('customToken');
  });
});

describe('the account after verifySignInCode', () => {
  it('has an Auth user with the verified address', async () => {
    const { uid, email } = await createSignedInClient(createUniqueEmail());

    expect(await getAdminAuth().getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  it('starts its trial on the first sign-in', async () => {
    const signInTimeMs = Date.now();

    const { uid } = await createSignedInClient(createUniqueEmail());

    const { trialStart } = await readServerDocument(`users/${uid}`);
    expect(trialStart.toMillis()).toBeGreaterThanOrEqual(signInTimeMs);
  });

  it('keeps its trialStart on a later sign-in', async () => {
    const { uid, email } = await createSignedInClient(createUniqueEmail());
    const trialStart = '2026-03-01T00:00:00.000Z';
    await setTrialStart(uid, trialStart);

    const secondClient = await createSignedInClient(email);

    expect(await secondClient.callFunction('getAccount')).toMatchObject({ trialStart });
  });

  it('is completed when an interrupted sign-in created only the Auth user', async () => {
    const { uid, email } = await getAdminAuth().createUser({ email: createUniqueEmail() });

    await createSignedInClient(email);

    expect(await readServerDocument(`users/${uid}`)).toHaveProperty('trialStart');
  });

  it('replaces an account whose deletion was interrupted', async () => {
    const { uid, email } = await createSignedInClient(createUniqueEmail());
    await writeServerDocument(`users/${uid}`, { deletionStartedAt: new Date() });

    const newAccount = await createSignedInClient(email);

    expect(newAccount.uid).not.toBe(uid);
    expect(await readServerDocument(`users/${uid}`)).toBeUndefined();
  });
});
