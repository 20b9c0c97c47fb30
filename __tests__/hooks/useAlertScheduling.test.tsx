import { waitFor } from '@testing-library/react-native';

import { openDocument, renderScanReadyHome, saveDocumentForm } from '../support/documentFlows';
import { pickDate, pressButton, returnToForeground, typeText } from '../support/userActions';

const DOCUMENTS = [{ name: 'Medical certificate', number: 'BM-25-64566' }];

async function renderEditForm() {
  const app = await renderScanReadyHome({ documents: DOCUMENTS });
  await openDocument(app, /Medical certificate/);
  await pressButton(app, 'Edit');
  return app;
}

it('reschedules the alerts when the expiry date is edited', async () => {
  const app = await renderEditForm();
  await pickDate(app, 'Expiry date', '2029-10-20');

  await saveDocumentForm(app);

  const { listScheduled } = app.device.services.notifications;
  await waitFor(() =>
    expect(listScheduled().map(({ fireAt }) => fireAt.getFullYear())).toEqual([
      2029, 2029, 2029, 2029,
    ]),
  );
});

it('makes no scheduling call for an edit that leaves the plan unchanged', async () => {
  const app = await renderEditForm();
  const scheduleNotification = jest.spyOn(
    app.device.services.notifications,
    'scheduleNotification',
  );
  await typeText(app, 'Number', 'NEW-1');

  await saveDocumentForm(app);

  expect(scheduleNotification).not.toHaveBeenCalled();
});

it('schedules the alerts after the permission is granted in the system settings', async () => {
  const app = await renderScanReadyHome({ documents: DOCUMENTS, notificationPermission: 'denied' });
  const { notifications } = app.device.services;
  await app.findByText(/Notifications are off/);

  notifications.setPermission('granted');
  await returnToForeground(app);

  await waitFor(() => expect(notifications.listScheduled()).toHaveLength(4));
});

it('shows a banner when the system refuses to schedule', async () => {
  const app = await renderScanReadyHome({
    documents: DOCUMENTS,
    notificationPermission: 'undetermined',
  });
  jest
    .spyOn(app.device.services.notifications, 'scheduleNotification')
    .mockRejectedValue(new Error('Alarm limit reached'));

  await pressButton(app, 'Turn on alerts');

  expect(await app.findByText(/Some alerts couldn’t be set/)).toBeVisible();
});
