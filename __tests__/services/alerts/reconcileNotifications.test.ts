import { createFakeNotifications } from '../../../dev/fakes/createFakeNotifications';
import { reconcileNotifications } from '../../../src/services/alerts/reconcileNotifications';

function reconcileIds(
  notifications,
  ids,
  { hasPermission = true, signal = new AbortController().signal } = {},
) {
  const plan = {
    hasPermission,
    channelName: 'Alerts',
    plannedNotifications: ids.map((id) => ({ id })),
  };
  return reconcileNotifications(notifications, plan, signal);
}

it('makes the schedule equal to a changed plan', async () => {
  const notifications = createFakeNotifications();
  await reconcileIds(notifications, ['first', 'second']);

  await reconcileIds(notifications, ['second', 'third']);

  expect(await notifications.listScheduledIds()).toEqual(['second', 'third']);
});

it.each(['scheduleNotification', 'cancelNotification', 'configureChannel'])(
  'does not call %s for an unchanged plan',
  async (methodName) => {
    const notifications = createFakeNotifications();
    await reconcileIds(notifications, ['first']);
    const method = jest.spyOn(notifications, methodName);

    await reconcileIds(notifications, ['first']);

    expect(method).not.toHaveBeenCalled();
  },
);

it('only cancels without the permission', async () => {
  const notifications = createFakeNotifications();
  await reconcileIds(notifications, ['first', 'second']);

  await reconcileIds(notifications, ['second', 'third'], { hasPermission: false });

  expect(await notifications.listScheduledIds()).toEqual(['second']);
});

it('stops scheduling when the signal aborts', async () => {
  const abortController = new AbortController();
  const scheduleNotification = jest.fn(async () => abortController.abort());
  const notifications = { ...createFakeNotifications(), scheduleNotification };

  await reconcileIds(notifications, ['first', 'second'], { signal: abortController.signal });

  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});
