import { strToU8, unzipSync, zipSync } from 'fflate';

import { openExportArchive } from '../../../src/lib/dataTransfer/openExportArchive';
import { buildVoyageContent } from '../../support/builders';
import {
  createByteSource,
  createOfflineVault,
  editManifest,
  exportToBytes,
  importBytes,
} from '../../support/dataTransfer';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';

/** Returns a copy of `bytes` with the lowest bit flipped at `offset` from the first `marker`. */
function flipBit(bytes, marker, offset = 0) {
  const copy = bytes.slice();
  copy[Buffer.from(bytes).indexOf(marker) + offset] ^= 1;
  return copy;
}

function replaceEntries(bytes, entries) {
  return zipSync({ ...unzipSync(bytes), ...entries });
}

describe('the validation of an export', () => {
  let exportBytes;
  beforeAll(async () => {
    const vault = await createOfflineVault();
    await vault.createDocument({ name: 'Passport', pages: [strToU8('first page')] });
    await vault.createDocument({ name: 'Visa', pages: [strToU8('last page')] });
    await vault.records.getState().createRecord('voyage', buildVoyageContent());
    exportBytes = await exportToBytes(vault);
  });

  async function expectRefusalWithoutWrites(bytes, expectedError) {
    const vault = await createOfflineVault('user-2');
    const writeFile = jest.spyOn(vault.services.fileStorage, 'writeFile');

    await expect(importBytes(vault, bytes)).rejects.toMatchObject(expectedError);

    expect(writeFile).not.toHaveBeenCalled();
    expect(vault.services.keyValueStorage.entries.size).toBe(0);
  }

  it.each([
    ['an empty file', 'notZip', () => new Uint8Array()],
    ['a truncated file', 'notZip', (bytes) => bytes.slice(0, -30)],
    ['a file without its first half', 'notZip', (bytes) => bytes.slice(bytes.length / 2)],
    ['a damaged directory', 'notZip', (bytes) => flipBit(bytes, CENTRAL_HEADER_SIGNATURE)],
    [
      'an encrypted entry',
      'unsupportedZip',
      (bytes) => flipBit(bytes, CENTRAL_HEADER_SIGNATURE, 8),
    ],
    ['a flipped bit in the last scan', 'corruptEntry', (bytes) => flipBit(bytes, 'last page')],
    ['a flipped bit in a date', 'corruptEntry', (bytes) => flipBit(bytes, '"2028-06-01"', 4)],
    ['another ZIP', 'notExport', () => zipSync({ 'photo.jpg': strToU8('photo') })],
    [
      'two exports',
      'multipleExports',
      (bytes) => replaceEntries(bytes, { copy: unzipSync(bytes) }),
    ],
    [
      'a replaced scan',
      'missingScan',
      (bytes) => replaceEntries(bytes, { 'scans/Visa.jpg': strToU8('edited') }),
    ],
    [
      'malformed JSON',
      'invalidManifest',
      (bytes) => replaceEntries(bytes, { 'keelbook.json': strToU8('{') }),
    ],
    [
      'an oversized manifest',
      'tooLarge',
      () => zipSync({ 'keelbook.json': new Uint8Array(20_000_001) }, { level: 0 }),
    ],
  ])('refuses %s with reason %s', async (_description, reason, createBytes) => {
    await expectRefusalWithoutWrites(createBytes(exportBytes), { reason });
  });

  it.each([
    ['documents[1].expiryDate', (manifest) => (manifest.documents[1].expiryDate = '2028-02-30')],
    ['documents[0].name', (manifest) => (manifest.documents[0].name = 7)],
    ['documents[0].id', (manifest) => (manifest.documents[0].id = 'a/b')],
    [
      'documents[0].extractionResult.confidence',
      (manifest) => (manifest.documents[0].extractionResult = {}),
    ],
    ['documents', (manifest) => manifest.documents.push(manifest.documents[0])],
    ['voyages[0].signOn', (manifest) => delete manifest.voyages[0].signOn],
    ['voyages[0]', (manifest) => (manifest.voyages[0] = null)],
    [
      'profile.defaultAlertWindowDays.visa',
      (manifest) => (manifest.profile.defaultAlertWindowDays.visa = 0),
    ],
    ['scans[0].imageId', (manifest) => (manifest.scans[0].imageId = '../key')],
    ['scans', (manifest) => manifest.scans.pop()],
    ['exportedAt', (manifest) => (manifest.exportedAt = '2027-13-45T00:00:00.000Z')],
  ])('names the invalid manifest field %s', async (path, mutateManifest) => {
    await expectRefusalWithoutWrites(editManifest(exportBytes, mutateManifest), {
      reason: 'invalidManifest',
      path,
    });
  });

  it('refuses a newer version', async () => {
    const bytes = editManifest(exportBytes, (manifest) => (manifest.version = 2));

    await expectRefusalWithoutWrites(bytes, { reason: 'unsupportedVersion' });
  });

  it('refuses more than 2,000 documents before it validates them', async () => {
    const bytes = editManifest(exportBytes, (manifest) => (manifest.documents = Array(2001)));

    await expectRefusalWithoutWrites(bytes, { reason: 'tooLarge' });
  });

  it('reads at most one entry per request', async () => {
    const vault = await createOfflineVault();
    await vault.createDocument({
      pages: [1, 2, 3, 4].map((value) => new Uint8Array(100_000).fill(value)),
    });
    const source = createByteSource(await exportToBytes(vault));
    const readBytes = jest.spyOn(source, 'readBytes');

    await openExportArchive(source, () => undefined);

    expect(Math.max(...readBytes.mock.calls.map(([, byteCount]) => byteCount))).toBeLessThan(
      101_000,
    );
  });
});
