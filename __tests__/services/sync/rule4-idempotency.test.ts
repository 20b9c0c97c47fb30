import { getCommitLogPath } from '../../../src/lib/records/vaultPaths';
import { decryptCommitLog } from '../../../src/lib/sync/commitLog';
import {
  buildDocumentContents,
  createSyncedDevices,
  dropNextAcknowledgement,
  syncInOrder,
  UID,
} from '../../support/sync/memoryDevices';

const COMMIT_LOG_PATH = getCommitLogPath(UID, 'device-a');

async function pushWithoutAcknowledgement() {
  const devices = await createSyncedDevices();
  await devices.deviceA.renameDocument(devices.id, 'From A');
  dropNextAcknowledgement(devices.deviceA);
  await devices.deviceA.syncVault();
  await devices.deviceA.restartApp();
  return devices;
}

function readCommitLog(server, device) {
  return decryptCommitLog(server.records.get(COMMIT_LOG_PATH), device.vaultSession);
}

describe('after a lost acknowledgement', () => {
  it('does not write the edit again', async () => {
    const { server, deviceA, path } = await pushWithoutAcknowledgement();
    const { updatedAt } = server.records.get(path);

    await deviceA.syncVault();

    expect(server.records.get(path).updatedAt).toBe(updatedAt);
    expect(deviceA.records.pendingRecordCount).toBe(0);
  });

  it('does not conflict with a later edit that was based on it', async () => {
    const { deviceA, deviceB, id } = await pushWithoutAcknowledgement();
    await deviceB.syncVault();
    await deviceB.renameDocument(id, 'From B');

    await syncInOrder(deviceB, deviceA);

    expect(deviceA.listDocumentNames()).toEqual(['From B']);
    expect(deviceA.records.conflicts).toEqual([]);
  });

  it('removes the record if it has since been deleted and purged', async () => {
    const { server, deviceA, deviceB, id } = await pushWithoutAcknowledgement();
    await deviceB.syncVault();
    await deviceB.deleteDocument(id);
    await deviceB.syncVault();
    server.advanceDays(31);

    await deviceA.syncVault();

    expect(deviceA.records.documents).toEqual([]);
  });

  it('keeps the edit when the commit log is corrupt', async () => {
    const { server, deviceA } = await pushWithoutAcknowledgement();
    server.overwriteRecord(COMMIT_LOG_PATH, { ciphertext: 'AAAA' });

    await deviceA.syncVault();

    expect(deviceA.records.documents).toMatchObject([{ name: 'From A', isPending: false }]);
  });
});

it('keeps an edit listed while it is pending', async () => {
  const { server, deviceA } = await createSyncedDevices();
  await deviceA.records.createRecords('document', buildDocumentContents(30));
  dropNextAcknowledgement(deviceA);
  await deviceA.syncVault();
  jest
    .spyOn(deviceA.services.remoteVault, 'listRecords')
    .mockRejectedValue(new Error('Unreachable'));

  await deviceA.syncVault();

  expect(readCommitLog(server, deviceA)).toHaveLength(30);
});

it('omits a confirmed edit from the next commit log', async () => {
  const { server, deviceA } = await createSyncedDevices();
  const { editId } = await deviceA.createDocument();

  await deviceA.syncVault();

  expect(readCommitLog(server, deviceA)).toEqual([editId]);
});

it("neither stores nor reports another device's commit log", async () => {
  const { deviceB } = await createSyncedDevices();

  expect(deviceB.services.keyValueStorage.entries.has(COMMIT_LOG_PATH)).toBe(false);
  expect(deviceB.sync.unreadablePaths).toEqual([]);
});
