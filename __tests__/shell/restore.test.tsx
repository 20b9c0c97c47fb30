import { deleteServerDocument } from '../support/backend/serverData';
import { uploadDeviceVault } from '../support/deviceVault';
import { mockKeyDerivation } from '../support/mockKeyDerivation';
import { provisionDevice } from '../support/provisionDevice';
import { renderApp } from '../support/renderApp';
import { completeSetup, enterRecoveryCode, restoreVault, signIn } from '../support/sessionFlows';
import { pressButton } from '../support/userActions';

let account;
let firstDevice;

beforeEach(async () => {
  mockKeyDerivation();
  ({ account, device: firstDevice } = await provisionDevice({
    documents: [{ name: 'Yellow fever' }],
  }));
  await uploadDeviceVault(firstDevice);
});

async function renderRestoreScreen() {
  const app = await renderApp();
  app.device.services.clock.setTime(new Date());
  await signIn(app, account.email);
  return app;
}

it('enforces a 15-minute delay after five wrong codes, even after a restart', async () => {
  const firstLaunch = await renderRestoreScreen();
  for (const character of 'ABCDE') await enterRecoveryCode(firstLaunch, character.repeat(24));
  await firstLaunch.findByText(/Too many wrong tries/);

  const app = await firstLaunch.restart();

  expect(await app.findByText('Too many wrong tries. Try again in 15 minutes.')).toBeVisible();
  expect(app.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('opens Home while the images are still downloading', async () => {
  const provisioned = await provisionDevice({
    documents: [{ name: 'Passport scan', pages: [Uint8Array.of(1)] }],
  });
  await uploadDeviceVault(provisioned.device);
  const app = await renderApp();
  let completeDownload;
  jest
    .spyOn(app.device.services.mediaStore, 'get')
    .mockReturnValue(new Promise((resolve) => (completeDownload = resolve)));

  await restoreVault(app, provisioned.account);

  expect(app.getByText('Passport scan')).toBeVisible();
  completeDownload(null);
});

describe('a failed first pull', () => {
  let app;
  let listRecords;

  beforeEach(async () => {
    app = await renderRestoreScreen();
    listRecords = jest
      .spyOn(app.device.services.remoteVault, 'listRecords')
      .mockRejectedValue(new Error('Offline'));
    await enterRecoveryCode(app, account.recoveryCode);
    await pressButton(app, 'Use fingerprint or face');
    await pressButton(app, 'Allow alerts');
  });

  it('shows a retry button instead of an empty Home', async () => {
    expect(await app.findByRole('button', { name: 'Try again' })).toBeVisible();
  });

  it('is explained on Home when the user opens the vault early', async () => {
    await pressButton(app, 'Open my vault now');
    await app.findByRole('heading', { name: 'Home' });

    expect(app.getByText(/Some records haven’t arrived yet/)).toBeVisible();
  });

  it('is retried automatically', async () => {
    await app.findByRole('button', { name: 'Try again' });

    listRecords.mockRestore();

    expect(await app.findByText('Yellow fever')).toBeVisible();
  });
});

it('requires the code again after a restart between the restore and the lock set-up', async () => {
  const firstLaunch = await renderRestoreScreen();
  await enterRecoveryCode(firstLaunch, account.recoveryCode);
  await firstLaunch.findByText('Lock your vault');

  const app = await firstLaunch.restart();

  expect(await app.findByText('Enter your recovery code')).toBeVisible();
});

describe('a missing data key', () => {
  beforeEach(() => firstDevice.services.secureStorage.entries.clear());

  it('is restored offline from the recovery code', async () => {
    firstDevice.services.connectivity.setOnline(false);
    const app = await renderApp(firstDevice);

    await enterRecoveryCode(app, account.recoveryCode);
    await completeSetup(app);

    expect(await app.findByText('Yellow fever')).toBeVisible();
  });

  it('is not replaced by a new key when the server has none', async () => {
    await deleteServerDocument(`users/${account.uid}/vault/key`);

    const app = await renderApp(firstDevice);

    expect(await app.findByText('Restore your vault')).toBeVisible();
  });
});

describe('keychain entries that persist after a reinstall', () => {
  beforeEach(async () => {
    firstDevice.services.keyValueStorage.entries.clear();
    await firstDevice.restart();
  });

  it('do not open the vault without the recovery code', async () => {
    const app = await renderApp(firstDevice);

    await signIn(app, account.email);

    expect(await app.findByText('Restore your vault')).toBeVisible();
  });

  it('do not give the new installation the previous deviceId', async () => {
    const readDeviceId = () =>
      firstDevice.services.secureStorage.getItem(`users.${account.uid}.deviceId`);
    const previousDeviceId = await readDeviceId();

    await restoreVault(await renderApp(firstDevice), account);

    expect(await readDeviceId()).not.toBe(previousDeviceId);
  });
});
