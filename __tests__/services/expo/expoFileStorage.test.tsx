import { expoFileStorage } from '../../../src/services/expo/expoFileStorage';
import { bytesByUri, File } from '../../support/expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystemMock'));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => bytesByUri.clear());
afterEach(() => jest.restoreAllMocks());

it('reads the bytes that it wrote', async () => {
  await expoFileStorage.writeFile('images/a', BYTES);

  expect(await expoFileStorage.readFile('images/a')).toEqual(BYTES);
});

it('leaves only the previous file when a write fails', async () => {
  await expoFileStorage.writeFile('images/a', BYTES);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(expoFileStorage.writeFile('images/a', Uint8Array.of(9))).rejects.toThrow('ENOSPC');

  expect([...bytesByUri]).toEqual([['/document/images/a', BYTES]]);
});

it('reads a missing file as null', async () => {
  expect(await expoFileStorage.readFile('images/a')).toBeNull();
});

it('deletes a missing file without an error', async () => {
  await expect(expoFileStorage.deleteFile('images/a')).resolves.toBeUndefined();
});

it('lists the files of a directory without its subdirectories', async () => {
  await expoFileStorage.writeFile('images/a', BYTES);
  await expoFileStorage.writeFile('images/nested/b', BYTES);

  expect(await expoFileStorage.listFiles('images')).toEqual([{ name: 'a', byteCount: 3 }]);
});
