import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { expoFilePicker } from '../../../src/services/expo/expoFilePicker';
import { bytesByUri, File } from '../../support/expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystemMock'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);

async function saveJpeg() {
  bytesByUri.set('/cache/page.jpg', JPEG_BYTES);
  return { uri: '/cache/page.jpg' };
}

function mockSelection(uris) {
  for (const uri of uris) new File(uri).create();
  launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri })) });
  const image = { width: 3000, height: 4000, saveAsync: saveJpeg, release: jest.fn() };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => bytesByUri.clear());

it('returns at most maxCount pages', async () => {
  mockSelection(['/cache/a.heic', '/cache/b.heic']);

  expect(await expoFilePicker.pickImages(1)).toEqual([JPEG_BYTES]);
});

it('downscales a photo to the page size', async () => {
  const context = mockSelection(['/cache/a.heic']);

  await expoFilePicker.pickImages(1);

  expect(context.resize).toHaveBeenCalledWith({ width: 1500, height: 2000 });
});

it('leaves no plaintext file', async () => {
  mockSelection(['/cache/a.heic', '/cache/b.heic']);

  await expoFilePicker.pickImages(1);

  expect(bytesByUri.size).toBe(0);
});

it('leaves no plaintext file when an image cannot be decoded', async () => {
  const context = mockSelection(['/cache/a.heic', '/cache/b.heic']);
  context.renderAsync.mockRejectedValue(new Error('Decoding failed'));

  await expect(expoFilePicker.pickImages(2)).rejects.toThrow('Decoding failed');

  expect(bytesByUri.size).toBe(0);
});

it('returns no page on cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFilePicker.pickImages(4)).toEqual([]);
});
