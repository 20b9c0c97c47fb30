import { unzipSync } from 'fflate';

import { renderHome } from '../../support/renderHome';
import { openTab, pressButton, pressControl, typeText } from '../../support/userActions';
import { waitForSharedFile } from '../../support/waitForSharedFile';
import { waitUntil } from '../../support/waitUntil';

const [VISA_PAGE, ...PASSPORT_PAGES] = [1, 2, 3].map((value) => new Uint8Array(2000).fill(value));

let app;

beforeEach(async () => {
  app = await renderHome({
    profile: { displayName: 'Nguyễn Văn An' },
    documents: [
      { name: 'US C1/D visa', category: 'visa', pages: [VISA_PAGE] },
      { name: 'Hộ chiếu', category: 'passport', pages: PASSPORT_PAGES },
      { name: 'ENG1', imageIds: ['image-on-another-phone'] },
    ],
  });
  await openTab(app, 'Vault');
  await pressButton(app, 'Share copies');
  await pressControl(app, 'checkbox', /US C1\/D visa/);
});

it('shows the total size before anything is shared', async () => {
  await pressControl(app, 'checkbox', /Hộ chiếu/);

  expect(await app.findByText('6 KB')).toBeOnTheScreen();
  expect(app.device.services.fileSharer.listCachedFileNames()).toEqual([]);
});

it('shares a single page as an image', async () => {
  await pressButton(app, 'Share');

  expect(await waitForSharedFile(app)).toEqual({
    fileName: 'US C1-D visa.jpg',
    mimeType: 'image/jpeg',
    bytes: VISA_PAGE,
  });
});

it('does not open the share sheet over the lock screen', async () => {
  const { appLifecycle, clock, deviceAuthenticator, fileSharer, fileStorage } = app.device.services;
  const { readFile } = fileStorage;
  deviceAuthenticator.result = 'failure';
  let resumeRead;
  const lockPromise = new Promise((resolve) => (resumeRead = resolve));
  fileStorage.readFile = async (path) => {
    await lockPromise;
    return readFile(path);
  };
  await pressButton(app, 'Share');
  await waitUntil(() => fileSharer.listCachedFileNames().length > 0);

  appLifecycle.setState('background');
  clock.advanceTime(5 * 60_000);
  appLifecycle.setState('active');
  await app.findByRole('button', { name: 'Unlock' });
  resumeRead();

  await waitUntil(() => fileSharer.listCachedFileNames().length === fileSharer.sharedFiles.length);
  expect(fileSharer.sharedFiles).toHaveLength(0);
});

it('shares the pages selected before and during a search as one ZIP file', async () => {
  await typeText(app, 'Search name or number', 'ho chieu');
  await pressControl(app, 'checkbox', /Hộ chiếu/);
  await pressButton(app, 'Share');

  const { fileName, bytes } = await waitForSharedFile(app);
  expect(fileName).toBe('Documents - Nguyễn Văn An.zip');
  expect({ ...unzipSync(bytes) }).toEqual({
    'US C1-D visa.jpg': VISA_PAGE,
    'Hộ chiếu - 1.jpg': PASSPORT_PAGES[0],
    'Hộ chiếu - 2.jpg': PASSPORT_PAGES[1],
  });
});

describe('with a scan that is not on this phone', () => {
  beforeEach(async () => {
    await pressControl(app, 'checkbox', /ENG1/);
    await pressButton(app, 'Share');
  });

  it('names the document before sharing', async () => {
    await app.findByRole('button', { name: 'Share the rest' });

    expect(app.getByText('ENG1')).toBeOnTheScreen();
    expect(app.device.services.fileSharer.sharedFiles).toEqual([]);
  });

  it('shares the other pages after confirmation', async () => {
    await pressButton(app, 'Share the rest');

    expect((await waitForSharedFile(app)).fileName).toBe('US C1-D visa.jpg');
  });
});
