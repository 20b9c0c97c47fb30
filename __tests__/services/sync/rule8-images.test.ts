import { createMemoryServer } from '../../support/sync/createMemoryServer';
import {
  createMemoryDevice,
  createSyncedDevices,
  JPEG_BYTES,
  syncInOrder,
} from '../../support/sync/memoryDevices';

async function createDeviceWithScan(serviceOverrides = {}) {
  const server = createMemoryServer();
  const device = await createMemoryDevice(server, 'device-a', serviceOverrides);
  const imageIds = await Promise.all([1, 2, 3].map(() => device.images.saveImage(JPEG_BYTES)));
  await device.createDocument({ imageIds });
  return { server, device, imageIds };
}

function setDataSaver(device, isDataSaverEnabled) {
  return device.appStores.preferences.getState().updatePreferences({ isDataSaverEnabled });
}

it('downloads an image so that it opens offline', async () => {
  const { server, deviceB, imageId } = await createSyncedDevices();
  server.mediaFiles.clear();

  await deviceB.restartApp();

  expect(await deviceB.images.readImage(imageId)).toEqual(JPEG_BYTES);
});

it('uploads images after the records, one at a time', async () => {
  const { server, device } = await createDeviceWithScan();
  const countsAtUploadStart = [];
  device.services.mediaStore.put = async (id, bytes) => {
    countsAtUploadStart.push([device.records.pendingRecordCount, server.mediaFiles.size]);
    await new Promise(setImmediate);
    await server.mediaStore.put(id, bytes);
  };

  await device.syncVault();

  expect(countsAtUploadStart).toEqual([0, 1, 2].map((uploadedCount) => [0, uploadedCount]));
});

it('uploads only the remaining image after a failure and a restart', async () => {
  const { server, device } = await createDeviceWithScan();
  const putImage = jest
    .spyOn(device.services.mediaStore, 'put')
    .mockRejectedValueOnce(new Error('Unreachable'));
  await device.images.transferImages();
  await device.restartApp();
  putImage.mockClear();

  await device.syncVault();

  expect(putImage).toHaveBeenCalledTimes(1);
  expect(server.mediaFiles.size).toBe(3);
});

describe('three images that the MediaStore rejects', () => {
  async function createBlockedQueue() {
    const { server, device, imageIds } = await createDeviceWithScan();
    await device.createDocument({ imageIds: [await device.images.saveImage(JPEG_BYTES)] });
    device.services.mediaStore.put = jest.fn(async (id, bytes) => {
      if (imageIds.includes(id)) throw new Error('Rejected');
      await server.mediaStore.put(id, bytes);
    });
    await device.images.transferImages();
    return { server, device };
  }

  it('end the run', async () => {
    const { device } = await createBlockedQueue();

    expect(device.services.mediaStore.put).toHaveBeenCalledTimes(3);
  });

  it('do not block another image in the next run', async () => {
    const { server, device } = await createBlockedQueue();

    await device.images.transferImages();

    expect(server.mediaFiles.size).toBe(1);
  });
});

it('syncs records but no image while the data saver is on', async () => {
  const { device } = await createDeviceWithScan();
  await setDataSaver(device, true);

  await device.syncVault();

  expect(device.records.pendingRecordCount).toBe(0);
  expect(device.images.pendingUploadCount).toBe(3);
});

it('downloads an image that is uploaded after its record', async () => {
  const { server, device, imageIds } = await createDeviceWithScan();
  const secondDevice = await createMemoryDevice(server, 'device-b');
  await setDataSaver(device, true);
  await syncInOrder(device, secondDevice);

  await setDataSaver(device, false);
  await syncInOrder(device, secondDevice);

  expect(await secondDevice.images.readImage(imageIds[0])).toEqual(JPEG_BYTES);
});

it('keeps images queued until a MediaStore is supplied', async () => {
  const { server, device } = await createDeviceWithScan({ mediaStore: null });
  await device.syncVault();

  device.services.mediaStore = server.mediaStore;
  await device.restartApp();
  await device.syncVault();

  expect(server.mediaFiles.size).toBe(3);
});

it('reports a tampered image as unavailable and does not store it', async () => {
  const { server, imageId } = await createSyncedDevices();
  server.mediaFiles.get(imageId)[20] ^= 1;
  const newDevice = await createMemoryDevice(server, 'device-c');

  await newDevice.syncVault();

  expect(newDevice.images.unavailableImageCount).toBe(1);
  expect(await newDevice.images.readImage(imageId)).toBeNull();
});

it('uploads the images of a record again after a conflict', async () => {
  const { server, deviceA, deviceB, id, imageId } = await createSyncedDevices();
  await deviceA.renameDocument(id, 'From A');
  await deviceB.renameDocument(id, 'From B');
  await deviceA.syncVault();
  server.mediaFiles.clear();

  await deviceB.syncVault();

  expect(server.mediaFiles.has(imageId)).toBe(true);
});

describe('the image of a deleted document', () => {
  async function deleteDocumentDaysAgo(dayCount) {
    const devices = await createSyncedDevices();
    await devices.deviceA.deleteDocument(devices.id);
    await devices.deviceA.syncVault();
    devices.server.advanceDays(dayCount);
    await devices.deviceA.syncVault();
    return devices;
  }

  it.each([
    [29, 1],
    [31, 0],
  ])(
    'after %i days has %i file on the phone and in the MediaStore',
    async (dayCount, fileCount) => {
      const { server, deviceA } = await deleteDocumentDaysAgo(dayCount);

      expect(deviceA.services.fileStorage.files.size).toBe(fileCount);
      expect(server.mediaFiles.size).toBe(fileCount);
    },
  );

  it('is uploaded again by a device that re-creates the record', async () => {
    const { deviceA, deviceB, id, imageId } = await deleteDocumentDaysAgo(31);
    await deviceB.renameDocument(id, 'Edited at sea');

    await syncInOrder(deviceB, deviceA);

    expect(await deviceA.images.readImage(imageId)).toEqual(JPEG_BYTES);
  });

  it('is kept while a conflict entry refers to it', async () => {
    const { server, deviceA, deviceB, id, imageId } = await createSyncedDevices();
    await deviceB.renameDocument(id, 'Edited');
    await deviceA.deleteDocument(id);
    await syncInOrder(deviceA, deviceB);
    server.advanceDays(31);

    await deviceA.syncVault();

    expect(await deviceA.images.readImage(imageId)).toEqual(JPEG_BYTES);
  });
});

it('removes no image while a record is unreadable', async () => {
  const { server, deviceA, path, imageId } = await createSyncedDevices();
  server.overwriteRecord(path, { ciphertext: 'AAAA' });
  deviceA.services.keyValueStorage.entries.set(path, '{');
  await deviceA.restartApp();
  await deviceA.syncVault();
  server.advanceDays(31);

  await deviceA.syncVault();

  expect(server.mediaFiles.has(imageId)).toBe(true);
});
