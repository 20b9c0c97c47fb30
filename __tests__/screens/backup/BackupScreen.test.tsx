import { deleteServerDocument, writeServerDocument } from '../../support/backend/serverData';
import { createTestDevice } from '../../support/createTestDevice';
import { uploadDeviceVault } from '../../support/deviceVault';
import { provisionDevice } from '../../support/provisionDevice';
import { renderApp } from '../../support/renderApp';
import { renderHome, renderOfflineHome } from '../../support/renderHome';
import { JPEG_BYTES } from '../../support/sync/memoryDevices';
import { pressButton, pressControl } from '../../support/userActions';

const documents = [{ name: 'Yellow fever', pages: [JPEG_BYTES] }];

it('shows the pending changes on Home while offline', async () => {
  const app = await renderOfflineHome({ documents, voyages: [{}] });

  expect(await app.findByText('Offline · 2 changes waiting')).toBeVisible();
});

it('suspends scan uploads until the data saver is turned off', async () => {
  const app = await renderOfflineHome({ documents, voyages: [{}] });
  await pressButton(app, /Offline/);
  await pressControl(app, 'switch', /Data saver/);
  app.device.services.connectivity.setOnline(true);
  await app.findByText('Scans paused by data saver');

  await pressControl(app, 'switch', /Data saver/);

  expect(await app.findByText('Backed up')).toBeVisible();
});

it("pulls another device's record on Sync now", async () => {
  const app = await renderHome();
  await pressButton(app, /Backed up/);
  await uploadDeviceVault((await provisionDevice({ account: app.account, documents })).device);

  await pressButton(app, 'Sync now');

  expect(await app.findByText('Yellow fever', { includeHiddenElements: true })).toBeTruthy();
});

it('reports that scans are on this phone only when there is no MediaStore', async () => {
  const app = await renderHome({ documents, device: createTestDevice({ mediaStore: null }) });

  await pressButton(app, /Backed up, except scans/);

  expect(await app.findByText(/Scans are kept on this phone only/)).toBeVisible();
  expect(app.getByRole('button', { name: 'Export' })).toBeVisible();
});

it('offers a new sign-in when the sign-in is lost', async () => {
  const { device } = await provisionDevice({ documents });
  await device.services.authentication.signOut();

  const app = await renderApp(device);

  expect(await app.findByRole('button', { name: 'Sign in again' })).toBeVisible();
});

it('warns on Home when the server no longer holds the vault', async () => {
  const { device, account } = await provisionDevice({ documents });
  await deleteServerDocument(`users/${account.uid}/vault/key`);

  const app = await renderApp(device);

  expect(await app.findByText(/no longer holds this vault’s backup/)).toBeVisible();
});

it('warns on Home about an unreadable record', async () => {
  const { device, account } = await provisionDevice();
  const fields = { id: 'a', ciphertext: 'AAAA', updatedAt: new Date(), deleted: false };
  await writeServerDocument(`users/${account.uid}/documents/a`, fields);

  const app = await renderApp(device);

  expect(await app.findByText('1 record can’t be read')).toBeVisible();
});
