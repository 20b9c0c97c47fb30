// The fixtures are frozen: every later version of the app must import them unchanged.
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import expectedContent from '../../fixtures/exportVersion1.expected.json';
import { createOfflineVault, importBytes, readVaultContent } from '../../support/dataTransfer';

const exportBytes = new Uint8Array(
  readFileSync(path.join(__dirname, '../../fixtures/exportVersion1.zip')),
);

function renameEntries(getPath) {
  const entries = Object.entries(unzipSync(exportBytes));
  return Object.fromEntries(entries.map(([entryPath, bytes]) => [getPath(entryPath), bytes]));
}

describe('a version 1 export', () => {
  it.each([
    ['as the app wrote it', exportBytes],
    ['re-zipped without compression', zipSync(unzipSync(exportBytes), { level: 0 })],
    [
      'deflated in a directory, with decomposed names and __MACOSX entries',
      zipSync({
        'Export/': new Uint8Array(),
        'Export/.DS_Store': strToU8('Finder metadata'),
        '__MACOSX/Export/._keelbook.json': strToU8('Resource fork'),
        ...renameEntries((entryPath) => `Export/${entryPath.normalize('NFD')}`),
      }),
    ],
    [
      're-zipped with backslash separators',
      zipSync(renameEntries((entryPath) => `Export\\${entryPath.replace('/', '\\')}`)),
    ],
  ])('imports %s', async (_description, bytes) => {
    const vault = await createOfflineVault('user-2');

    await importBytes(vault, bytes);

    expect(await readVaultContent(vault)).toMatchObject(expectedContent);
  });
});
