import { CallableError } from '../../../src/lib/callables/CallableError';
import {
  IMAGE_REQUEST_TIMEOUT_MS,
  RECORD_REQUEST_TIMEOUT_MS,
} from '../../../src/lib/sync/syncTiming';
import { RequestRefusedError } from '../../../src/services/interfaces/RemoteVault';
import {
  buildDocumentContents,
  createSyncedDevices,
  getDocumentPath,
  JPEG_BYTES,
  syncInOrder,
} from '../../support/sync/memoryDevices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function suppressNextResponse(service, methodName) {
  return jest.spyOn(service, methodName).mockImplementationOnce(() => new Promise(() => {}));
}

async function syncUntilTimeout(device) {
  await Promise.all([
    device.sync.requestSync(),
    jest.advanceTimersByTimeAsync(RECORD_REQUEST_TIMEOUT_MS),
  ]);
}

describe('a server that never responds', () => {
  it.each([
    ['cloudFunctions', 'callFunction'],
    ['remoteVault', 'getVaultKey'],
    ['remoteVault', 'runTransaction'],
    ['remoteVault', 'getRecords'],
    ['remoteVault', 'listRecords'],
  ])('times out %s.%s', async (serviceName, methodName) => {
    const { deviceA, id } = await createSyncedDevices();
    await deviceA.renameDocument(id, 'Renamed');
    // An empty pull makes the sync read the record back.
    jest.spyOn(deviceA.services.remoteVault, 'listRecords').mockResolvedValue([]);
    suppressNextResponse(deviceA.services[serviceName], methodName);

    await syncUntilTimeout(deviceA);

    expect(deviceA.sync).toMatchObject({ status: 'failed', isSyncing: false });
  });

  it('times out an upload and keeps the image queued', async () => {
    const { deviceA } = await createSyncedDevices();
    await deviceA.createDocument({ imageIds: [await deviceA.images.saveImage(JPEG_BYTES)] });
    suppressNextResponse(deviceA.services.mediaStore, 'put');

    await Promise.all([
      deviceA.images.transferImages(),
      jest.advanceTimersByTimeAsync(IMAGE_REQUEST_TIMEOUT_MS),
    ]);

    expect(deviceA.images.pendingUploadCount).toBe(1);
  });

  it('does not delay opening the vault', async () => {
    const { deviceA } = await createSyncedDevices();
    for (const service of [deviceA.services.cloudFunctions, deviceA.services.remoteVault]) {
      Object.keys(service).forEach((methodName) => suppressNextResponse(service, methodName));
    }

    await deviceA.restartApp();

    expect(deviceA.listDocumentNames()).toEqual(['Original']);
  });
});

it('does not let a timed-out transaction overwrite a later push', async () => {
  const { server, deviceA, deviceB, id } = await createSyncedDevices();
  await deviceA.renameDocument(id, 'First');
  const runTransaction = suppressNextResponse(deviceA.services.remoteVault, 'runTransaction');
  await syncUntilTimeout(deviceA);
  await deviceA.renameDocument(id, 'Second');
  await deviceA.syncVault();

  await Promise.allSettled([server.remoteVault.runTransaction(...runTransaction.mock.calls[0])]);
  await deviceB.syncVault();

  expect(deviceB.listDocumentNames()).toEqual(['Second']);
});

it('retries with delays that double up to 15 minutes', async () => {
  const { deviceA } = await createSyncedDevices();
  const attemptTimesMs = [];
  jest.spyOn(deviceA.services.random, 'getRandomBytes').mockReturnValue(Uint8Array.of(255));
  jest.spyOn(deviceA.services.cloudFunctions, 'callFunction').mockImplementation(async () => {
    attemptTimesMs.push(Date.now());
    throw new CallableError('getAccount', 'unreachable');
  });

  deviceA.startAutomaticSync();
  await jest.advanceTimersByTimeAsync(3_600_000);

  const delaysInSeconds = attemptTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - attemptTimesMs[index]) / 1000);
  expect(delaysInSeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
});

it('shortens a retry delay by its random jitter', async () => {
  const { deviceA } = await createSyncedDevices();
  jest.spyOn(deviceA.services.random, 'getRandomBytes').mockReturnValueOnce(Uint8Array.of(0));
  jest
    .spyOn(deviceA.services.cloudFunctions, 'callFunction')
    .mockRejectedValueOnce(new Error('Unreachable'));

  deviceA.startAutomaticSync();
  await jest.advanceTimersByTimeAsync(2500);

  expect(deviceA.sync.status).toBe('synced');
});

describe('a refused record', () => {
  async function refuseOneOfThirtyRecords() {
    const devices = await createSyncedDevices();
    const documents = await devices.deviceA.records.createRecords(
      'document',
      buildDocumentContents(30),
    );
    devices.deviceA.services.remoteVault.runTransaction = async (paths, planWrites) => {
      if (paths.includes(getDocumentPath(documents[7].id))) throw new RequestRefusedError();
      await devices.server.remoteVault.runTransaction(paths, planWrites);
    };
    return devices;
  }

  it('stays queued while the others are pushed', async () => {
    const { deviceA } = await refuseOneOfThirtyRecords();

    await deviceA.syncVault();

    expect(deviceA.records.documents.filter(({ isPending }) => isPending)).toMatchObject([
      { name: 'Document 7' },
    ]);
    expect(deviceA.sync.status).toBe('failed');
  });

  it('does not block the pull', async () => {
    const { deviceA, deviceB, id } = await refuseOneOfThirtyRecords();
    await deviceB.renameDocument(id, 'From B');

    await syncInOrder(deviceB, deviceA);

    expect(deviceA.findDocument(id).name).toBe('From B');
  });
});

it.each(['notSignedIn', 'noAccount'])(
  'reports a lost sign-in and erases nothing on %s',
  async (reason) => {
    const { deviceA, id } = await createSyncedDevices();
    const { keyValueStorage, cloudFunctions } = deviceA.services;
    await deviceA.renameDocument(id, 'Renamed');
    const expectedEntries = new Map(keyValueStorage.entries);
    jest
      .spyOn(cloudFunctions, 'callFunction')
      .mockRejectedValue(new CallableError('getAccount', reason));

    await deviceA.syncVault();

    expect(deviceA.sync.status).toBe('signInLost');
    expect(keyValueStorage.entries).toEqual(expectedEntries);
  },
);
