import { unwrapDataKey } from '../../src/lib/session/keyWrapping';
import { createAppStores, loadAppStores } from '../../src/store/createAppStores';
import { createTestAccount } from '../support/backend/testAccount';
import { createTestDevice } from '../support/createTestDevice';
import { mockKeyDerivation } from '../support/mockKeyDerivation';

const SETUP_WRITE_COUNT = 16;
const WRITE_NUMBERS = Array.from({ length: SETUP_WRITE_COUNT }, (_, index) => index + 1);

let account;

beforeEach(async () => {
  mockKeyDerivation();
  account = await createTestAccount();
});

async function createSignedInServices() {
  const { services } = createTestDevice();
  await services.authentication.signInWithToken(account.customToken);
  return services;
}

/** Returns `services` with `onWrite` called after each write to the phone or the server. */
function interceptWrites(services, onWrite) {
  function interceptMethods(service, methodNames) {
    const interceptedService = { ...service };
    for (const methodName of methodNames) {
      interceptedService[methodName] = (...values) =>
        service[methodName](...values).finally(onWrite);
    }
    return interceptedService;
  }
  return {
    ...services,
    keyValueStorage: interceptMethods(services.keyValueStorage, ['setItem', 'removeItem']),
    secureStorage: interceptMethods(services.secureStorage, ['setItem', 'removeItem']),
    remoteVault: interceptMethods(services.remoteVault, ['createVaultKey']),
  };
}

/** Launches the stores and performs the screens' actions until `finalStep`. */
async function runSetup(services, finalStep, shownCodes = new Set()) {
  const stores = createAppStores(services);
  await loadAppStores(stores);
  const actions = stores.session.getState();
  const actionsByStep = {
    signIn: () => actions.startSession(account.uid, account.email),
    keyLookup: actions.lookUpVaultKey,
    keyCreation: async () => {
      shownCodes.add(await actions.readRecoveryCode());
      await actions.publishVaultKey(await actions.prepareVaultKey(() => {}));
    },
    lockSetup: async () => {
      await stores.lock.getState().saveLockSettings({ method: 'biometrics' });
      await actions.completeLockSetup();
    },
    notificationSetup: actions.completeNotificationSetup,
  };
  const getStep = () => stores.session.getState().session?.step ?? 'signIn';
  while (getStep() !== finalStep) await actionsByStep[getStep()]();
  return stores.session.getState();
}

async function unwrapServerKey(services, recoveryCode) {
  const vaultKey = await services.remoteVault.getVaultKey(account.uid);
  return unwrapDataKey(vaultKey, { uid: account.uid, recoveryCode, onProgress: () => {} });
}

describe('an interrupted set-up', () => {
  it('has a crash test for every write', async () => {
    const onWrite = jest.fn();

    await runSetup(interceptWrites(await createSignedInServices(), onWrite), 'complete');

    expect(onWrite).toHaveBeenCalledTimes(SETUP_WRITE_COUNT);
  });

  it.each(WRITE_NUMBERS)(
    'shows one code, which opens the vault, after a crash at write %i',
    async (writeNumber) => {
      const services = await createSignedInServices();
      const shownCodes = new Set();
      let writeCount = 0;
      const crashingServices = interceptWrites(services, () => {
        writeCount += 1;
        if (writeCount === writeNumber) throw new Error('The process failed');
      });
      await expect(runSetup(crashingServices, 'complete', shownCodes)).rejects.toThrow('failed');

      const { vaultSession } = await runSetup(services, 'complete', shownCodes);

      expect(shownCodes.size).toBe(1);
      expect(await unwrapServerKey(services, [...shownCodes][0])).toEqual(vaultSession.dataKey);
    },
  );
});

it('creates no server key before the recovery code is confirmed', async () => {
  const services = await createSignedInServices();
  const { prepareVaultKey } = await runSetup(services, 'keyCreation');

  await prepareVaultKey(() => {});

  expect(await services.remoteVault.getVaultKey(account.uid)).toBeNull();
});

it('generates no data key when the lookup fails', async () => {
  const services = await createSignedInServices();
  const { lookUpVaultKey } = await runSetup(services, 'keyLookup');
  jest.spyOn(services.remoteVault, 'getVaultKey').mockRejectedValue(new Error('Offline'));

  await expect(lookUpVaultKey()).rejects.toMatchObject({ messageKey: 'errors.unreachable' });
  expect(services.secureStorage.entries.size).toBe(0);
});

it('accepts exactly one of two keys that new devices publish concurrently', async () => {
  const sessionStates = [
    await runSetup(await createSignedInServices(), 'keyCreation'),
    await runSetup(await createSignedInServices(), 'keyCreation'),
  ];
  const vaultKeys = await Promise.all(
    sessionStates.map((state) => state.prepareVaultKey(() => {})),
  );

  await Promise.all(sessionStates.map((state, index) => state.publishVaultKey(vaultKeys[index])));

  const steps = sessionStates.map((state) => state.requireSession().step);
  expect(steps.sort()).toEqual(['keyRestore', 'lockSetup']);
});
