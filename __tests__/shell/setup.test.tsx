import { createTestDevice } from '../support/createTestDevice';
import { mockKeyDerivation } from '../support/mockKeyDerivation';
import { renderApp } from '../support/renderApp';
import {
  completeSetup,
  confirmRecoveryCode,
  enterRecoveryCode,
  findHome,
  readRecoveryCode,
  signIn,
} from '../support/sessionFlows';
import { pressButton, typeText } from '../support/userActions';

beforeEach(() => void mockKeyDerivation());

async function renderLockSetup({ isEnrolled }) {
  const device = createTestDevice();
  device.services.deviceAuthenticator.isEnrolled = isEnrolled;
  const app = await renderApp(device);
  await signIn(app);
  await confirmRecoveryCode(app);
  return app;
}

it('shows the same recovery code after a restart', async () => {
  const app = await renderApp();
  await signIn(app);
  const recoveryCode = await readRecoveryCode(app);

  expect(await readRecoveryCode(await app.restart())).toBe(recoveryCode);
});

it('copies the recovery code in its grouped form', async () => {
  const app = await renderApp();
  await signIn(app);

  await pressButton(app, 'Copy');

  const copiedGroups = app.device.services.operatingSystem.clipboardText.split('-');
  expect(copiedGroups).toEqual((await readRecoveryCode(app)).match(/.{6}/g));
});

describe('after another device has created the vault key first', () => {
  let firstRecoveryCode;
  let secondApp;

  beforeEach(async () => {
    const firstApp = await renderApp();
    secondApp = await renderApp();
    const email = await signIn(firstApp);
    firstRecoveryCode = await readRecoveryCode(firstApp);
    await signIn(secondApp, email);
    await readRecoveryCode(secondApp);
    await confirmRecoveryCode(firstApp);
    await completeSetup(firstApp);
    await confirmRecoveryCode(secondApp);
  });

  it('reports that the displayed code is void', async () => {
    expect(await secondApp.findByText(/The code shown on this phone is void/)).toBeVisible();
  });

  it("restores the key with the first device's code", async () => {
    await enterRecoveryCode(secondApp, firstRecoveryCode);

    expect(await secondApp.findByText('Lock your vault')).toBeVisible();
  });
});

it('requires a PIN when the phone has no biometrics', async () => {
  const app = await renderLockSetup({ isEnrolled: false });

  expect(await app.findByLabelText('Choose a 6-digit PIN')).toBeVisible();
  expect(app.queryByRole('button', { name: 'Use fingerprint or face' })).toBeNull();
});

it('rejects a repeated PIN that does not match', async () => {
  const app = await renderLockSetup({ isEnrolled: false });
  await typeText(app, 'Choose a 6-digit PIN', '482913');
  await typeText(app, 'Repeat the PIN', '482914');

  await pressButton(app, 'Set PIN');

  expect(await app.findByText('The two PINs are different.')).toBeVisible();
});

it('opens Home without a permission prompt after "Not now"', async () => {
  const app = await renderLockSetup({ isEnrolled: true });
  await pressButton(app, 'Use fingerprint or face');

  await pressButton(app, 'Not now');

  await findHome(app);
  expect(await app.device.services.notifications.getPermission()).toBe('undetermined');
});
