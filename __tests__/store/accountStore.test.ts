import { createAccountStore } from '../../src/store/accountStore';
import { createMemoryDevice, UID } from '../support/sync/memoryDevices';

it('ignores a malformed cached account, so that the vault still opens', async () => {
  const device = await createMemoryDevice();
  await device.services.keyValueStorage.setItem(`users/${UID}/account`, '{"trialSt');
  const accountStore = createAccountStore(device);

  await accountStore.getState().loadAccount();

  expect(accountStore.getState().account).toBeNull();
});
