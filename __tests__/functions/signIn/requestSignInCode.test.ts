import { getBackendPorts, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/backend/backendAddresses';
import { createEmulatorClient, createSignedInClient } from '../../../dev/backend/emulatorClient';
import { listMessages, readSignInCode } from '../../../dev/backend/inbox';
import { getSignInCodeReference } from '../../../functions/src/signIn/signInCodes';
import { SENDS_PER_EMAIL, SENDS_PER_NETWORK } from '../../../functions/src/signIn/signInLimits';
import { createTranslator } from '../../../src/lib/localization/createTranslator';
import { LANGUAGES } from '../../../src/lib/localization/languages';
import { getAdminAuth } from '../../support/backend/adminSdk';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { expireCounter, readCount, setCounter } from '../../support/backend/rateLimitCounters';
import { createTestAccount, createUniqueEmail } from '../../support/backend/testAccount';

const { callFunction } = createEmulatorClient();

function requestCode(email, language = 'en') {
  return callFunction('requestSignInCode', { email, language });
}

/** Calls the emulator with the header that a proxy adds. The SDK cannot set request headers. */
async function requestCodeWithHeader(forwardedForHeader) {
  const origin = `http://${LOOPBACK_HOST}:${getBackendPorts().functions}`;
  const response = await fetch(`${origin}/${PROJECT_ID}/us-central1/requestSignInCode`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedForHeader },
    body: JSON.stringify({ data: { email: createUniqueEmail(), language: 'en' } }),
  });
  return response.json();
}

describe('requestSignInCode', () => {
  let email;

  beforeEach(() => {
    email = createUniqueEmail();
  });

  it.each(LANGUAGES)('sends a 6-digit code in language %s', async (language) => {
    const { t } = createTranslator(language);

    await requestCode(email, language);

    expect(await listMessages(email)).toEqual([
      {
        recipient: email,
        subject: t('signInMail.subject', { code: await readSignInCode(email) }),
        text: expect.stringContaining(t('signInMail.instruction')),
        code: expect.stringMatching(/^\d{6}$/),
      },
    ]);
  });

  it('trims and lower-cases the address', async () => {
    await requestCode(`  ${email.toUpperCase()} `);

    expect(await listMessages(email)).toHaveLength(1);
  });

  it('returns the same response for a known and an unknown address', async () => {
    const account = await createTestAccount();

    expect([await requestCode(account.email), await requestCode(email)]).toEqual([{}, {}]);
  });

  it('creates no user', async () => {
    await requestCode(email);

    await expect(getAdminAuth().getUserByEmail(email)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('stores neither the code nor the address as plaintext', async () => {
    await requestCode(email);

    const snapshot = await getSignInCodeReference(email).get();
    const storedText = JSON.stringify({ ...snapshot.data(), id: snapshot.id, expiresAt: null });
    expect(storedText).toContain('codeHash');
    expect(storedText).not.toContain(await readSignInCode(email));
    expect(storedText).not.toContain(email);
  });

  it('sets the code to expire 10 minutes after the request', async () => {
    const requestTimeMs = Date.now();

    await requestCode(email);

    const { expiresAt } = (await getSignInCodeReference(email).get()).data();
    expect(expiresAt.toMillis()).toBeGreaterThanOrEqual(requestTimeMs + 600_000);
    expect(expiresAt.toMillis()).toBeLessThanOrEqual(Date.now() + 600_000);
  });

  it.each([
    ['null data', null],
    ['a missing address', { language: 'en' }],
    ['an object as the address', { email: {}, language: 'en' }],
    ['two addresses', { email: 'a@example.test, b@example.test', language: 'en' }],
    [
      'a line break in the address',
      { email: 'a@example.test\nBcc: b@example.test', language: 'en' },
    ],
    ['an unsupported language', { email: 'a@example.test', language: 'xx' }],
  ])('refuses %s', async (_description, data) => {
    await expectRefusal(
      callFunction('requestSignInCode', data),
      'invalid-argument',
      'invalidRequest',
    );
  });

  it('refuses the sixth request for an address', async () => {
    for (let index = 0; index < 5; index++) await requestCode(email);

    await expectRefusal(requestCode(email), 'resource-exhausted', 'rateLimited');
    expect(await listMessages(email)).toHaveLength(5);
  });

  it('sends again after the window of the address has ended', async () => {
    await setCounter(SENDS_PER_EMAIL, email, 5);
    await expireCounter(SENDS_PER_EMAIL, email);

    await requestCode(email);

    expect(await listMessages(email)).toHaveLength(1);
  });

  it('resets the count of the address after a successful sign-in', async () => {
    await createSignedInClient(email);

    expect(await readCount(SENDS_PER_EMAIL, email)).toBe(0);
  });

  it('refuses the 101st request from an IP address', async () => {
    await setCounter(SENDS_PER_NETWORK, '192.0.2.1', 99);

    expect(await requestCodeWithHeader('192.0.2.1')).toEqual({ result: {} });
    expect(await requestCodeWithHeader('192.0.2.1')).toMatchObject({
      error: { details: { reason: 'rateLimited' } },
    });
  });
});
