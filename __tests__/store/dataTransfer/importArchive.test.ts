import { strToU8 } from 'fflate';

import { buildVoyageContent } from '../../support/builders';
import {
  createOfflineVault,
  editManifest,
  exportToBytes,
  importBytes,
  listDocumentNames,
  readVaultContent,
} from '../../support/dataTransfer';

const PAGE = strToU8('scanned page');

function renameDocument({ records, services }, name) {
  services.clock.advanceTime(1000);
  const { documents, updateRecord } = records.getState();
  return updateRecord('document', documents[0], { name });
}

function deleteDocument({ records }) {
  const { documents, deleteRecord } = records.getState();
  return deleteRecord('document', documents[0]);
}

describe('importArchive', () => {
  let source;
  let target;
  let passport;
  let exportBytes;
  beforeEach(async () => {
    source = await createOfflineVault('user-1');
    target = await createOfflineVault('user-2');
    target.services.clock.setTime('2027-06-01T00:00:00.000Z');
    passport = await source.createDocument({ name: 'Passport', pages: [PAGE] });
    await source.records.getState().createRecord('voyage', buildVoyageContent());
    await source.records.getState().updateProfile({ displayName: 'Arnel', nationality: 'PH' });
    exportBytes = await exportToBytes(source);
  });

  it('saves no edit when the same export is imported again', async () => {
    await importBytes(target, exportBytes);
    await importBytes(target, exportBytes);

    expect(target.records.getState().editCount).toBe(1);
  });

  it('keeps a local edit that is later than the exported copy', async () => {
    await importBytes(target, exportBytes);
    await renameDocument(target, 'Edited locally');

    await importBytes(target, exportBytes);

    expect(listDocumentNames(target)).toEqual(['Edited locally']);
  });

  it('applies a later export over an imported earlier one', async () => {
    await importBytes(target, exportBytes);
    await renameDocument(source, 'Edited before the second export');

    await importBytes(target, await exportToBytes(source));

    expect(listDocumentNames(target)).toEqual(['Edited before the second export']);
  });

  it('keeps an unsynced edit of the same account even if the exported copy is later', async () => {
    const bytes = editManifest(exportBytes, ({ documents }) => {
      documents[0].updatedAt = '2027-02-01T00:00:00.000Z';
    });
    await renameDocument(source, 'Unsynced');

    await importBytes(source, bytes);

    expect(listDocumentNames(source)).toEqual(['Unsynced']);
  });

  it.each([
    [false, []],
    [true, ['Passport']],
  ])(
    'with shouldRestoreDeleted %s, has documents %j after a deletion',
    async (shouldRestoreDeleted, expectedNames) => {
      await deleteDocument(source);

      await importBytes(source, exportBytes, { shouldRestoreDeleted });

      expect(listDocumentNames(source)).toEqual(expectedNames);
    },
  );

  it('attaches the scan to a document that was entered again, instead of duplicating it', async () => {
    const { id } = await target.createDocument({ name: 'PASSPORT' });

    await importBytes(target, exportBytes);

    expect(target.records.getState().documents).toMatchObject([
      { id, imageIds: passport.imageIds },
    ]);
  });

  it('links an imported renewal to the local duplicate of its predecessor', async () => {
    await source.createDocument({
      name: 'Passport',
      expiryDate: '2038-06-01',
      predecessorId: passport.id,
    });
    const { id } = await target.createDocument({ name: 'Passport' });

    await importBytes(target, await exportToBytes(source));

    expect(target.records.getState().documents).toMatchObject([{ id }, { predecessorId: id }]);
  });

  it('adds a document that shares only its number and dates with a local one', async () => {
    await target.createDocument({ name: 'Visa' });

    await importBytes(target, exportBytes);

    expect(listDocumentNames(target)).toEqual(['Passport', 'Visa']);
  });

  it('does not duplicate a voyage that was entered again', async () => {
    await target.records.getState().createRecord('voyage', buildVoyageContent());

    await importBytes(target, exportBytes);

    expect(target.records.getState().voyages).toHaveLength(1);
  });

  it('adds a second open voyage without changing the dates of either', async () => {
    const exportedVoyage = buildVoyageContent({ signOn: '2026-09-30', signOff: null });
    const localVoyage = buildVoyageContent({ signOn: '2027-05-01', signOff: null });
    await source.records.getState().createRecord('voyage', exportedVoyage);
    await target.records.getState().createRecord('voyage', localVoyage);

    await importBytes(target, await exportToBytes(source));

    expect(target.records.getState().voyages).toMatchObject([
      localVoyage,
      buildVoyageContent(),
      exportedVoyage,
    ]);
  });

  it('fills only the unset fields of the later profile of another account', async () => {
    await target.records.getState().updateProfile({ displayName: 'Arnel Salonga' });

    await importBytes(target, exportBytes);

    expect(target.records.getState().profile).toMatchObject({
      displayName: 'Arnel Salonga',
      nationality: 'PH',
    });
  });

  it('does not refill a profile field that was cleared after an earlier import', async () => {
    await importBytes(target, exportBytes);
    await target.records.getState().updateProfile({ nationality: null });

    await importBytes(target, exportBytes);

    expect(target.records.getState().profile.nationality).toBeNull();
  });

  it('restores the absent scans of existing documents when canAddRecords is false', async () => {
    const expectedContent = await readVaultContent(source);
    await source.images.getState().discardImages(passport.imageIds);

    await importBytes(source, exportBytes, { canAddRecords: false });

    expect(await readVaultContent(source)).toEqual(expectedContent);
  });

  it('adds no document or voyage when canAddRecords is false', async () => {
    await importBytes(target, exportBytes, { canAddRecords: false });

    expect(target.records.getState()).toMatchObject({ documents: [], voyages: [] });
  });

  it('imports a document whose scan was missing at export', async () => {
    await source.images.getState().discardImages(passport.imageIds);

    await importBytes(target, await exportToBytes(source));

    expect(listDocumentNames(target)).toEqual(['Passport']);
  });

  it('preserves an unknown field', async () => {
    await importBytes(
      target,
      editManifest(exportBytes, ({ documents }) => (documents[0].note = 'From the portal')),
    );

    expect(target.records.getState().documents[0].note).toBe('From the portal');
  });

  it('removes the saved scans when the records cannot be saved', async () => {
    const { keyValueStorage, fileStorage } = target.services;
    jest.spyOn(keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));

    await expect(importBytes(target, exportBytes)).rejects.toThrow('Disk full');

    expect(fileStorage.files.size).toBe(0);
  });
});
