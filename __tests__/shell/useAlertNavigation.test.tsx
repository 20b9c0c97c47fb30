import { act } from '@testing-library/react-native';

import { provisionDevice } from '../support/provisionDevice';
import { renderApp } from '../support/renderApp';
import { renderHome } from '../support/renderHome';
import { unlockWithPin } from '../support/sessionFlows';
import { openTab, pressButton } from '../support/userActions';

const ISSUER = 'Port Health Manila';
const LOCK_TIMEOUT_MS = 5 * 60_000;
const pin = '482913';
const documents = [{ name: 'Yellow fever', issuer: ISSUER }];

function tapAlert({ device, documents: [document] }) {
  device.services.notifications.tapNotification(document.id);
}

it('opens the document of a tapped alert', async () => {
  const app = await renderHome({ documents });

  tapAlert(app);

  expect(await app.findByText(ISSUER)).toBeVisible();
});

it("closes the previous screen's sheet", async () => {
  const app = await renderHome({ documents });
  await openTab(app, 'Sea service');
  await pressButton(app, 'Log a voyage');
  await pressButton(app, 'Vessel type');
  await app.findByRole('radio', { name: 'Tanker' });

  await act(async () => tapAlert(app));

  expect(app.queryByRole('radio', { name: 'Tanker' })).not.toBeOnTheScreen();
});

it('opens the document only after the unlock', async () => {
  const app = await renderHome({ pin, documents });
  const { appLifecycle, clock } = app.device.services;
  await act(async () => {
    appLifecycle.setState('background');
    clock.advanceTime(LOCK_TIMEOUT_MS);
    tapAlert(app);
    appLifecycle.setState('active');
  });
  expect(app.queryByText(ISSUER, { includeHiddenElements: true })).toBeNull();

  await unlockWithPin(app, pin);

  expect(await app.findByText(ISSUER)).toBeVisible();
});

it('opens the document of the alert that launched the app', async () => {
  const provisioned = await provisionDevice({ pin, documents });
  tapAlert(provisioned);
  const app = await renderApp(provisioned.device);

  await unlockWithPin(app, pin);

  expect(await app.findByText(ISSUER)).toBeVisible();
});
