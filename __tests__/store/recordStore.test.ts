import { decryptJson, encryptJson } from '../../src/lib/crypto/envelope';
import { buildDocumentContent, buildVoyageContent } from '../support/builders';
import {
  buildDocumentContents,
  createMemoryDevice,
  getDocumentPath,
} from '../support/sync/memoryDevices';

/** Resolves to a device whose only record, the document `a`, another client wrote with `fields`. */
async function loadForeignDocument(fields) {
  const device = await createMemoryDevice();
  const { keyValueStorage, random } = device.services;
  const path = getDocumentPath('a');
  const metadata = { id: 'a', updatedAt: '2027-01-01T00:00:00Z', deviceId: 'portal', editId: 'b' };
  const ciphertext = encryptJson(
    { ...metadata, ...fields },
    { key: device.vaultSession.dataKey, path },
    random,
  );
  await keyValueStorage.setItem(
    path,
    JSON.stringify({ ciphertext, baseUpdatedAt: null, isPending: false }),
  );
  await device.restartApp();
  return device;
}

function readStoredPayload({ services, vaultSession }, id) {
  const path = getDocumentPath(id);
  const { ciphertext } = JSON.parse(services.keyValueStorage.entries.get(path));
  return decryptJson(ciphertext, { key: vaultSession.dataKey, path });
}

describe('loading', () => {
  it('restores a saved record with its pending state', async () => {
    const device = await createMemoryDevice();
    const document = await device.createDocument();

    await device.restartApp();

    expect(device.records).toMatchObject({ documents: [document], pendingRecordCount: 1 });
  });

  it('gives absent fields their defaults', async () => {
    const device = await loadForeignDocument({ name: 'Passport' });

    expect(device.findDocument('a')).toMatchObject({
      imageIds: [],
      extractionState: 'none',
      archivedAt: null,
    });
  });

  it('reports a record without an editId as unreadable', async () => {
    const device = await loadForeignDocument({ editId: undefined });

    expect(device.sync.unreadablePaths).toEqual([getDocumentPath('a')]);
  });

  it('opens the other records when one is corrupt', async () => {
    const device = await createMemoryDevice();
    await device.createDocument({ name: 'Passport' });
    await device.services.keyValueStorage.setItem(getDocumentPath('a'), '{"cipher');

    await device.restartApp();

    expect(device.listDocumentNames()).toEqual(['Passport']);
  });

  it('rejects when storage cannot be read', async () => {
    const device = await createMemoryDevice();
    jest
      .spyOn(device.services.keyValueStorage, 'multiGet')
      .mockRejectedValue(new Error('I/O error'));

    await expect(device.restartApp()).rejects.toThrow('I/O error');
  });
});

describe('saving', () => {
  it('preserves unknown fields', async () => {
    const device = await loadForeignDocument({ portalNote: 'Original is with the agent' });

    await device.renameDocument('a', 'Renamed');

    expect(readStoredPayload(device, 'a').portalNote).toBe('Original is with the agent');
  });

  it('writes one storage key for one edit', async () => {
    const device = await createMemoryDevice();
    const [{ id }] = await device.records.createRecords('document', buildDocumentContents(3));
    const multiSet = jest.spyOn(device.services.keyValueStorage, 'multiSet');

    await device.renameDocument(id, 'Renamed');

    expect(multiSet.mock.calls).toEqual([[[[getDocumentPath(id), expect.any(String)]]]]);
  });

  it('keeps the identity of other records and lists', async () => {
    const device = await createMemoryDevice();
    await device.records.createRecords('document', buildDocumentContents(2));
    await device.records.createRecord('voyage', buildVoyageContent());
    const { documents, voyages, profile } = device.records;

    await device.renameDocument(documents[0].id, 'Renamed');

    expect(device.records.documents[1]).toBe(documents[1]);
    expect(device.records.voyages).toBe(voyages);
    expect(device.records.profile).toBe(profile);
  });

  it('leaves memory unchanged when the write fails', async () => {
    const device = await createMemoryDevice();
    jest
      .spyOn(device.services.keyValueStorage, 'multiSet')
      .mockRejectedValue(new Error('Disk full'));

    await expect(device.createDocument()).rejects.toThrow('Disk full');

    expect(device.records.documents).toEqual([]);
  });

  it('applies concurrent updates one after another', async () => {
    const device = await createMemoryDevice();
    const changes = [{ displayName: 'Arnel Salonga' }, { nationality: 'PH' }];

    await Promise.all(changes.map(device.records.updateProfile));

    expect(device.records.profile).toMatchObject({ ...changes[0], ...changes[1] });
  });

  it('refuses more than 2,000 documents', async () => {
    const device = await createMemoryDevice();
    await device.createDocument();

    const creation = device.records.createRecords('document', buildDocumentContents(2000));

    await expect(creation).rejects.toMatchObject({ messageKey: 'records.tooManyDocuments' });
  });

  it('saves no record when one in a later batch is refused', async () => {
    const device = await createMemoryDevice();
    const oversizedContent = buildDocumentContent({ issuer: 'x'.repeat(50_000) });
    const contents = [...buildDocumentContents(60), oversizedContent];

    await expect(device.records.createRecords('document', contents)).rejects.toThrow('exceeds');

    expect(device.services.keyValueStorage.entries.size).toBe(0);
  });

  it('refuses a record that is too large for the server', async () => {
    const device = await createMemoryDevice();

    const creation = device.createDocument({ issuer: 'x'.repeat(50_000) });

    await expect(creation).rejects.toMatchObject({ messageKey: 'records.tooLarge' });
  });
});

describe('deleting', () => {
  it('leaves only metadata and image ids in the tombstone', async () => {
    const device = await createMemoryDevice();
    const { id } = await device.createDocument();

    await device.deleteDocument(id);

    const expectedFields = [
      'imageIds',
      'id',
      'userId',
      'updatedAt',
      'deleted',
      'deviceId',
      'editId',
    ];
    expect(Object.keys(readStoredPayload(device, id))).toEqual(expectedFields);
  });

  it('discards a later background update', async () => {
    const device = await createMemoryDevice();
    const { id } = await device.createDocument();
    await device.deleteDocument(id);

    await device.records.updateCurrentDocument(id, () => ({ number: 'EXTRACTED' }));

    expect(device.records.documents).toEqual([]);
  });
});

describe('importing', () => {
  function importDocument(device, id, updatedAt = undefined) {
    const documents = [{ ...buildDocumentContent({ name: 'Imported' }), id, updatedAt }];
    return device.records.importRecords({ documents, voyages: [], profile: null });
  }

  it('replaces the record that has the same id', async () => {
    const device = await createMemoryDevice();
    const { id } = await device.createDocument();

    await importDocument(device, id);

    expect(device.listDocumentNames()).toEqual(['Imported']);
  });

  it('keeps the edit time of the imported record', async () => {
    const device = await createMemoryDevice();

    await importDocument(device, 'a', '2025-03-01T00:00:00.000Z');

    expect(device.findDocument('a').updatedAt).toBe('2025-03-01T00:00:00.000Z');
  });

  it('refuses an id that is not one path segment', async () => {
    await expect(importDocument(await createMemoryDevice(), 'a/b')).rejects.toThrow('"a/b"');
  });
});
