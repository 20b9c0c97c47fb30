import {
  createSyncedDevices,
  interceptNextResponse,
  syncInOrder,
  UID,
} from '../../support/sync/memoryDevices';

function clearServer(server) {
  server.records.clear();
  server.vaultKeys.clear();
}

describe('a device that returns after 270 days', () => {
  async function deleteAndPurgeDocument() {
    const devices = await createSyncedDevices();
    await devices.deviceB.deleteDocument(devices.id);
    await devices.deviceB.syncVault();
    devices.server.advanceDays(270);
    return devices;
  }

  it('removes a record whose tombstone was purged', async () => {
    const { deviceA } = await deleteAndPurgeDocument();

    await deviceA.syncVault();
    await deviceA.restartApp();

    expect(deviceA.records.documents).toEqual([]);
  });

  it('re-creates a purged record that it edited offline', async () => {
    const { deviceA, deviceB, id } = await deleteAndPurgeDocument();
    await deviceA.renameDocument(id, 'Edited at sea');

    await syncInOrder(deviceA, deviceB);

    expect(deviceB.listDocumentNames()).toEqual(['Edited at sea']);
  });

  it('keeps a record that is created during the full pull', async () => {
    const { deviceA } = await deleteAndPurgeDocument();
    interceptNextResponse(deviceA, 'listRecords', () => deviceA.createDocument({ name: 'New' }));

    await deviceA.syncVault();

    expect(deviceA.listDocumentNames()).toEqual(['New']);
  });

  it('removes nothing when a page fails', async () => {
    const { server, deviceA } = await createSyncedDevices();
    server.advanceDays(270);
    interceptNextResponse(deviceA, 'listRecords', () => Promise.reject(new Error('Unreachable')));

    await deviceA.syncVault();

    expect(deviceA.listDocumentNames()).toEqual(['Original']);
  });
});

it.each([
  [13, expect.any(String)],
  [15, null],
])('selects the pull cursor %i days after the last pull', async (dayCount, updatedAfter) => {
  const { server, deviceA } = await createSyncedDevices();
  server.advanceDays(dayCount);
  const listRecords = jest.spyOn(deviceA.services.remoteVault, 'listRecords');

  await deviceA.syncVault();

  expect(listRecords).toHaveBeenCalledWith(expect.objectContaining({ updatedAfter }));
});

it('stops and keeps all local data when the server has been emptied', async () => {
  const { server, deviceA } = await createSyncedDevices();
  clearServer(server);
  server.advanceDays(15);

  await deviceA.syncVault();

  expect(deviceA.sync.status).toBe('vaultMismatch');
  expect(deviceA.listDocumentNames()).toEqual(['Original']);
});

it('keeps all local data when the server is emptied after the key check', async () => {
  const { server, deviceA } = await createSyncedDevices();
  server.advanceDays(15);
  interceptNextResponse(deviceA, 'getVaultKey', () => clearServer(server));

  await deviceA.syncVault();

  expect(deviceA.listDocumentNames()).toEqual(['Original']);
});

it('pushes nothing into another vault', async () => {
  const { server, deviceA, id } = await createSyncedDevices();
  clearServer(server);
  server.vaultKeys.set(UID, { wrappedKey: 'b3RoZXI=' });
  await deviceA.renameDocument(id, 'Renamed');

  await deviceA.syncVault();

  expect(deviceA.sync.status).toBe('vaultMismatch');
  expect(server.records.size).toBe(0);
});
