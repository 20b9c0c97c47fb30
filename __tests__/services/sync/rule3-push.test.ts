import {
  buildDocumentContents,
  createMemoryDevice,
  createSyncedDevices,
  getDocumentPath,
  interceptNextResponse,
  syncInOrder,
} from '../../support/sync/memoryDevices';

it('pushes 60 records in three transactions', async () => {
  const device = await createMemoryDevice();
  await device.records.createRecords('document', buildDocumentContents(60));
  const runTransaction = jest.spyOn(device.services.remoteVault, 'runTransaction');

  await device.syncVault();

  expect(runTransaction).toHaveBeenCalledTimes(3);
  expect(device.records.pendingRecordCount).toBe(0);
});

it('writes a record that the server lacks', async () => {
  const { deviceA, deviceB } = await createSyncedDevices();
  await deviceA.createDocument({ name: 'Passport' });

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.listDocumentNames()).toEqual(['Original', 'Passport']);
});

it("overwrites another device's copy that has baseUpdatedAt", async () => {
  const { deviceA, deviceB, id } = await createSyncedDevices();
  await deviceB.renameDocument(id, 'From B');

  await syncInOrder(deviceB, deviceA);

  expect(deviceA.listDocumentNames()).toEqual(['From B']);
  expect(deviceA.records.conflicts).toEqual([]);
});

it("stores the server's version and clears isPending when the pull omits the record", async () => {
  const { server, deviceA, id, path } = await createSyncedDevices();
  await deviceA.renameDocument(id, 'Renamed');
  jest.spyOn(deviceA.services.remoteVault, 'listRecords').mockResolvedValue([]);

  await deviceA.syncVault();
  await deviceA.restartApp();

  const baseUpdatedAt = server.records.get(path).updatedAt;
  expect(deviceA.findDocument(id)).toMatchObject({ baseUpdatedAt, isPending: false });
});

it("marks a tombstone for the server's purge", async () => {
  const { server, deviceA, id, path } = await createSyncedDevices();
  await deviceA.deleteDocument(id);

  await deviceA.syncVault();

  expect(server.records.get(path).deleted).toBe(true);
});

it.each(['runTransaction', 'listRecords'])('keeps an edit made during %s', async (methodName) => {
  const { deviceA, deviceB, id } = await createSyncedDevices();
  await deviceA.renameDocument(id, 'First');
  interceptNextResponse(deviceA, methodName, () => deviceA.renameDocument(id, 'Second'));

  await syncInOrder(deviceA, deviceA, deviceB);

  expect(deviceB.listDocumentNames()).toEqual(['Second']);
  expect(deviceB.records.conflicts).toEqual([]);
});

it('keeps an edit made during the read-back', async () => {
  const { deviceA, deviceB, id } = await createSyncedDevices();
  await deviceA.renameDocument(id, 'First');
  jest.spyOn(deviceA.services.remoteVault, 'listRecords').mockResolvedValue([]);
  interceptNextResponse(deviceA, 'getRecords', () => deviceA.renameDocument(id, 'Second'));

  await syncInOrder(deviceA, deviceA, deviceB);

  expect(deviceB.listDocumentNames()).toEqual(['Second']);
});

it("stores the server's versions without reading the written records back", async () => {
  const { server, deviceA } = await createSyncedDevices();
  await deviceA.records.createRecords('document', buildDocumentContents(30));
  const getRecords = jest.spyOn(deviceA.services.remoteVault, 'getRecords');

  await deviceA.syncVault();

  const { documents } = deviceA.records;
  const expectedVersions = documents.map(
    ({ id }) => server.records.get(getDocumentPath(id)).updatedAt,
  );
  expect(documents.map(({ baseUpdatedAt }) => baseUpdatedAt)).toEqual(expectedVersions);
  expect(getRecords).not.toHaveBeenCalled();
});

describe('a push whose pull fails', () => {
  async function pushWithoutPull(device) {
    jest
      .spyOn(device.services.remoteVault, 'listRecords')
      .mockRejectedValue(new Error('Unreachable'));
    await device.syncVault();
  }

  async function renameAllDocuments(device) {
    for (const { id } of device.records.documents) await device.renameDocument(id, 'Renamed');
  }

  it('leaves only the records of the last transaction pending', async () => {
    const device = await createMemoryDevice();
    await device.records.createRecords('document', buildDocumentContents(60));

    await pushWithoutPull(device);

    expect(device.records.pendingRecordCount).toBe(10);
  });

  it("has read back each 100 records for which the server's copy stands", async () => {
    const { deviceA, deviceB } = await createSyncedDevices();
    await deviceA.records.createRecords('document', buildDocumentContents(109));
    await syncInOrder(deviceA, deviceB);
    await renameAllDocuments(deviceA);
    await renameAllDocuments(deviceB);
    await deviceB.syncVault();

    await pushWithoutPull(deviceA);

    expect(deviceA.records.pendingRecordCount).toBe(10);
  });
});

it('adopts an edit that another device pushed directly after the commit', async () => {
  const { deviceA, deviceB, id } = await createSyncedDevices();
  await deviceA.renameDocument(id, 'From A');
  jest.spyOn(deviceA.services.remoteVault, 'listRecords').mockResolvedValue([]);
  interceptNextResponse(deviceA, 'runTransaction', async () => {
    await deviceB.syncVault();
    await deviceB.renameDocument(id, 'From B');
    await deviceB.syncVault();
  });

  await deviceA.syncVault();

  expect(deviceA.listDocumentNames()).toEqual(['From B']);
});

it('keeps a pulled profile that is later than the committed one', async () => {
  const { deviceA, deviceB } = await createSyncedDevices();
  await deviceA.records.updateProfile({ displayName: 'From A' });
  interceptNextResponse(deviceA, 'runTransaction', async () => {
    await deviceB.syncVault();
    await deviceB.records.updateProfile({ displayName: 'From B' });
    await deviceB.syncVault();
  });

  await deviceA.syncVault();

  expect(deviceA.records.profile.displayName).toBe('From B');
});
