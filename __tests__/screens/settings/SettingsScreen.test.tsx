import { PALETTES } from '../../../src/theme/palettes';
import { loadDeviceVault, readStoredProfile } from '../../support/deviceVault';
import { renderHome, renderOfflineHome } from '../../support/renderHome';
import { openSetting, renderSetting } from '../../support/settingsFlows';
import { openTab, pressButton, pressControl, typeText } from '../../support/userActions';
import { waitUntil } from '../../support/waitUntil';

describe('SettingsScreen', () => {
  it('applies the selected theme to native surfaces', async () => {
    const app = await renderSetting('Theme');
    const { operatingSystem } = app.device.services;

    await pressControl(app, 'radio', 'Night watch (red)');

    await waitUntil(() => operatingSystem.appearance.colorScheme !== null);
    expect(operatingSystem.appearance).toEqual({
      colorScheme: 'dark',
      backgroundColor: PALETTES.nightWatch.canvas,
    });
  });

  it('saves the default alert window of one category', async () => {
    const app = await renderSetting('Alerts');

    await pressButton(app, /^Visa/);
    await typeText(app, 'Days before expiry', '120');
    await pressButton(app, 'Done');

    await app.findByText('120 days before');
    const profile = await readStoredProfile(app);
    expect(profile.defaultAlertWindowDays).toMatchObject({ visa: 120, medical: 90 });
  });

  it.each(['granted', 'denied'])(
    'links to the system settings when notifications are %s',
    async (notificationPermission) => {
      const app = await renderSetting('Alerts', { notificationPermission });

      await pressButton(app, /Open phone settings/);

      expect(app.device.services.operatingSystem.settingsOpenCount).toBe(1);
    },
  );

  it('withdraws the AI consent', async () => {
    const app = await renderHome({ aiConsent: 'granted' });
    await openTab(app, 'Settings');

    await pressControl(app, 'switch', /AI scanner/);

    await app.findByText(/Nothing is sent/);
    expect((await loadDeviceVault(app.device)).consent.getState().aiConsent).toBe('declined');
  });

  it('shows the consent text before it grants the AI consent', async () => {
    const app = await renderHome();
    await openTab(app, 'Settings');

    await pressControl(app, 'switch', /AI scanner/);

    expect(await app.findByRole('button', { name: 'Allow' })).toBeVisible();
  });

  it('warns that the recovery code is needed after a sign-out', async () => {
    const app = await renderSetting('Sign out');

    expect(await app.findByText(/You’ll need your recovery code/)).toBeVisible();
  });

  it('warns of the unsynced changes before a sign-out', async () => {
    const app = await renderOfflineHome({ documents: [{}, {}, {}] });

    await openSetting(app, 'Sign out');

    expect(await app.findByText('Not backed up yet')).toBeVisible();
    expect(app.getByText('3')).toBeVisible();
  });

  it('returns to Welcome after a confirmed sign-out', async () => {
    const app = await renderSetting('Sign out');
    await app.findByText('Sign out of this phone?');

    await pressButton(app, 'Sign out');

    expect(await app.findByLabelText('E-mail')).toBeVisible();
  });

  it('shows the privacy policy under About', async () => {
    const app = await renderSetting('About');

    await pressButton(app, 'Privacy');

    expect(await app.findByText('What we can see')).toBeVisible();
  });

  it('shows a licence text under About', async () => {
    const app = await renderSetting('About');

    await pressButton(app, 'Licences');
    await pressButton(app, /PaddleOCR/);

    expect(await app.findByText(/PaddlePaddle Authors/)).toBeVisible();
  });
});
