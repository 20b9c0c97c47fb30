import {
  createMemoryDevice,
  createSyncedDevices,
  JPEG_BYTES,
  syncInOrder,
} from '../support/sync/memoryDevices';

it('lists the plaintext size of an image without decrypting it', async () => {
  const device = await createMemoryDevice();
  const imageId = await device.images.saveImage(JPEG_BYTES);
  await device.restartApp();
  const decryptBytes = jest.spyOn(device.services.imageCipher, 'decryptBytes');

  expect([...(await device.images.listImageSizes())]).toEqual([[imageId, JPEG_BYTES.length]]);
  expect(decryptBytes).not.toHaveBeenCalled();
});

it('deletes the file of a discarded image', async () => {
  const device = await createMemoryDevice();

  await device.images.discardImages([await device.images.saveImage(JPEG_BYTES)]);

  expect(device.services.fileStorage.files.size).toBe(0);
});

describe('removeRemoteImages', () => {
  it('removes the image of a deleted document that this device never downloaded', async () => {
    const { server, deviceA, id } = await createSyncedDevices();
    const newDevice = await createMemoryDevice(server, 'device-c');
    await deviceA.deleteDocument(id);
    await syncInOrder(deviceA, newDevice);

    await newDevice.images.removeRemoteImages(async () => {});

    expect(server.mediaFiles.size).toBe(0);
  });

  it('uploads nothing while the account is being deleted', async () => {
    const { server, deviceA } = await createSyncedDevices();

    await deviceA.images.removeRemoteImages(deviceA.syncVault);

    expect(server.mediaFiles.size).toBe(0);
  });

  it('is reverted by the next sync if the account remains', async () => {
    const { server, deviceA, imageId } = await createSyncedDevices();
    await deviceA.images.removeRemoteImages(async () => {});

    await deviceA.syncVault();

    expect(server.mediaFiles.has(imageId)).toBe(true);
  });
});
