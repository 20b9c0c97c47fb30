import { createEmulatorClient, createSignedInClient } from '../../../dev/backend/emulatorClient';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { calculateEntitlement } from '../../../src/lib/subscription/entitlement';
import { getAdminAuth } from '../../support/backend/adminSdk';
import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  expireTrial,
  readServerDocument,
  writeServerDocument,
} from '../../support/backend/serverData';
import { createTestAccount } from '../../support/backend/testAccount';

describe('deleteAccount', () => {
  it.each(['documents/a', 'voyages/a', 'vault/key', 'vault/profile'])(
    'deletes %s',
    async (path) => {
      const { uid, callFunction } = await createTestAccount();
      await writeServerDocument(`users/${uid}/${path}`, { ciphertext: 'AQID' });

      await callFunction('deleteAccount');

      expect(await readServerDocument(`users/${uid}/${path}`)).toBeUndefined();
    },
  );

  it('deletes the account document', async () => {
    const { uid, callFunction } = await createTestAccount();

    await callFunction('deleteAccount');

    expect(await readServerDocument(`users/${uid}`)).toBeUndefined();
  });

  it('deletes the Auth user', async () => {
    const { uid, callFunction } = await createTestAccount();

    await callFunction('deleteAccount');

    await expect(getAdminAuth().getUser(uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('keeps the records of another account', async () => {
    const { callFunction } = await createTestAccount();
    const otherRecordPath = `users/${(await createTestAccount()).uid}/documents/a`;
    await writeServerDocument(otherRecordPath, { ciphertext: 'AQID' });

    await callFunction('deleteAccount');

    expect(await readServerDocument(otherRecordPath)).toEqual({ ciphertext: 'AQID' });
  });

  it('succeeds when it is repeated', async () => {
    const { callFunction } = await createTestAccount();
    await callFunction('deleteAccount');

    expect(await callFunction('deleteAccount')).toEqual({});
  });

  it('leaves deletionStartedAt set when it is interrupted', async () => {
    const { uid } = await createTestAccount();
    jest.spyOn(getAdminAuth(), 'deleteUser').mockRejectedValueOnce(new Error('Auth unavailable'));

    await expect(deleteAccount.run({ auth: { uid } })).rejects.toThrow('Auth unavailable');

    expect((await readServerDocument(`users/${uid}`)).deletionStartedAt).not.toBeNull();
  });

  it('lets the address start a new trial', async () => {
    const { uid, email, callFunction } = await createTestAccount();
    await expireTrial(uid);
    await callFunction('deleteAccount');

    const newClient = await createSignedInClient(email);

    const account = await newClient.callFunction('getAccount');
    expect(calculateEntitlement(account, new Date()).status).toBe('trial');
  });

  it('refuses a signed-out client', async () => {
    const { callFunction } = createEmulatorClient();

    await expectRefusal(callFunction('deleteAccount'), 'unauthenticated', 'notSignedIn');
  });
});
