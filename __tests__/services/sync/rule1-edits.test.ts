import { MILLISECONDS_PER_DAY } from '../../../src/lib/dates/isoDate';
import { buildVoyageContent } from '../../support/builders';
import { createSyncedDevices, syncInOrder } from '../../support/sync/memoryDevices';

const YEAR_MS = 365 * MILLISECONDS_PER_DAY;

it('syncs voyages and the profile as it does documents', async () => {
  const { deviceA, deviceB } = await createSyncedDevices();
  await deviceA.records.createRecord('voyage', buildVoyageContent());
  await deviceA.records.updateProfile({ displayName: 'Arnel Salonga' });

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.records.voyages).toMatchObject([buildVoyageContent()]);
  expect(deviceB.records.profile.displayName).toBe('Arnel Salonga');
});

it('removes a deleted voyage from the other device', async () => {
  const { deviceA, deviceB } = await createSyncedDevices();
  const voyage = await deviceA.records.createRecord('voyage', buildVoyageContent());
  await syncInOrder(deviceA, deviceB);

  await deviceA.records.deleteRecord('voyage', voyage);
  await syncInOrder(deviceA, deviceB);

  expect(deviceB.records.voyages).toEqual([]);
});

it('gives every save and delete a new editId', async () => {
  const { deviceA, id } = await createSyncedDevices();
  const createdRecord = deviceA.findDocument(id);

  const savedRecord = await deviceA.renameDocument(id, 'Renamed');
  await deviceA.deleteDocument(id);

  const tombstone = deviceA.records.localVault.findRecord('document', id);
  expect(new Set([createdRecord.editId, savedRecord.editId, tombstone.editId]).size).toBe(3);
});

it('delivers an edit that is uploaded weeks after it was made', async () => {
  const { server, deviceA, deviceB, id } = await createSyncedDevices();
  await deviceA.renameDocument(id, 'Edited at sea');
  server.advanceDays(42);
  await deviceB.syncVault();

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.listDocumentNames()).toEqual(['Edited at sea']);
});

describe.each([
  ['behind', -YEAR_MS],
  ['ahead', YEAR_MS],
])('with a clock that is a year %s', (_direction, offsetMs) => {
  it('exchanges consecutive edits without a conflict', async () => {
    const { deviceA, deviceB, id } = await createSyncedDevices();
    deviceA.services.clock.offsetMs = offsetMs;
    await deviceA.renameDocument(id, 'First');
    await syncInOrder(deviceA, deviceB);

    await deviceB.renameDocument(id, 'Second');
    await syncInOrder(deviceB, deviceA);

    expect(deviceA.listDocumentNames()).toEqual(['Second']);
    expect(deviceA.records.conflicts).toEqual([]);
  });

  it('keeps both of two concurrent edits', async () => {
    const { deviceA, deviceB, id } = await createSyncedDevices();
    deviceA.services.clock.offsetMs = offsetMs;
    await deviceA.renameDocument(id, 'From A');
    await deviceB.renameDocument(id, 'From B');

    await syncInOrder(deviceA, deviceB);

    const names = [...deviceB.listDocumentNames(), ...deviceB.listConflictNames()];
    expect(names.sort()).toEqual(['From A', 'From B']);
  });
});

describe('a form that stays open', () => {
  it('conflicts with an edit that was pulled meanwhile', async () => {
    const { deviceA, deviceB, id } = await createSyncedDevices();
    const openedRecord = deviceA.findDocument(id);
    await deviceB.renameDocument(id, 'From B');
    await syncInOrder(deviceB, deviceA);

    await deviceA.records.updateRecord('document', openedRecord, { name: 'From A' });
    await deviceA.syncVault();

    expect(deviceA.listConflictNames()).toEqual(['From B']);
  });

  it('keeps the outstanding conflict of an older form that was saved first', async () => {
    const { deviceA, deviceB, id } = await createSyncedDevices();
    const olderRecord = deviceA.findDocument(id);
    await deviceB.renameDocument(id, 'From B');
    await syncInOrder(deviceB, deviceA);
    const newerRecord = deviceA.findDocument(id);

    await deviceA.records.updateRecord('document', olderRecord, { number: '1' });
    await deviceA.records.updateRecord('document', newerRecord, { issuer: 'MARINA' });
    await deviceA.syncVault();

    expect(deviceA.listConflictNames()).toEqual(['From B']);
  });

  it("does not conflict with the device's own push", async () => {
    const { deviceA, id } = await createSyncedDevices();
    const openedRecord = await deviceA.renameDocument(id, 'First');
    await deviceA.syncVault();

    await deviceA.records.updateRecord('document', openedRecord, { name: 'Second' });
    await deviceA.syncVault();

    expect(deviceA.listDocumentNames()).toEqual(['Second']);
    expect(deviceA.records.conflicts).toEqual([]);
  });

  it("does not revert the device's own background edit of another field", async () => {
    const { deviceA, id } = await createSyncedDevices();
    const openedRecord = deviceA.findDocument(id);
    await deviceA.records.updateCurrentDocument(id, () => ({ number: 'EXTRACTED' }));

    const formValues = { name: 'Typed', number: openedRecord.number };
    await deviceA.records.updateRecord('document', openedRecord, formValues);

    expect(deviceA.findDocument(id)).toMatchObject({ name: 'Typed', number: 'EXTRACTED' });
  });

  it("does not conflict with a pulled edit that the device's own edit has replaced", async () => {
    const { deviceA, deviceB, id } = await createSyncedDevices();
    const openedRecord = deviceA.findDocument(id);
    await deviceB.renameDocument(id, 'From B');
    await syncInOrder(deviceB, deviceA);
    await deviceA.renameDocument(id, 'From A');

    await deviceA.records.updateRecord('document', openedRecord, { number: '1' });
    await deviceA.syncVault();

    expect(deviceA.records.conflicts).toEqual([]);
  });

  describe('across a pulled edit and then a background edit', () => {
    async function createStaleForm() {
      const { deviceA, deviceB, id } = await createSyncedDevices();
      const openedRecord = deviceA.findDocument(id);
      await deviceB.renameDocument(id, 'From B');
      await syncInOrder(deviceB, deviceA);
      await deviceA.records.updateCurrentDocument(id, () => ({ extractionState: 'needsReview' }));
      await deviceA.syncVault();
      return { deviceA, deviceB, openedRecord };
    }

    it('keeps the value that its save overwrites as a conflict entry', async () => {
      const { deviceA, deviceB, openedRecord } = await createStaleForm();

      await deviceA.records.updateRecord('document', openedRecord, { name: 'From A' });
      await syncInOrder(deviceA, deviceB);

      expect(deviceB.listDocumentNames()).toEqual(['From A']);
      expect(deviceB.listConflictNames()).toEqual(['From B']);
    });

    it('keeps the value that its delete removes as a conflict entry', async () => {
      const { deviceA, deviceB, openedRecord } = await createStaleForm();

      await deviceA.records.deleteRecord('document', openedRecord);
      await syncInOrder(deviceA, deviceB);

      expect(deviceB.listConflictNames()).toEqual(['From B']);
    });
  });

  it('cannot save a record that the same device has deleted', async () => {
    const { deviceA, id } = await createSyncedDevices();
    const openedRecord = deviceA.findDocument(id);
    await deviceA.deleteDocument(id);

    const update = deviceA.records.updateRecord('document', openedRecord, { name: 'Typed' });

    await expect(update).rejects.toMatchObject({ messageKey: 'records.alreadyDeleted' });
  });
});
