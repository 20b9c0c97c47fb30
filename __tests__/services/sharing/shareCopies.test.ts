import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { planCopies } from '../../../src/lib/sharing/planCopies';
import { shareCopies } from '../../../src/services/sharing/shareCopies';
import { buildDocument } from '../../support/builders';

const imageIds = ['first', 'second'];
const plan = planCopies(
  [buildDocument({ imageIds })],
  new Map(imageIds.map((id) => [id, 1])),
  'Documents',
);

describe.each([
  [
    'a page is unreadable',
    { readImage: async (imageId) => (imageId === 'first' ? Uint8Array.of(1) : null) },
    'Image second is unreadable',
  ],
  ['the signal is aborted', { signal: AbortSignal.abort() }, 'Sharing was aborted'],
])('when %s', (_description, overrides, expectedMessage) => {
  async function expectRejectedShare() {
    const { fileSharer } = createFakeDeviceServices();
    const options = {
      fileSharer,
      readImage: async () => Uint8Array.of(1),
      onProgress: () => {},
      signal: new AbortController().signal,
      ...overrides,
    };
    await expect(shareCopies(plan, options)).rejects.toThrow(expectedMessage);
    return fileSharer;
  }

  it('does not open the share sheet', async () => {
    expect((await expectRejectedShare()).sharedFiles).toEqual([]);
  });

  it('deletes the partial file', async () => {
    expect((await expectRejectedShare()).listCachedFileNames()).toEqual([]);
  });
});
