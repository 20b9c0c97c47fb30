import { createTestAccount, createUniqueEmail } from '../../support/backend/testAccount';
import { createTestDevice } from '../../support/createTestDevice';
import { createInterruptedResponse } from '../../support/deviceNetwork';

const TWO_HOURS_MS = 7_200_000;

async function createSignedInDevice() {
  const account = await createTestAccount();
  const device = createTestDevice();
  await device.services.authentication.signInWithToken(account.customToken);
  return device;
}

function getAccount(device) {
  return device.services.cloudFunctions.callFunction('getAccount', {});
}

function expireIdToken() {
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + TWO_HOURS_MS);
}

function mockErrorResponse(status, error) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ error }, { status }));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('authentication', () => {
  it('resolves to the uid of the custom token', async () => {
    const { customToken, uid } = await createTestAccount();

    expect(await createTestDevice().services.authentication.signInWithToken(customToken)).toBe(uid);
  });

  it('keeps the session across an offline restart', async () => {
    const device = await createSignedInDevice();
    device.services.connectivity.setOnline(false);

    await device.restart();

    expect(await device.services.authentication.getIdToken()).toEqual(expect.any(String));
  });

  it('has no session after sign-out and a restart', async () => {
    const device = await createSignedInDevice();

    await device.services.authentication.signOut();
    await device.restart();

    expect(await device.services.authentication.getIdToken()).toBeNull();
  });

  it('returns no token when the server has revoked the session', async () => {
    const device = await createSignedInDevice();
    expireIdToken();
    mockErrorResponse(400, { message: 'TOKEN_EXPIRED' });

    expect(await device.services.authentication.getIdToken()).toBeNull();
  });
});

describe('callFunction', () => {
  it('sends the stored session after a restart', async () => {
    const device = await createSignedInDevice();

    await device.restart();

    expect(await getAccount(device)).toMatchObject({ subscription: null });
  });

  it('reports the reason that the server sent', async () => {
    mockErrorResponse(403, { status: 'PERMISSION_DENIED', details: { reason: 'noAccount' } });

    await expect(getAccount(createTestDevice())).rejects.toMatchObject({ reason: 'noAccount' });
  });

  it('reports notSignedIn without a session', async () => {
    await expect(getAccount(createTestDevice())).rejects.toMatchObject({ reason: 'notSignedIn' });
  });

  it('reports unreachable when the device is offline', async () => {
    const device = createTestDevice();
    device.services.connectivity.setOnline(false);

    await expect(getAccount(device)).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('reports unreachable, not notSignedIn, when only the token refresh fails', async () => {
    const device = await createSignedInDevice();
    expireIdToken();
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(createInterruptedResponse());

    await expect(getAccount(device)).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('refreshes an ID token that has expired on the server but not by the device clock', async () => {
    const device = await createSignedInDevice();
    const refusal = Response.json({ error: { status: 'UNAUTHENTICATED' } }, { status: 401 });
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(refusal);

    await getAccount(device);

    expect(fetchSpy.mock.calls.map(([url]) => new URL(url).pathname.split('/').at(-1))).toEqual([
      'getAccount',
      'token',
      'getAccount',
    ]);
  });

  it('reports serverError when the function crashes', async () => {
    mockErrorResponse(500, { status: 'INTERNAL' });

    await expect(getAccount(createTestDevice())).rejects.toMatchObject({ reason: 'serverError' });
  });

  it('reports timeout when a sign-in request has no response for 20 s', async () => {
    const { cloudFunctions } = createTestDevice().services;
    jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();

    const errorPromise = cloudFunctions
      .callFunction('requestSignInCode', { email: createUniqueEmail(), language: 'en' })
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await errorPromise).toMatchObject({ reason: 'timeout' });
  });
});

describe('remoteVault', () => {
  it('rejects a read when the device is offline', async () => {
    const { services, firebase } = await createSignedInDevice();
    services.connectivity.setOnline(false);

    await expect(services.remoteVault.getVaultKey(firebase.auth.currentUser.uid)).rejects.toThrow(
      'request failed',
    );
  });
});
