import {
  createMemoryDevice,
  createSyncedDevices,
  syncInOrder,
} from '../../support/sync/memoryDevices';

async function createConcurrentEdits() {
  const devices = await createSyncedDevices();
  const earlierEdit = await devices.deviceA.renameDocument(devices.id, 'Earlier');
  await devices.deviceB.renameDocument(devices.id, 'Later');
  return { ...devices, earlierEdit };
}

async function createConflict() {
  const devices = await createConcurrentEdits();
  await syncInOrder(devices.deviceA, devices.deviceB, devices.deviceA);
  return { ...devices, conflict: devices.deviceA.records.conflicts[0] };
}

it("keeps the server's copy when the contents are equal", async () => {
  const { deviceA, deviceB, id } = await createSyncedDevices();
  const { editId } = await deviceA.renameDocument(id, 'Same');
  await deviceB.renameDocument(id, 'Same');

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.records.localVault.listCopies()).toMatchObject([{ record: { editId } }]);
});

it.each([
  ['first', ['deviceB', 'deviceA', 'deviceB']],
  ['last', ['deviceA', 'deviceB', 'deviceA']],
])('selects the later edit when it is pushed %s', async (_order, deviceNames) => {
  const devices = await createConcurrentEdits();

  await syncInOrder(...deviceNames.map((deviceName) => devices[deviceName]));

  for (const device of [devices.deviceA, devices.deviceB]) {
    expect(device.listDocumentNames()).toEqual(['Later']);
    expect(device.listConflictNames()).toEqual(['Earlier']);
  }
});

it('stores the losing copy under its editId with originalRecordId', async () => {
  const { conflict, earlierEdit, id } = await createConflict();

  expect(conflict.losingRecord).toMatchObject({ id: earlierEdit.editId, originalRecordId: id });
});

it('keeps the losing copy of the profile', async () => {
  const { deviceA, deviceB } = await createSyncedDevices();
  await deviceA.records.updateProfile({ displayName: 'Earlier' });
  await deviceB.records.updateProfile({ displayName: 'Later' });

  await syncInOrder(deviceA, deviceB, deviceA);
  await deviceA.restartApp();

  expect(deviceA.records.conflicts).toMatchObject([
    {
      type: 'profile',
      currentRecord: { displayName: 'Later' },
      losingRecord: { displayName: 'Earlier' },
    },
  ]);
});

it('keeps an edit that loses to a delete, even after the purge', async () => {
  const { server, deviceA, deviceB, id } = await createSyncedDevices();
  await deviceA.renameDocument(id, 'Edited');
  await deviceB.deleteDocument(id);
  await syncInOrder(deviceB, deviceA);
  server.advanceDays(31);
  await deviceB.syncVault();

  await deviceB.records.resolveConflict(deviceB.records.conflicts[0], 'losing');
  await syncInOrder(deviceB, deviceA);

  expect(deviceA.records.documents).toMatchObject([{ id, name: 'Edited' }]);
});

it('keeps a record that was edited after its concurrent delete', async () => {
  const { deviceA, deviceB, id } = await createSyncedDevices();
  await deviceA.deleteDocument(id);
  await deviceB.renameDocument(id, 'Edited');

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(deviceA.listDocumentNames()).toEqual(['Edited']);
});

it.each([
  ['current', 'Later'],
  ['losing', 'Earlier'],
])('resolves a conflict on every device by keeping the %s copy', async (keptCopy, expectedName) => {
  const { deviceA, deviceB, conflict } = await createConflict();

  await deviceA.records.resolveConflict(conflict, keptCopy);
  await syncInOrder(deviceA, deviceB);

  expect(deviceB.listDocumentNames()).toEqual([expectedName]);
  expect(deviceB.records.conflicts).toEqual([]);
});

it('hides an entry that equals its record', async () => {
  const { deviceA, id } = await createConflict();

  await deviceA.renameDocument(id, 'Earlier');

  expect(deviceA.records.conflicts).toEqual([]);
});

describe('equal entries', () => {
  async function createEqualEntries() {
    const { server, deviceA, deviceB, id } = await createSyncedDevices();
    const deviceC = await createMemoryDevice(server, 'device-c');
    await deviceC.syncVault();
    await deviceA.renameDocument(id, 'Earlier');
    await deviceB.renameDocument(id, 'Earlier');
    await deviceC.renameDocument(id, 'Later');
    await syncInOrder(deviceC, deviceB, deviceA);
    return deviceA;
  }

  it('count as one conflict', async () => {
    const device = await createEqualEntries();

    expect(device.records.conflicts.map(({ entries }) => entries.length)).toEqual([2]);
  });

  it('are resolved together', async () => {
    const device = await createEqualEntries();

    await device.records.resolveConflict(device.records.conflicts[0], 'current');

    expect(device.records.conflicts).toEqual([]);
  });
});
