import { readStoredProfile, uploadDeviceVault } from '../support/deviceVault';
import { mockKeyDerivation } from '../support/mockKeyDerivation';
import { provisionDevice } from '../support/provisionDevice';
import { renderApp } from '../support/renderApp';
import { restoreVault, signUp } from '../support/sessionFlows';
import { renderSetting } from '../support/settingsFlows';
import { pressControl } from '../support/userActions';

beforeEach(() => mockKeyDerivation());

it('creates the profile with its creation time at sign-up', async () => {
  const app = await renderApp();
  const createdAt = new Date().toISOString();
  app.device.services.clock.setTime(createdAt);

  await signUp(app);

  expect(await readStoredProfile(app)).toMatchObject({ createdAt, language: null });
});

it('stores the language that is selected in Settings in the profile', async () => {
  const app = await renderSetting('Language');

  await pressControl(app, 'radio', 'Tiếng Việt');

  await app.findByRole('tab', { name: 'Cài đặt' });
  expect(await readStoredProfile(app)).toMatchObject({ language: 'vi' });
});

it("switches a restored phone to the profile's language", async () => {
  const { device, account } = await provisionDevice({ profile: { language: 'vi' } });
  await uploadDeviceVault(device);
  const app = await renderApp();

  await restoreVault(app, account);

  expect(app.getByRole('tab', { name: 'Cài đặt' })).toBeVisible();
});
