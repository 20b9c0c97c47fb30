import { provisionDevice } from '../../support/provisionDevice';
import { renderApp } from '../../support/renderApp';
import { enterRecoveryCode, findHome, setPin, unlockWithPin } from '../../support/sessionFlows';
import { pressButton } from '../../support/userActions';

const PIN = '482913';
const NEW_PIN = '730164';

describe('a PIN lock', () => {
  let app;
  let account;

  beforeEach(async () => {
    const provisioned = await provisionDevice({ pin: PIN });
    provisioned.device.services.connectivity.setOnline(false);
    provisioned.device.services.clock.setTime(new Date());
    account = provisioned.account;
    app = await renderApp(provisioned.device);
  });

  async function enterFiveWrongPins() {
    for (let index = 0; index < 5; index += 1) await unlockWithPin(app, '000000');
    await app.findByText(/Too many wrong tries/);
  }

  it('rejects a wrong PIN', async () => {
    await unlockWithPin(app, '000000');

    expect(await app.findByText('Wrong PIN. Try again.')).toBeVisible();
  });

  it('accepts the PIN in Burmese digits', async () => {
    await unlockWithPin(app, '၄၈၂၉၁၃');

    expect(await findHome(app)).toBeVisible();
  });

  it('accepts no PIN after five failed attempts, even after a restart', async () => {
    await enterFiveWrongPins();

    app = await app.restart();

    expect(await app.findByText('Too many wrong tries. Try again in 1 minute.')).toBeVisible();
    expect(app.queryByLabelText('PIN')).toBeNull();
  });

  it('accepts the PIN when the delay has passed', async () => {
    await enterFiveWrongPins();
    app.device.services.clock.advanceTime(60_000);

    await unlockWithPin(app, PIN);

    expect(await findHome(app)).toBeVisible();
  });

  it('replaces a forgotten PIN offline, given the recovery code', async () => {
    await enterFiveWrongPins();
    await pressButton(app, 'Forgot your PIN?');
    await enterRecoveryCode(app, account.recoveryCode);
    await pressButton(app, 'Use a PIN instead');
    await setPin(app, NEW_PIN);
    await findHome(app);
    app = await app.restart();

    await unlockWithPin(app, NEW_PIN);

    expect(await findHome(app)).toBeVisible();
  });

  it('refuses to replace the PIN, given a wrong recovery code', async () => {
    await pressButton(app, 'Forgot your PIN?');

    await enterRecoveryCode(app, 'A'.repeat(24));

    expect(await app.findByText(/That recovery code isn’t right/)).toBeVisible();
  });

  it('requires the recovery code when the lock settings are missing', async () => {
    await app.device.services.secureStorage.removeItem(`users.${account.uid}.lock`);

    app = await app.restart();

    expect(await app.findByText('Enter your recovery code')).toBeVisible();
  });
});

describe('a biometric lock', () => {
  async function launchWithAuthenticator(authenticatorState) {
    const { device, account } = await provisionDevice();
    Object.assign(device.services.deviceAuthenticator, authenticatorState);
    return { ...(await renderApp(device)), account };
  }

  it('stays locked after a failed prompt', async () => {
    const app = await launchWithAuthenticator({ result: 'failure' });

    expect(await app.findByRole('button', { name: 'Unlock', disabled: false })).toBeVisible();
    expect(app.device.services.deviceAuthenticator.promptMessages).toEqual(['Unlock Keelbook']);
  });

  it('prompts again on Unlock', async () => {
    const app = await launchWithAuthenticator({ result: 'failure' });
    app.device.services.deviceAuthenticator.result = 'success';

    await pressButton(app, 'Unlock');

    expect(await findHome(app)).toBeVisible();
  });

  it('accepts the device passcode after the biometrics are removed', async () => {
    const app = await launchWithAuthenticator({ isEnrolled: false, result: 'success' });

    expect(await findHome(app)).toBeVisible();
  });

  it('accepts the recovery code and a new PIN after the device lock is removed', async () => {
    const app = await launchWithAuthenticator({ isEnrolled: false, result: 'unavailable' });
    await app.findByText(/Your phone’s screen lock is off/);

    await pressButton(app, 'Use recovery code');
    await enterRecoveryCode(app, app.account.recoveryCode);
    await setPin(app, NEW_PIN);

    expect(await findHome(app)).toBeVisible();
  });
});
