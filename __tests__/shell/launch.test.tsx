import { createTestDevice } from '../support/createTestDevice';
import { provisionDevice } from '../support/provisionDevice';
import { renderApp } from '../support/renderApp';
import { renderHome } from '../support/renderHome';
import { pressButton } from '../support/userActions';

const documents = [{ name: 'Yellow fever' }];

it('opens the vault offline after a restart', async () => {
  const firstLaunch = await renderHome({ documents });
  firstLaunch.device.services.connectivity.setOnline(false);

  const app = await firstLaunch.restart();

  expect(await app.findByText('Yellow fever')).toBeVisible();
});

it('opens the vault after Firebase Authentication has lost the sign-in', async () => {
  const { device } = await provisionDevice({ documents });
  await device.services.authentication.signOut();

  const app = await renderApp(device);

  expect(await app.findByText('Yellow fever')).toBeVisible();
});

it('offers a retry when the secure store cannot be read', async () => {
  const { device } = await provisionDevice({ documents });
  jest
    .spyOn(device.services.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Read failed'));
  const app = await renderApp(device);

  await pressButton(app, 'Try again');

  expect(await app.findByText('Yellow fever')).toBeVisible();
});

it('replaces the splash screen with Welcome', async () => {
  const app = await renderApp();

  await app.findByLabelText('E-mail');

  expect(app.device.services.operatingSystem.isSplashScreenVisible).toBe(false);
});

it('enables screen privacy before sign-in', async () => {
  const app = await renderApp();

  await app.findByLabelText('E-mail');

  expect(app.device.services.operatingSystem.isScreenPrivacyEnabled).toBe(true);
});

it('deletes only the outgoing files that are over an hour old', async () => {
  const device = createTestDevice();
  const { fileSharer, clock } = device.services;
  await fileSharer.createOutgoingFile('expired.pdf', 'application/pdf');
  clock.advanceTime(2 * 60_000);
  await fileSharer.createOutgoingFile('recent.pdf', 'application/pdf');
  clock.advanceTime(59 * 60_000);

  await renderApp(device);

  expect(fileSharer.listCachedFileNames()).toEqual(['recent.pdf']);
});
