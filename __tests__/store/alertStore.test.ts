import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createAlertStore } from '../../src/store/alertStore';

const PLAN = {
  hasPermission: true,
  channelName: 'Alerts',
  plannedNotifications: [{ id: 'alert-1' }],
};

/** Simulates a launch at which the system already lists the planned notification. */
async function relaunchApp({ canLoseAlarms }) {
  const services = createFakeDeviceServices();
  services.notifications.canLoseAlarms = canLoseAlarms;
  await services.notifications.scheduleNotification(PLAN.plannedNotifications[0]);
  const { applyPlan } = createAlertStore({ services }).getState();
  return {
    applyPlan: (signal = new AbortController().signal) => applyPlan(PLAN, signal),
    scheduleNotification: jest.spyOn(services.notifications, 'scheduleNotification'),
  };
}

it.each([
  [true, 1],
  [false, 0],
])(
  'with canLoseAlarms %s, schedules a listed alert %i times per launch',
  async (canLoseAlarms, expectedCount) => {
    const { applyPlan, scheduleNotification } = await relaunchApp({ canLoseAlarms });

    await applyPlan();
    await applyPlan();

    expect(scheduleNotification).toHaveBeenCalledTimes(expectedCount);
  },
);

it('restores the alarms in the next reconciliation when the first is aborted', async () => {
  const { applyPlan, scheduleNotification } = await relaunchApp({ canLoseAlarms: true });

  await applyPlan(AbortSignal.abort());
  await applyPlan();

  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});
