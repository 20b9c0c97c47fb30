import { loadDeviceVault } from '../support/deviceVault';
import { mockKeyDerivation } from '../support/mockKeyDerivation';
import { provisionDevice } from '../support/provisionDevice';
import { renderApp } from '../support/renderApp';
import { restoreVault, signUp } from '../support/sessionFlows';
import { waitUntil } from '../support/waitUntil';

const createAppStores = jest.spyOn(
  jest.requireActual('../../src/store/createAppStores'),
  'createAppStores',
);

let app;
let account;
let services;

// The app launches offline, so the document exists only on this phone.
beforeEach(async () => {
  mockKeyDerivation();
  const provisioned = await provisionDevice({
    documents: [{ name: 'Yellow fever', expiryDate: '2099-06-01', pages: [Uint8Array.of(1)] }],
  });
  account = provisioned.account;
  services = provisioned.device.services;
  services.connectivity.setOnline(false);
  app = await renderApp(provisioned.device);
  await waitUntil(() => services.notifications.listScheduled().length > 0);
});

function getSessionState() {
  return createAppStores.mock.results.at(-1).value.session.getState();
}

async function signOut() {
  await getSessionState().signOut();
  await app.findByLabelText('E-mail');
  services.connectivity.setOnline(true);
}

it('cancels the alerts', async () => {
  await signOut();

  expect(services.notifications.listScheduled()).toEqual([]);
});

it('leaves only the deviceId in the secure store', async () => {
  await signOut();

  expect([...services.secureStorage.entries.keys()]).toEqual([`users.${account.uid}.deviceId`]);
});

it('ends the Firebase sign-in', async () => {
  await signOut();

  expect(await services.authentication.getIdToken()).toBeNull();
});

it('deletes shared plaintext files', async () => {
  await services.fileSharer.createOutgoingFile('CV.pdf', 'application/pdf');

  await signOut();

  expect(services.fileSharer.listCachedFileNames()).toEqual([]);
});

it('completes on the next launch after an interruption', async () => {
  jest.spyOn(services.secureStorage, 'removeItem').mockReturnValueOnce(new Promise(() => {}));
  await getSessionState().signOut();
  await waitUntil(() => services.secureStorage.removeItem.mock.calls.length > 0);

  app = await app.restart();

  await app.findByLabelText('E-mail');
  expect(services.secureStorage.entries.has(`users.${account.uid}.secrets`)).toBe(false);
});

it('gives a second account on the phone an empty vault', async () => {
  await signOut();

  await signUp(app);

  expect(await app.findByRole('button', { name: 'Add your first document' })).toBeVisible();
});

it('keeps an unsynced document and its scan while another account is used and erased', async () => {
  await signOut();
  await signUp(app);
  await getSessionState().eraseLocalAccount();

  await restoreVault(app, account);

  const { records, images } = await loadDeviceVault(app.device);
  const [document] = records.getState().documents;
  expect(await images.getState().readImage(document.imageIds[0])).toEqual(Uint8Array.of(1));
});

it('clears all local storage in eraseLocalAccount', async () => {
  await getSessionState().eraseLocalAccount();
  await app.findByLabelText('E-mail');

  expect([
    ...services.keyValueStorage.entries.keys(),
    ...services.secureStorage.entries.keys(),
    ...services.fileStorage.files.keys(),
  ]).toEqual([]);
});
