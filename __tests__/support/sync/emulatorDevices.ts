import { createFakeMediaStore } from '../../../dev/FakeMediaStore';
import { createFirestoreVault } from '../../../src/services/firebase/createFirestoreVault';
import { createSyncDevice } from './createSyncDevice';
import { createVaultSession } from './memoryDevices';

/** `account` is the result of `createTestAccount`. */
export async function createEmulatorDevice(account, deviceId) {
  const remoteVault = createFirestoreVault(account.firestore);
  return createSyncDevice(await createVaultSession(remoteVault, account.uid, deviceId), {
    remoteVault,
    mediaStore: createFakeMediaStore(account),
    cloudFunctions: { callFunction: account.callFunction },
  });
}
