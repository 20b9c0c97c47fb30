import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoFileSharer } from '../../../src/services/expo/expoFileSharer';
import { bytesByUri, File } from '../../support/expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystemMock'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const createPdfFile = (fileName) => expoFileSharer.createOutgoingFile(fileName, 'application/pdf');
const listFileNames = () => [...bytesByUri.keys()].map((uri) => new File(uri).name);

beforeEach(() => bytesByUri.clear());
afterEach(() => jest.restoreAllMocks());

it('appends chunks in order', async () => {
  const file = await createPdfFile('CV.pdf');

  await file.appendBytes(Uint8Array.of(1));
  await file.appendBytes(Uint8Array.of(2));

  expect([...bytesByUri.values()]).toEqual([Uint8Array.of(1, 2)]);
});

it('keeps two files with the same name separate', async () => {
  await Promise.all([createPdfFile('CV.pdf'), createPdfFile('CV.pdf')]);

  expect(listFileNames()).toEqual(['CV.pdf', 'CV.pdf']);
});

it('replaces the characters that are invalid in an Android file URI', async () => {
  await createPdfFile('Visa [old].pdf');

  expect(listFileNames()).toEqual(['Visa _old_.pdf']);
});

it('deletes only the files created before cutoffTime', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1000);
  await createPdfFile('Old.pdf');
  jest.spyOn(Date, 'now').mockReturnValue(3000);
  await createPdfFile('New.pdf');

  await expoFileSharer.deleteFilesCreatedBefore(new Date(2000));

  expect(listFileNames()).toEqual(['New.pdf']);
});

it('opens the share sheet when Android has no viewer', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));
  const file = await createPdfFile('CV.pdf');

  await file.openInViewer();

  expect(shareAsync).toHaveBeenCalledTimes(1);
});
