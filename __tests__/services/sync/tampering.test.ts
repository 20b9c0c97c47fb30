import {
  createMemoryDevice,
  createSyncedDevices,
  getDocumentPath,
  syncInOrder,
} from '../../support/sync/memoryDevices';

const VERSION_BYTE_INDEX = 0;
const CONTENT_BYTE_INDEX = 40;

function incrementEnvelopeByte(server, path, byteIndex) {
  const envelope = Buffer.from(server.records.get(path).ciphertext, 'base64');
  envelope[byteIndex] += 1;
  server.overwriteRecord(path, { ciphertext: envelope.toString('base64') });
}

it.each([
  ['tampered content', CONTENT_BYTE_INDEX],
  ['a newer version', VERSION_BYTE_INDEX],
])('reports a server copy with %s and keeps the local copy', async (_description, byteIndex) => {
  const { server, deviceA, path } = await createSyncedDevices();
  incrementEnvelopeByte(server, path, byteIndex);

  await deviceA.syncVault();

  expect(deviceA.sync.unreadablePaths).toEqual([path]);
  expect(deviceA.listDocumentNames()).toEqual(['Original']);
});

it('rejects records whose ciphertexts were swapped', async () => {
  const { server, deviceA, id, path } = await createSyncedDevices();
  const otherPath = getDocumentPath((await deviceA.createDocument({ name: 'Other' })).id);
  await deviceA.syncVault();
  const { ciphertext } = server.records.get(path);
  server.overwriteRecord(path, { ciphertext: server.records.get(otherPath).ciphertext });
  server.overwriteRecord(otherPath, { ciphertext });

  await deviceA.syncVault();

  expect(deviceA.sync.unreadablePaths).toEqual([path, otherPath]);
  expect(deviceA.findDocument(id).name).toBe('Original');
});

it('ignores a forged deleted flag on a live record', async () => {
  const { server, deviceA, path } = await createSyncedDevices();
  server.overwriteRecord(path, { deleted: true });

  await deviceA.syncVault();

  expect(deviceA.listDocumentNames()).toEqual(['Original']);
});

it('restores the rest of a vault that has a tampered record', async () => {
  const { server, deviceA, path } = await createSyncedDevices();
  await deviceA.createDocument({ name: 'Other' });
  await deviceA.syncVault();
  incrementEnvelopeByte(server, path, CONTENT_BYTE_INDEX);
  const newDevice = await createMemoryDevice(server, 'device-c');

  await newDevice.syncVault();

  expect(newDevice.listDocumentNames()).toEqual(['Other']);
});

it('keeps a record with a tampered server copy through a full pull', async () => {
  const { server, deviceA, path } = await createSyncedDevices();
  incrementEnvelopeByte(server, path, CONTENT_BYTE_INDEX);
  server.advanceDays(15);

  await deviceA.syncVault();

  expect(deviceA.listDocumentNames()).toEqual(['Original']);
});

it('still reports an unreadable record after the cursor has passed it', async () => {
  const { server, deviceA, path } = await createSyncedDevices();
  incrementEnvelopeByte(server, path, CONTENT_BYTE_INDEX);
  server.advanceDays(1);
  await deviceA.syncVault();
  await deviceA.restartApp();

  await deviceA.syncVault();

  expect(deviceA.sync.unreadablePaths).toEqual([path]);
});

it('repairs a tampered server copy with the next edit', async () => {
  const { server, deviceA, deviceB, id, path } = await createSyncedDevices();
  incrementEnvelopeByte(server, path, CONTENT_BYTE_INDEX);
  await deviceB.syncVault();

  await deviceA.renameDocument(id, 'Renamed');
  await syncInOrder(deviceA, deviceB);

  expect(deviceB.sync.unreadablePaths).toEqual([]);
  expect(deviceB.listDocumentNames()).toEqual(['Renamed']);
});

it('keeps an edit pending instead of overwriting a copy with a newer version', async () => {
  const { server, deviceA, id, path } = await createSyncedDevices();
  incrementEnvelopeByte(server, path, VERSION_BYTE_INDEX);
  const expectedRecord = server.records.get(path);
  await deviceA.renameDocument(id, 'Renamed');

  await deviceA.syncVault();

  expect(server.records.get(path)).toEqual(expectedRecord);
  expect(deviceA.records.pendingRecordCount).toBe(1);
});

it("replaces a corrupt local copy with the server's", async () => {
  const { server, deviceA, path } = await createSyncedDevices();
  server.advanceDays(1);
  await deviceA.syncVault();
  deviceA.services.keyValueStorage.entries.set(path, '{"ciphertext":"AAAA"}');
  await deviceA.restartApp();

  await deviceA.syncVault();

  expect(deviceA.listDocumentNames()).toEqual(['Original']);
});
