import { KDF_ITERATION_COUNT } from '../../src/lib/session/keyWrapping';
import { loadDeviceVault, uploadDeviceVault } from '../support/deviceVault';
import { provisionDevice } from '../support/provisionDevice';
import { renderApp } from '../support/renderApp';
import {
  enterRecoveryCode,
  findTextAfterDerivation,
  restoreVault,
  signIn,
} from '../support/sessionFlows';
import { createVaultAccount } from '../support/vaultAccount';
import { waitUntil } from '../support/waitUntil';

const PAGE_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9);

let account;

beforeEach(async () => {
  account = await createVaultAccount(KDF_ITERATION_COUNT);
  const firstInstallation = await provisionDevice({
    account,
    documents: [{ name: 'Yellow fever', expiryDate: '2099-06-01', pages: [PAGE_BYTES] }],
    voyages: [{ vesselName: 'Baltic Trader' }],
    profile: { displayName: 'Arnel Salonga' },
  });
  await uploadDeviceVault(firstInstallation.device);
});

it('restores all records, images and alerts on a second device', async () => {
  const app = await renderApp();
  const { fileStorage, notifications } = app.device.services;

  await restoreVault(app, account);

  expect(app.getByText('Yellow fever')).toBeVisible();
  await waitUntil(() => fileStorage.files.size > 0 && notifications.listScheduled().length >= 4);
  const { records, images } = await loadDeviceVault(app.device);
  const { documents, voyages, profile } = records.getState();
  expect(voyages).toMatchObject([{ vesselName: 'Baltic Trader' }]);
  expect(profile.displayName).toBe('Arnel Salonga');
  expect(await images.getState().readImage(documents[0].imageIds[0])).toEqual(PAGE_BYTES);
  expect(notifications.listScheduled()).toHaveLength(4);
});

it('shows an error for a wrong recovery code', async () => {
  const app = await renderApp();
  await signIn(app, account.email);

  await enterRecoveryCode(app, '7KQ2MD-X94TBW-H3NR8F-C6VZ5P');

  expect(await findTextAfterDerivation(app, /That recovery code isn’t right/)).toBeVisible();
  expect(app.queryByRole('tab', { name: 'Home' })).toBeNull();
});
