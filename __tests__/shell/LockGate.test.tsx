import { act } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

import { mockAndroidBackButton } from '../support/mockAndroidBackButton';
import { provisionDevice } from '../support/provisionDevice';
import { renderApp } from '../support/renderApp';
import { renderHome } from '../support/renderHome';
import { unlockWithPin } from '../support/sessionFlows';
import { pressButton, typeText } from '../support/userActions';

const pin = '482913';
const documents = [{ name: 'Yellow fever', issuer: 'Port Health Manila' }];
const LOCK_TIMEOUT_MS = 5 * 60_000;
const LOCK_TITLE = 'Keelbook is locked';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

afterEach(() => jest.restoreAllMocks());

async function triggerAutomaticLock(app) {
  const { appLifecycle, clock } = app.device.services;
  await act(async () => {
    appLifecycle.setState('background');
    clock.advanceTime(LOCK_TIMEOUT_MS);
    appLifecycle.setState('active');
  });
}

describe('locking', () => {
  it('does not mount the vault before the first unlock', async () => {
    const app = await renderApp((await provisionDevice({ pin, documents })).device);

    await app.findByText(LOCK_TITLE);

    expect(app.queryByText('Yellow fever', INCLUDE_HIDDEN)).toBeNull();
  });

  it('dismisses the keyboard', async () => {
    const app = await renderHome({ pin });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await triggerAutomaticLock(app);

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('while locked', () => {
  it('hides the content', async () => {
    const app = await renderHome({ pin, documents });

    await triggerAutomaticLock(app);

    expect(app.getByText('Yellow fever', INCLUDE_HIDDEN)).not.toBeVisible();
  });

  it('exposes only the lock screen to a screen reader, even with a sheet open', async () => {
    const app = await renderHome({ pin });
    await pressButton(app, 'Log a voyage');
    await pressButton(app, 'Vessel type');

    await triggerAutomaticLock(app);

    const accessibleTexts = app.getAllByText(/./).map((element) => element.props.children);
    expect(accessibleTexts).toEqual([LOCK_TITLE, 'Enter your 6-digit PIN.', 'Forgot your PIN?']);
  });

  it('neither shows nor announces a toast', async () => {
    const app = await renderHome({ pin, documents, notificationPermission: 'denied' });
    let rejectAction;
    jest
      .spyOn(app.device.services.operatingSystem, 'openAppSettings')
      .mockReturnValue(new Promise((_resolve, reject) => (rejectAction = reject)));
    await pressButton(app, /settings/);
    await triggerAutomaticLock(app);

    rejectAction(new Error('Opening failed'));

    expect(await app.findByText(/That didn’t work/, INCLUDE_HIDDEN)).not.toBeVisible();
    expect(app.queryByText(/That didn’t work/)).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('keeps the text of an open form', async () => {
    const app = await renderHome({ pin });
    await pressButton(app, 'Log a voyage');
    await typeText(app, 'Vessel name', 'Nordic Aurora');
    await triggerAutomaticLock(app);

    await unlockWithPin(app, pin);

    expect(await app.findByLabelText('Vessel name')).toHaveDisplayValue('Nordic Aurora');
  });

  it("exits the app on Android's back press, instead of closing a sheet or a screen", async () => {
    const pressHardwareBack = mockAndroidBackButton();
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const app = await renderHome({ pin });
    await pressButton(app, 'Log a voyage');
    await pressButton(app, 'Vessel type');
    await triggerAutomaticLock(app);

    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
