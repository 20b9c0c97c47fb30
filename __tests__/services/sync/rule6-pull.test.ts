import {
  buildDocumentContents,
  createMemoryDevice,
  createSyncedDevices,
  interceptNextResponse,
  syncInOrder,
} from '../../support/sync/memoryDevices';

async function createNewDeviceWithBackup(additionalDocumentCount) {
  const { server, deviceA } = await createSyncedDevices();
  await deviceA.records.createRecords('document', buildDocumentContents(additionalDocumentCount));
  await deviceA.syncVault();
  server.advanceDays(1);
  return createMemoryDevice(server, 'device-c');
}

it('pulls every page, including records that share a timestamp', async () => {
  const device = await createNewDeviceWithBackup(230);

  await device.syncVault();

  expect(device.records.documents).toHaveLength(231);
});

it('reports the completion of the first pull', async () => {
  const device = await createNewDeviceWithBackup(2);
  expect(device.sync.hasCompletedFirstPull).toBe(false);

  await device.syncVault();

  expect(device.sync.hasCompletedFirstPull).toBe(true);
});

it('sends four requests and downloads no record when nothing has changed', async () => {
  const device = await createNewDeviceWithBackup(30);
  await device.syncVault();
  await device.restartApp();
  const { remoteVault, mediaStore, cloudFunctions } = device.services;
  const spies = [remoteVault, mediaStore, cloudFunctions].flatMap((service) =>
    Object.keys(service).map((methodName) => jest.spyOn(service, methodName)),
  );

  await device.syncVault();

  const responses = await Promise.all(
    spies.flatMap((spy) => spy.mock.results.map(({ value }) => value)),
  );
  expect(responses).toEqual([[], [], [], expect.objectContaining({ subscription: null })]);
});

describe("a device's own commits", () => {
  async function countDownloadedDocuments(device) {
    const listRecords = jest.spyOn(device.services.remoteVault, 'listRecords');
    await device.syncVault();
    const pages = await Promise.all(listRecords.mock.results.map(({ value }) => value));
    return pages.flat().filter(({ path }) => path.includes('/documents/')).length;
  }

  async function createDeviceWithPendingDocuments(documentCount) {
    const device = await createMemoryDevice();
    await device.syncVault();
    await device.records.createRecords('document', buildDocumentContents(documentCount));
    return device;
  }

  it('are not downloaded by the sync that pushes them', async () => {
    const device = await createDeviceWithPendingDocuments(60);

    expect(await countDownloadedDocuments(device)).toBe(0);
  });

  it('are not downloaded after a restart', async () => {
    const device = await createDeviceWithPendingDocuments(60);
    await device.syncVault();
    await device.restartApp();

    expect(await countDownloadedDocuments(device)).toBe(0);
  });

  it('are downloaded if they precede the latest ten', async () => {
    const device = await createDeviceWithPendingDocuments(11 * 25);

    expect(await countDownloadedDocuments(device)).toBe(25);
  });

  it("do not hide another device's commit that has the same version", async () => {
    const { server, deviceA, deviceB, id } = await createSyncedDevices();
    await deviceA.createDocument({ name: 'From A' });
    await deviceB.renameDocument(id, 'From B');
    server.shouldReuseVersions = true;

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(deviceA.listDocumentNames()).toEqual(['From A', 'From B']);
  });
});

it('does not overwrite a record that became pending during the pull', async () => {
  const { deviceA, deviceB, id } = await createSyncedDevices();
  await deviceB.renameDocument(id, 'From B');
  interceptNextResponse(deviceA, 'listRecords', () => deviceA.renameDocument(id, 'From A'));

  await syncInOrder(deviceB, deviceA);

  expect(deviceA.findDocument(id)).toMatchObject({ name: 'From A', isPending: true });
});

it('pulls a commit whose timestamp precedes the previous pull', async () => {
  const { server, deviceA, deviceB, id } = await createSyncedDevices();
  server.advanceDays(1);
  await deviceA.syncVault();
  server.timestampLagMs = 4 * 60_000;
  await deviceB.renameDocument(id, 'From B');

  await syncInOrder(deviceB, deviceA);

  expect(deviceA.listDocumentNames()).toEqual(['From B']);
});

it('does not advance the cursor when a page could not be saved', async () => {
  const { server, deviceA, deviceB, id } = await createSyncedDevices();
  await deviceB.renameDocument(id, 'From B');
  await deviceB.syncVault();
  server.advanceDays(1);
  jest
    .spyOn(deviceA.services.keyValueStorage, 'multiSet')
    .mockRejectedValueOnce(new Error('Disk full'));

  await syncInOrder(deviceA, deviceA);

  expect(deviceA.listDocumentNames()).toEqual(['From B']);
});

it('keeps the identity of the list when it pulls a record again', async () => {
  const { deviceB } = await createSyncedDevices();
  const { documents } = deviceB.records;

  await deviceB.syncVault();

  expect(deviceB.records.documents).toBe(documents);
});

it('removes a local tombstone after 30 days of incremental pulls', async () => {
  const { server, deviceA, id, path } = await createSyncedDevices();
  await deviceA.deleteDocument(id);

  for (const dayCount of [0, 11, 11, 11]) {
    server.advanceDays(dayCount);
    await deviceA.syncVault();
  }

  expect(deviceA.services.keyValueStorage.entries.has(path)).toBe(false);
});
