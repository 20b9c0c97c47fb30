import { getImagePath } from '../../../src/lib/records/vaultPaths';
import {
  createMemoryDevice,
  createSyncedDevices,
  JPEG_BYTES,
  syncInOrder,
  UID,
} from '../../support/sync/memoryDevices';

function corruptLocalImage(device, imageId) {
  const { files } = device.services.fileStorage;
  const path = getImagePath(UID, imageId);
  files.set(path, files.get(path).slice(0, -1));
}

it('downloads an image again after a read found it corrupt', async () => {
  const { deviceA, imageId } = await createSyncedDevices();
  corruptLocalImage(deviceA, imageId);
  deviceA.appStores.environment.setState({ isOnline: false });
  await expect(deviceA.images.readImage(imageId)).rejects.toMatchObject({ reason: 'corrupt' });
  await deviceA.restartApp();

  deviceA.appStores.environment.setState({ isOnline: true });
  await deviceA.syncVault();

  expect(await deviceA.images.readImage(imageId)).toEqual(JPEG_BYTES);
});

it('does not upload a corrupt file over the intact copy after a conflict', async () => {
  const { server, deviceA, deviceB, id, imageId } = await createSyncedDevices();
  const intactEnvelope = server.mediaFiles.get(imageId);
  corruptLocalImage(deviceA, imageId);
  await deviceA.renameDocument(id, 'From A');
  await deviceB.renameDocument(id, 'From B');

  await syncInOrder(deviceB, deviceA);

  expect(server.mediaFiles.get(imageId)).toEqual(intactEnvelope);
});

it('omits a corrupt image from the listed sizes', async () => {
  const device = await createMemoryDevice();
  const imageId = await device.images.saveImage(JPEG_BYTES);
  corruptLocalImage(device, imageId);

  await Promise.allSettled([device.images.readImage(imageId)]);

  expect((await device.images.listImageSizes()).size).toBe(0);
});

it('uploads an intact image after a transient failure of the cipher', async () => {
  const { server, deviceA } = await createSyncedDevices();
  const imageId = await deviceA.images.saveImage(JPEG_BYTES);
  await deviceA.createDocument({ imageIds: [imageId] });
  jest
    .spyOn(deviceA.services.imageCipher, 'decryptBytes')
    .mockRejectedValueOnce(new Error('Out of memory'));
  await Promise.allSettled([deviceA.images.readImage(imageId)]);

  await syncInOrder(deviceA, deviceA);

  expect(server.mediaFiles.has(imageId)).toBe(true);
});
