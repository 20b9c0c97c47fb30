import { renderHome } from '../support/renderHome';
import { pressButton } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

function countAlerts(app) {
  return app.device.services.notifications.listScheduled().length;
}

async function renderSyncedHome(options) {
  const app = await renderHome(options);
  await app.findByText('Backed up');
  await app.findByText('Yellow fever');
  await waitUntil(() => countAlerts(app) === 4);
  return app;
}

function renderFirstDevice() {
  return renderSyncedHome({ documents: [{ name: 'Yellow fever', expiryDate: '2099-06-01' }] });
}

async function deleteDocument(app) {
  await pressButton(app, /Yellow fever/);
  await pressButton(app, 'More actions');
  await pressButton(app, 'Delete');
  await app.findByText('Delete “Yellow fever”?');
  await pressButton(app, 'Delete');
}

async function expectNoDocumentOrAlert(app) {
  expect(await app.findByRole('button', { name: 'Add your first document' })).toBeVisible();
  expect(app.queryByText('Yellow fever')).toBeNull();
  await waitUntil(() => countAlerts(app) === 0);
}

it('removes a deleted document and cancels its alerts', async () => {
  const app = await renderFirstDevice();

  await deleteDocument(app);

  await expectNoDocumentOrAlert(app);
});

it('removes a deleted document from the other device after a sync', async () => {
  const firstApp = await renderFirstDevice();
  const secondApp = await renderSyncedHome({ account: firstApp.account });
  secondApp.device.services.connectivity.setOnline(false);
  await deleteDocument(firstApp);
  await firstApp.findByText('Backed up');

  secondApp.device.services.connectivity.setOnline(true);

  await expectNoDocumentOrAlert(secondApp);
});
