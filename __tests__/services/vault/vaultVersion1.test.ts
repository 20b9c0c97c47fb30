import { base64 } from '@scure/base';

import { unwrapDataKey } from '../../../src/lib/session/keyWrapping';
// Released vaults have this format, so the fixture must never be regenerated.
import fixture from '../../fixtures/vaultVersion1.json';
import { createMemoryServer } from '../../support/sync/createMemoryServer';
import { createSyncDevice } from '../../support/sync/createSyncDevice';

const { uid, recoveryCode, expected } = fixture;
const { vaultKey } = fixture.server;

let vaultSession;

beforeAll(async () => {
  const dataKey = await unwrapDataKey(vaultKey, { uid, recoveryCode, onProgress: () => {} });
  vaultSession = { uid, dataKey, wrappedKey: vaultKey.wrappedKey, deviceId: 'device-a' };
});

/** Creates a device with an empty vault, whose server holds the fixture. */
function createFixtureDevice() {
  const server = createMemoryServer();
  server.vaultKeys.set(uid, vaultKey);
  fixture.server.records.forEach((record) => server.records.set(record.path, record));
  for (const [id, content] of Object.entries(fixture.server.mediaFiles)) {
    server.mediaFiles.set(id, base64.decode(content));
  }
  const { remoteVault, mediaStore, cloudFunctions } = server;
  return createSyncDevice(vaultSession, { remoteVault, mediaStore, cloudFunctions });
}

async function openLocalForm() {
  const device = await createFixtureDevice();
  await device.services.keyValueStorage.multiSet(Object.entries(fixture.device.entries));
  for (const [path, content] of Object.entries(fixture.device.files)) {
    await device.services.fileStorage.writeFile(path, base64.decode(content));
  }
  await device.restartApp();
  return device;
}

async function restoreServerForm() {
  const device = await createFixtureDevice();
  await device.syncVault();
  return device;
}

describe.each([
  ['on the phone', openLocalForm],
  ['on the server', restoreServerForm],
])('a version-1 vault %s', (_location, openVault) => {
  it('opens every record', async () => {
    const device = await openVault();

    expect(device.records).toMatchObject(expected.snapshot);
    expect(device.sync.unreadablePaths).toEqual([]);
  });

  it('opens its image', async () => {
    const device = await openVault();

    expect(base64.encode(await device.images.readImage(expected.imageId))).toBe(
      expected.imageBase64,
    );
  });
});

it('syncs from a version-1 checkpoint', async () => {
  const device = await openLocalForm();

  await device.syncVault();

  expect(device.sync.status).toBe('synced');
});
