import { createEmulatorClient } from '../../../dev/backend/emulatorClient';
import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  deleteServerDocument,
  setTrialStart,
  writeServerDocument,
} from '../../support/backend/serverData';
import { createTestAccount } from '../../support/backend/testAccount';

describe('getAccount', () => {
  it('returns the stored trialStart and no subscription', async () => {
    const { uid, callFunction } = await createTestAccount();
    await setTrialStart(uid, '2026-03-01T08:30:00.000Z');

    expect(await callFunction('getAccount')).toEqual({
      trialStart: '2026-03-01T08:30:00.000Z',
      subscription: null,
      serverTime: expect.any(String),
    });
  });

  it('returns the time of the request as serverTime', async () => {
    const { callFunction } = await createTestAccount();
    const requestTimeMs = Date.now();

    const { serverTime } = await callFunction('getAccount');

    expect(Date.parse(serverTime)).toBeGreaterThanOrEqual(requestTimeMs);
    expect(Date.parse(serverTime)).toBeLessThanOrEqual(Date.now());
  });

  it.each(['2030-01-01T00:00:00.000Z', null])(
    'returns a subscription whose expiresAt is %s',
    async (expiresAt) => {
      const { uid, callFunction } = await createTestAccount();
      const subscription = { productId: 'yearly', source: 'store', expiresAt };
      await writeServerDocument(`users/${uid}`, {
        subscription: { ...subscription, expiresAt: expiresAt && new Date(expiresAt) },
      });

      expect(await callFunction('getAccount')).toMatchObject({ subscription });
    },
  );

  it('refuses a signed-out client', async () => {
    const { callFunction } = createEmulatorClient();

    await expectRefusal(callFunction('getAccount'), 'unauthenticated', 'notSignedIn');
  });

  it('refuses a token whose account document is missing', async () => {
    const { uid, callFunction } = await createTestAccount();
    await deleteServerDocument(`users/${uid}`);

    await expectRefusal(callFunction('getAccount'), 'permission-denied', 'noAccount');
  });

  it('refuses an account that is being deleted', async () => {
    const { uid, callFunction } = await createTestAccount();
    await writeServerDocument(`users/${uid}`, { deletionStartedAt: new Date() });

    await expectRefusal(callFunction('getAccount'), 'permission-denied', 'noAccount');
  });
});
