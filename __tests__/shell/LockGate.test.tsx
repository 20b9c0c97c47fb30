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

async function suspendApp(app, durationMs = LOCK_TIMEOUT_MS, lifecycleState = 'background') {
  const { appLifecycle, clock } = app.device.services;
  await act(async () => {
    clock.setTime(clock.getCurrentTime());
    appLifecycle.setState(lifecycleState);
    clock.advanceTime(durationMs);
    appLifecycle.setState('active');
  });
}

describe('locking', () => {
  it('renders nothing of the vault on launch', async () => {
    const app = await renderApp((await provisionDevice({ pin, documents })).device);

    await app.findByText(LOCK_TITLE);

    expect(app.queryByText('Yellow fever', INCLUDE_HIDDEN)).toBeNull();
  });

  it.each([
    ['locks after 5 minutes in the background', LOCK_TIMEOUT_MS, 'background', true],
    ['locks when the clock is set backward', -1, 'background', true],
    ['stays open after less than 5 minutes', LOCK_TIMEOUT_MS - 1, 'background', false],
    ['stays open after 5 minutes in the inactive state', LOCK_TIMEOUT_MS, 'inactive', false],
  ])('%s', async (_title, durationMs, lifecycleState, isLockExpected) => {
    const app = await renderHome({ pin });

    await suspendApp(app, durationMs, lifecycleState);

    expect(app.queryByText(LOCK_TITLE) !== null).toBe(isLockExpected);
  });

  it('dismisses the keyboard', async () => {
    const app = await renderHome({ pin });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await suspendApp(app);

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('while locked', () => {
  it('hides the content', async () => {
    const app = await renderHome({ pin, documents });

    await suspendApp(app);

    expect(app.getByText('Yellow fever', INCLUDE_HIDDEN)).not.toBeVisible();
  });

  it('exposes only the lock screen to a screen reader, even with a sheet open', async () => {
    const app = await renderHome({ pin });
    await pressButton(app, 'Log a voyage');
    await pressButton(app, 'Vessel type');

    await suspendApp(app);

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
    await suspendApp(app);

    rejectAction(new Error('Opening failed'));

    expect(await app.findByText(/That didn’t work/, INCLUDE_HIDDEN)).not.toBeVisible();
    expect(app.queryByText(/That didn’t work/)).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('keeps the text of an open form', async () => {
    const app = await renderHome({ pin });
    await pressButton(app, 'Log a voyage');
    await typeText(app, 'Vessel name', 'Nordic Aurora');
    await suspendApp(app);

    await unlockWithPin(app, pin);

    expect(await app.findByLabelText('Vessel name')).toHaveDisplayValue('Nordic Aurora');
  });

  it("exits the app on Android's back press, instead of closing a sheet or a screen", async () => {
    const pressHardwareBack = mockAndroidBackButton();
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const app = await renderHome({ pin });
    await pressButton(app, 'Log a voyage');
    await pressButton(app, 'Vessel type');
    await suspendApp(app);

    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describe('a tapped alert', () => {
  it('opens its document only after the unlock', async () => {
    const app = await renderHome({ pin, documents });
    const { appLifecycle, clock, notifications } = app.device.services;
    await act(async () => {
      appLifecycle.setState('background');
      clock.advanceTime(LOCK_TIMEOUT_MS);
      notifications.tapNotification(app.documents[0].id);
      appLifecycle.setState('active');
    });
    expect(app.queryByText('Port Health Manila', INCLUDE_HIDDEN)).toBeNull();

    await unlockWithPin(app, pin);

    expect(await app.findByText('Port Health Manila')).toBeVisible();
  });

  it('opens its document after the unlock when it launched the app', async () => {
    const provisioned = await provisionDevice({ pin, documents });
    provisioned.device.services.notifications.tapNotification(provisioned.documents[0].id);
    const app = await renderApp(provisioned.device);

    await unlockWithPin(app, pin);

    expect(await app.findByText('Port Health Manila')).toBeVisible();
  });
});
