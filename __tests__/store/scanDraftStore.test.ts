import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createAppStores } from '../../src/store/createAppStores';
import { loadOfflineStores } from '../support/loadOfflineStores';

const [FIRST_PAGE, SECOND_PAGE] = ['first page', 'second page'].map((text) =>
  Uint8Array.from(Buffer.from(text)),
);
const RENEWAL = { purpose: 'renew', documentId: 'document-1' };

let services;
let scanDrafts;

async function loadScanDrafts() {
  const stores = await loadOfflineStores(services, createAppStores(services));
  return stores.scanDrafts.getState();
}

beforeEach(async () => {
  services = createFakeDeviceServices();
  scanDrafts = await loadScanDrafts();
  await scanDrafts.writeDraftPages(RENEWAL, [FIRST_PAGE]);
});

it('reads the pages of the last write after a restart', async () => {
  void scanDrafts.writeDraftPages(RENEWAL, [FIRST_PAGE, SECOND_PAGE, FIRST_PAGE]);
  await scanDrafts.writeDraftPages(RENEWAL, [SECOND_PAGE, FIRST_PAGE]);

  const { readDraftPages } = await loadScanDrafts();

  expect(await readDraftPages(RENEWAL)).toEqual([SECOND_PAGE, FIRST_PAGE]);
});

it('stores no page in plaintext', () => {
  const [fileBytes] = services.fileStorage.files.values();

  expect(Buffer.from(fileBytes).includes(FIRST_PAGE)).toBe(false);
});

it.each([undefined, { ...RENEWAL, purpose: 'replace' }, { ...RENEWAL, documentId: 'document-2' }])(
  'keeps a draft when the target %j is written',
  async (target) => {
    await scanDrafts.writeDraftPages(target, [SECOND_PAGE]);

    expect(await scanDrafts.readDraftPages(RENEWAL)).toEqual([FIRST_PAGE]);
  },
);

it('deletes the files of a deleted draft', async () => {
  await scanDrafts.deleteDraft(RENEWAL);

  expect(services.fileStorage.files.size).toBe(0);
});

it('keeps the previous pages when a write fails', async () => {
  jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await scanDrafts.writeDraftPages(RENEWAL, [FIRST_PAGE, SECOND_PAGE]);

  expect(await scanDrafts.readDraftPages(RENEWAL)).toEqual([FIRST_PAGE]);
});

it('omits a page whose file is corrupt', async () => {
  await scanDrafts.writeDraftPages(RENEWAL, [FIRST_PAGE, SECOND_PAGE]);
  const [firstPath] = services.fileStorage.files.keys();

  await services.fileStorage.writeFile(firstPath, new Uint8Array(64));

  expect(await scanDrafts.readDraftPages(RENEWAL)).toEqual([SECOND_PAGE]);
});
