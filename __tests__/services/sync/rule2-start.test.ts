import { createSyncedDevices, interceptNextResponse } from '../../support/sync/memoryDevices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startAutomaticDevice() {
  const devices = await createSyncedDevices();
  devices.deviceA.startAutomaticSync();
  await jest.advanceTimersByTimeAsync(0);
  return devices;
}

it('pushes nothing when getAccount fails', async () => {
  const { deviceA, id } = await createSyncedDevices();
  await deviceA.renameDocument(id, 'Renamed');
  jest
    .spyOn(deviceA.services.cloudFunctions, 'callFunction')
    .mockRejectedValue(new Error('Unreachable'));
  const runTransaction = jest.spyOn(deviceA.services.remoteVault, 'runTransaction');

  await deviceA.sync.requestSync();

  expect(runTransaction).not.toHaveBeenCalled();
});

it('merges the requests made during a sync into one further sync', async () => {
  const { deviceA } = await createSyncedDevices();
  const getAccount = jest.spyOn(deviceA.services.cloudFunctions, 'callFunction');
  let callCountDuringSync;
  interceptNextResponse(deviceA, 'listRecords', async () => {
    [1, 2, 3].forEach(() => deviceA.sync.requestSync());
    await jest.advanceTimersByTimeAsync(0);
    callCountDuringSync = getAccount.mock.calls.length;
  });

  await deviceA.sync.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(callCountDuringSync).toBe(1);
  expect(getAccount).toHaveBeenCalledTimes(2);
});

it('syncs when the vault opens', async () => {
  const { deviceA, id } = await createSyncedDevices();
  await deviceA.renameDocument(id, 'Renamed');
  await deviceA.restartApp();

  deviceA.startAutomaticSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(deviceA.records.pendingRecordCount).toBe(0);
});

it('syncs after an edit', async () => {
  const { deviceA, id } = await startAutomaticDevice();

  await deviceA.renameDocument(id, 'Renamed');
  await jest.advanceTimersByTimeAsync(0);

  expect(deviceA.records.pendingRecordCount).toBe(0);
});

it.each([
  ['a reconnect', { isOnline: false }, { isOnline: true }],
  ['a return to the foreground', { lifecycleState: 'background' }, { lifecycleState: 'active' }],
])('syncs after %s', async (_trigger, previousEnvironment, nextEnvironment) => {
  const { deviceA, deviceB, id } = await startAutomaticDevice();
  deviceA.appStores.environment.setState(previousEnvironment);
  await deviceB.renameDocument(id, 'From B');
  await deviceB.syncVault();

  deviceA.appStores.environment.setState(nextEnvironment);
  await jest.advanceTimersByTimeAsync(0);

  expect(deviceA.listDocumentNames()).toEqual(['From B']);
});

it('queues an edit while offline', async () => {
  const { deviceA, id } = await startAutomaticDevice();
  deviceA.appStores.environment.setState({ isOnline: false });

  await deviceA.renameDocument(id, 'Renamed');
  await jest.advanceTimersByTimeAsync(0);

  expect(deviceA.sync.status).toBe('offline');
  expect(deviceA.records.pendingRecordCount).toBe(1);
});

it('writes nothing to storage once the vault has closed', async () => {
  const { deviceA, deviceB, id } = await createSyncedDevices();
  const { entries } = deviceA.services.keyValueStorage;
  await deviceB.renameDocument(id, 'From B');
  await deviceB.syncVault();

  const stopAutomaticSync = deviceA.sync.startAutomaticSync();
  interceptNextResponse(deviceA, 'listRecords', () => {
    stopAutomaticSync();
    entries.clear();
  });
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect([...entries.keys()]).toEqual([]);
});

it('does not cache a getAccount response that arrives after the vault has closed', async () => {
  const { deviceA } = await createSyncedDevices();
  const { keyValueStorage, cloudFunctions } = deviceA.services;
  const account = await cloudFunctions.callFunction();

  const stopAutomaticSync = deviceA.sync.startAutomaticSync();
  jest.spyOn(cloudFunctions, 'callFunction').mockImplementation(async () => {
    stopAutomaticSync();
    keyValueStorage.entries.clear();
    return account;
  });
  await jest.advanceTimersByTimeAsync(0);

  expect([...keyValueStorage.entries.keys()]).toEqual([]);
});
