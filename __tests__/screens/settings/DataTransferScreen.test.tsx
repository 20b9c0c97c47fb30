import { randomBytes, randomUUID } from 'node:crypto';

import { createOfflineVault, exportToBytes, readVaultContent } from '../../support/dataTransfer';
import { loadDeviceVault, readStoredDocuments } from '../../support/deviceVault';
import { mockKeyDerivation } from '../../support/mockKeyDerivation';
import { pressBackButton } from '../../support/nativeHeader';
import { signUp } from '../../support/sessionFlows';
import { confirmAccountDeletion, openSetting, renderSetting } from '../../support/settingsFlows';
import { pressButton } from '../../support/userActions';
import { createExpiredAccount } from '../../support/vaultAccount';
import { waitForSharedFile } from '../../support/waitForSharedFile';
import { waitUntil } from '../../support/waitUntil';

const TITLE = 'Export and import';

const createPage = () => new Uint8Array(randomBytes(70_000));

async function pickExportFile(app, bytes) {
  app.device.services.filePicker.queueFile('export.zip', bytes);
  await pressButton(app, 'Choose an export file');
}

async function createExportBytes() {
  const vault = await createOfflineVault();
  await vault.createDocument();
  return exportToBytes(vault);
}

/** Starts an export whose first image read completes when `resumeExport` is called. */
async function startSuspendedExport() {
  const app = await renderSetting(TITLE, { documents: [{ imageIds: [randomUUID()] }] });
  let resumeExport;
  const pendingRead = new Promise((resolve) => (resumeExport = () => resolve(null)));
  jest.spyOn(app.device.services.fileStorage, 'readFile').mockReturnValue(pendingRead);
  await pressButton(app, 'Export all data');
  await app.findByRole('progressbar');
  return { app, resumeExport };
}

describe('DataTransferScreen', () => {
  it('restores equal records and identical images after export, deletion and a new sign-up', async () => {
    mockKeyDerivation();
    const app = await renderSetting(TITLE, {
      documents: [
        { name: 'Hộ chiếu', pages: [createPage(), createPage()] },
        {
          scanMimeType: 'application/pdf',
          archivedAt: '2026-01-01T00:00:00.000Z',
          pages: [createPage()],
        },
        { name: '', expiryDate: null, extractionState: 'queued', pages: [createPage()] },
      ],
      voyages: [{ grossTonnage: 28_000 }],
      profile: {
        createdAt: '2026-03-01T09:00:00.000Z',
        displayName: 'Arnel Salonga',
        targetRank: 'master',
      },
    });
    const expectedContent = await readVaultContent(await loadDeviceVault(app.device));
    await pressButton(app, 'Export all data');
    const { bytes: exportBytes } = await waitForSharedFile(app);
    await pressBackButton(app);
    await openSetting(app, 'Delete account');
    await confirmAccountDeletion(app);
    const { uid } = await signUp(app, app.account.email);

    await openSetting(app, TITLE);
    await pickExportFile(app, exportBytes);
    await pressButton(app, 'Import');

    await app.findByText('Import complete.');
    expect(uid).not.toBe(app.account.uid);
    expect(await readVaultContent(await loadDeviceVault(app.device))).toEqual(expectedContent);
  });

  it('writes no file when re-authentication fails', async () => {
    const app = await renderSetting(TITLE);
    app.device.services.deviceAuthenticator.result = 'failure';

    await pressButton(app, 'Export all data');

    await app.findByRole('button', { name: 'Export all data', disabled: false });
    expect(app.device.services.fileSharer.listCachedFileNames()).toEqual([]);
  });

  it('names a document with an absent scan before it shares the export', async () => {
    const app = await renderSetting(TITLE, {
      documents: [{ name: 'ENG1', imageIds: [randomUUID()] }],
    });

    await pressButton(app, 'Export all data');

    await app.findByText('1 scan isn’t available on this phone');
    expect(app.getByText('ENG1')).toBeVisible();
    expect(app.device.services.fileSharer.sharedFiles).toEqual([]);
  });

  it('deletes the partial file of a cancelled export', async () => {
    const { app, resumeExport } = await startSuspendedExport();

    await pressButton(app, 'Cancel');
    resumeExport();

    await app.findByText('Export cancelled.');
    expect(app.device.services.fileSharer.listCachedFileNames()).toEqual([]);
  });

  it('cancels a running export when the vault locks', async () => {
    const { app, resumeExport } = await startSuspendedExport();
    const { appLifecycle, clock, deviceAuthenticator, fileSharer } = app.device.services;
    deviceAuthenticator.result = 'failure';

    appLifecycle.setState('background');
    clock.advanceTime(6 * 60_000);
    appLifecycle.setState('active');
    await app.findByText('Keelbook is locked');
    resumeExport();

    await waitUntil(() => fileSharer.listCachedFileNames().length === 0);
    expect(fileSharer.sharedFiles).toEqual([]);
  });

  it('explains why a truncated file was not imported', async () => {
    const app = await renderSetting(TITLE);

    await pickExportFile(app, (await createExportBytes()).slice(0, 500));

    expect(await app.findByText(/isn’t a complete ZIP file/)).toBeVisible();
  });

  it('saves nothing when the preview is cancelled', async () => {
    const app = await renderSetting(TITLE);
    await pickExportFile(app, await createExportBytes());
    await app.findByText('Import this file?');

    await pressButton(app, 'Cancel');

    await waitUntil(() => app.device.services.filePicker.undeletedCopyNames.size === 0);
    expect(await readStoredDocuments(app)).toEqual([]);
  });

  it('offers a subscription for the new records of an import after the trial', async () => {
    const app = await renderSetting(TITLE, { account: await createExpiredAccount() });

    await pickExportFile(app, await createExportBytes());

    expect(await app.findByText('Subscribe to add new records')).toBeVisible();
  });
});
