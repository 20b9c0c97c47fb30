import { strToU8, unzipSync } from 'fflate';

import { getImagePath } from '../../../src/lib/records/vaultPaths';
import { createOfflineVault, exportToBytes, readTextEntry } from '../../support/dataTransfer';

const PAGE = strToU8('scanned page');

describe('exportVault', () => {
  let vault;
  beforeEach(async () => {
    vault = await createOfflineVault();
  });

  it('writes the manifest, the tables and the current, archived and unreviewed scans', async () => {
    await vault.createDocument({ name: 'Passport', pages: [PAGE, PAGE] });
    await vault.createDocument({
      name: 'US C1/D visa',
      scanMimeType: 'application/pdf',
      archivedAt: '2026-01-01T00:00:00.000Z',
      pages: [PAGE],
    });
    await vault.createDocument({ name: '', extractionState: 'queued', pages: [PAGE] });

    expect(Object.keys(unzipSync(await exportToBytes(vault))).sort()).toEqual([
      'assistant-chat.csv',
      'documents.csv',
      'keelbook.json',
      'profile.csv',
      'scans/Passport - 1.jpg',
      'scans/Passport - 2.jpg',
      'scans/Scan.jpg',
      'scans/US C1-D visa.pdf',
      'sea-service.csv',
    ]);
  });

  it('declares a Unix origin, so that Info-ZIP decodes entry names as UTF-8', async () => {
    const bytes = Buffer.from(await exportToBytes(vault));

    expect(bytes[bytes.indexOf('PK\x01\x02') + 5]).toBe(3);
  });

  it('lists the fields and scan files of each document in documents.csv', async () => {
    await vault.createDocument({ name: 'ENG1', pages: [PAGE] });

    expect(readTextEntry(await exportToBytes(vault), 'documents.csv')).toContain(
      'ENG1,Medical,BM-25-64566,Bayview Maritime Clinic,2026-06-01,2028-06-01,,90 days,,1 file,scans/ENG1.jpg',
    );
  });

  it('escapes a document name that a spreadsheet would evaluate', async () => {
    await vault.createDocument({ name: '=1+1' });

    expect(readTextEntry(await exportToBytes(vault), 'documents.csv')).toContain("'=1+1");
  });

  it('marks an absent scan in documents.csv', async () => {
    await vault.createDocument({ imageIds: ['absent-image'] });

    expect(readTextEntry(await exportToBytes(vault), 'documents.csv')).toContain('MISSING');
  });

  it('reports an undecryptable scan as missing', async () => {
    const { imageIds } = await vault.createDocument({ pages: [PAGE] });
    vault.services.fileStorage.files.get(getImagePath('user-1', imageIds[0]))[20] ^= 1;
    const confirmMissingImages = jest.fn().mockResolvedValue(true);

    await exportToBytes(vault, { confirmMissingImages });

    expect(confirmMissingImages).toHaveBeenCalledWith(imageIds);
  });

  it('leaves no plaintext file when an incomplete export is declined', async () => {
    await vault.createDocument({ imageIds: ['absent-image'] });

    await expect(exportToBytes(vault, { confirmMissingImages: async () => false })).rejects.toThrow(
      'declined',
    );

    expect(vault.services.fileSharer.listCachedFileNames()).toEqual([]);
  });

  it('refuses scans that exceed the size of a ZIP archive', async () => {
    await vault.createDocument({ imageIds: ['large-image'] });
    vault.images.setState({ listImageSizes: async () => new Map([['large-image', 5e9]]) });

    await expect(exportToBytes(vault)).rejects.toMatchObject({ messageKey: 'dataExport.tooLarge' });
  });

  it('writes each of 400 pages to the file before it reads the next', async () => {
    const page = new Uint8Array(100_000);
    for (let index = 0; index < 100; index += 1) {
      await vault.createDocument({
        imageIds: [1, 2, 3, 4].map((pageNumber) => `${index}-${pageNumber}`),
      });
    }
    let unwrittenByteCount = 0;
    const unwrittenByteCounts = [];
    vault.images.setState({
      readImage: async () => {
        unwrittenByteCount += page.length;
        unwrittenByteCounts.push(unwrittenByteCount);
        return page;
      },
    });
    const file = await vault.services.fileSharer.createOutgoingFile(
      'export.zip',
      'application/zip',
    );
    jest.spyOn(vault.services.fileSharer, 'createOutgoingFile').mockResolvedValue({
      ...file,
      appendBytes: async (bytes) => {
        unwrittenByteCount = Math.max(0, unwrittenByteCount - bytes.length);
      },
    });

    await exportToBytes(vault);

    expect(unwrittenByteCounts).toEqual(Array(400).fill(page.length));
  });
});
