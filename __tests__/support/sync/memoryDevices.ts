import { getRecordPath } from '../../../src/lib/records/vaultPaths';
import { buildDocumentContent } from '../builders';
import { createMemoryServer } from './createMemoryServer';
import { createSyncDevice } from './createSyncDevice';

export const UID = 'user-1';
export const JPEG_BYTES = Uint8Array.from(
  Buffer.from('\xff\xd8\xff\xe0\x00\x10JFIF scanned page', 'latin1'),
);

const VAULT_KEY = { wrappedKey: 'd3JhcHBlZA==', salt: 'c2FsdA==', kdfIterations: 310_000 };

export function getDocumentPath(id) {
  return getRecordPath(UID, 'document', id);
}

export function buildDocumentContents(documentCount) {
  return Array.from({ length: documentCount }, (_, index) =>
    buildDocumentContent({ name: `Document ${index}` }),
  );
}

/** Creates the account's vault key unless it exists, and returns a session of that vault. */
export async function createVaultSession(remoteVault, uid, deviceId) {
  const { wrappedKey } = await remoteVault.createVaultKey(uid, VAULT_KEY);
  return {
    uid,
    email: 'seafarer@example.test',
    deviceId,
    wrappedKey,
    dataKey: new Uint8Array(32).fill(7),
  };
}

/** Each device has its own copy of every remote service, so that a spy affects one device. */
export async function createMemoryDevice(
  server = createMemoryServer(),
  deviceId = 'device-a',
  overrides = {},
) {
  const clock = {
    offsetMs: 0,
    getCurrentTime: () => {
      // Consecutive edits get distinct edit times.
      server.advanceTime(1);
      return new Date(server.getTime().getTime() + clock.offsetMs);
    },
  };
  return createSyncDevice(await createVaultSession(server.remoteVault, UID, deviceId), {
    clock,
    remoteVault: { ...server.remoteVault },
    mediaStore: { ...server.mediaStore },
    cloudFunctions: { ...server.cloudFunctions },
    ...overrides,
  });
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncVault();
}

/** Returns two devices that have both synced one document, named "Original", with one image. */
export async function createSyncedDevices() {
  const server = createMemoryServer();
  const deviceA = await createMemoryDevice(server, 'device-a');
  const deviceB = await createMemoryDevice(server, 'device-b');
  const imageId = await deviceA.images.saveImage(JPEG_BYTES);
  const { id } = await deviceA.createDocument({ name: 'Original', imageIds: [imageId] });
  await syncInOrder(deviceA, deviceB);
  return { server, deviceA, deviceB, id, imageId, path: getDocumentPath(id) };
}

/** Runs `action` after the server has handled the device's next `methodName` request. */
export function interceptNextResponse(device, methodName, action) {
  const { remoteVault } = device.services;
  const sendRequest = remoteVault[methodName];
  remoteVault[methodName] = async (...requestArguments) => {
    remoteVault[methodName] = sendRequest;
    const response = await sendRequest(...requestArguments);
    await action();
    return response;
  };
}

export function dropNextAcknowledgement(device) {
  interceptNextResponse(device, 'runTransaction', () =>
    Promise.reject(new Error('Connection reset')),
  );
}
