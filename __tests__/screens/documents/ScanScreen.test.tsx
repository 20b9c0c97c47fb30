import { fireEvent, waitFor } from '@testing-library/react-native';

import { CallableError } from '../../../src/lib/callables/CallableError';
import { readStoredDocuments, readStoredPages } from '../../support/deviceVault';
import {
  capturePage,
  failRecordWrites,
  openDocument,
  openScan,
  PAGE_BYTES,
  renderScanReadyHome,
  scanDocument,
  selectMenuItem,
} from '../../support/documentFlows';
import { pressBackButton } from '../../support/nativeHeader';
import { pressButton } from '../../support/userActions';

const SECOND_PAGE = Uint8Array.of(2);
const THIRD_PAGE = Uint8Array.of(3);
const PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-1.7'));

async function renderScanScreen(options = { aiConsent: 'declined' }) {
  const app = await renderScanReadyHome(options);
  await openScan(app);
  return app;
}

async function continueToForm(app) {
  await pressButton(app, 'Continue');
  await app.findByLabelText('Name');
}

describe('pages', () => {
  it('disables the shutter at four pages', async () => {
    const app = await renderScanScreen();

    for (let pageIndex = 0; pageIndex < 4; pageIndex += 1) await capturePage(app);

    await app.findByRole('button', { name: 'Page 4 of 4' });
    expect(app.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('keeps the index of a retaken page', async () => {
    const app = await renderScanScreen();
    await capturePage(app);
    await capturePage(app, SECOND_PAGE);

    await pressButton(app, 'Page 1 of 2');
    await pressButton(app, 'Retake');
    await capturePage(app, THIRD_PAGE);
    await continueToForm(app);

    expect(await readStoredPages(app)).toEqual([THIRD_PAGE, SECOND_PAGE]);
  });

  it('omits a removed page', async () => {
    const app = await renderScanScreen();
    app.device.services.filePicker.queueImages([PAGE_BYTES, SECOND_PAGE]);
    await pressButton(app, 'Choose from gallery');

    await pressButton(app, 'Page 1 of 2');
    await pressButton(app, 'Remove page');
    await continueToForm(app);

    expect(await readStoredPages(app)).toEqual([SECOND_PAGE]);
  });

  it('requires confirmation before discarding captured pages', async () => {
    const app = await renderScanScreen();
    await capturePage(app);

    await pressBackButton(app);

    expect(await app.findByText('Discard your changes?')).toBeVisible();
  });

  it('creates one document when Continue is pressed twice', async () => {
    const app = await renderScanScreen();
    await capturePage(app);
    const continueButton = await app.findByRole('button', { name: 'Continue' });

    fireEvent.press(continueButton);
    fireEvent.press(continueButton);
    await app.findByLabelText('Name');

    expect(await readStoredDocuments(app)).toHaveLength(1);
  });
});

describe('draft', () => {
  it('restores the captured pages from Home after a restart', async () => {
    const firstLaunch = await renderScanScreen();
    await capturePage(firstLaunch);
    await capturePage(firstLaunch, SECOND_PAGE);
    await firstLaunch.findByRole('button', { name: 'Page 2 of 2' });
    const app = await firstLaunch.restart();

    await pressButton(app, 'Continue');
    await app.findByRole('button', { name: 'Page 2 of 2' });
    await continueToForm(app);

    expect(await readStoredPages(app)).toEqual([PAGE_BYTES, SECOND_PAGE]);
  });

  it('deletes the files of discarded pages', async () => {
    const app = await renderScanScreen();
    const { files } = app.device.services.fileStorage;
    await capturePage(app);
    await waitFor(() => expect(files.size).toBe(1));

    await pressBackButton(app);
    await pressButton(app, 'Discard');

    await waitFor(() => expect(files.size).toBe(0));
  });
});

describe('camera', () => {
  it('turns the torch on', async () => {
    const app = await renderScanScreen();

    await pressButton(app, 'Turn the torch on');

    expect(app.device.services.camera.hardware.isTorchOn).toBe(true);
  });

  it('offers the gallery and the settings after the permission is denied', async () => {
    const app = await renderScanReadyHome();
    const { camera, operatingSystem } = app.device.services;
    camera.setPermission('undetermined');
    camera.setPromptResponse('denied');
    await openScan(app);

    await pressButton(app, 'Use the camera');
    await pressButton(app, 'Open phone settings');

    expect(operatingSystem.settingsOpenCount).toBe(1);
    expect(app.getByRole('button', { name: 'Choose from gallery' })).toBeEnabled();
  });
});

it('saves the scan without sending it when consent is declined', async () => {
  const extractDocument = jest.fn();
  const app = await renderScanReadyHome({ aiConsent: undefined, extractDocument });
  await scanDocument(app);

  await pressButton(app, 'Not now');

  await app.findByText(/The AI scanner is off/);
  expect(await readStoredPages(app)).toEqual([PAGE_BYTES]);
  expect(extractDocument).not.toHaveBeenCalled();
});

describe('failures', () => {
  it('keeps the captured pages when a gallery photo cannot be decoded', async () => {
    const app = await renderScanScreen();
    await capturePage(app);
    app.device.services.filePicker.queueImageError(new Error('Decoding failed'));

    await pressButton(app, 'Choose from gallery');

    await app.findByText(/Couldn’t open that photo/);
    expect(app.getByRole('button', { name: 'Page 1 of 1' })).toBeVisible();
  });

  it('saves the same pages on a retry after a failed write', async () => {
    const app = await renderScanScreen();
    await capturePage(app);
    const failingWrite = failRecordWrites(app);
    await pressButton(app, 'Continue');
    await app.findByText(/Couldn’t save/);

    failingWrite.mockRestore();
    await continueToForm(app);

    expect(await readStoredPages(app)).toEqual([PAGE_BYTES]);
    expect(app.device.services.fileStorage.files.size).toBe(1);
  });

  it('keeps a password-protected PDF with its failure reason', async () => {
    const refusal = new CallableError('extractDocument', 'pdfPasswordProtected');
    const app = await renderScanScreen({ extractDocument: () => Promise.reject(refusal) });
    app.device.services.filePicker.queueFile('certificate.pdf', PDF_BYTES);

    await pressButton(app, 'Choose a PDF');

    expect(await app.findByText(/This PDF has a password/)).toBeVisible();
    expect(await readStoredPages(app)).toEqual([PDF_BYTES]);
  });
});

describe('replacing a scan', () => {
  async function captureReplacement() {
    const documents = [{ pages: [PAGE_BYTES] }];
    const app = await renderScanReadyHome({ aiConsent: 'declined', documents });
    await openDocument(app, /Medical certificate/);
    await selectMenuItem(app, 'Replace scan');
    await capturePage(app, SECOND_PAGE);
    return app;
  }

  it('stores the new page in the same document', async () => {
    const app = await captureReplacement();

    await pressButton(app, 'Continue');

    expect(await app.findByText('BM-25-64566')).toBeVisible();
    expect(await readStoredPages(app)).toEqual([SECOND_PAGE]);
  });

  it('keeps the old page when the write fails', async () => {
    const app = await captureReplacement();
    failRecordWrites(app);

    await pressButton(app, 'Continue');

    await app.findByText(/Couldn’t save/);
    expect(await readStoredPages(app)).toEqual([PAGE_BYTES]);
  });
});
