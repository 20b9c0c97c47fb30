import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createAppStores } from '../../src/store/createAppStores';
import { registerCleanup } from '../support/cleanupTasks';

const LOCK_TIMEOUT_MS = 5 * 60_000;

let services;
let lock;

beforeEach(() => {
  services = createFakeDeviceServices();
  services.clock.setTime('2027-01-01T12:00:00Z');
  const appStores = createAppStores(services);
  lock = appStores.lock;
  registerCleanup(appStores.environment.getState().startMonitoring());
  registerCleanup(lock.getState().startAutomaticLock());
  lock.getState().unlockVault();
});

function suspendApp(lifecycleState, durationMs) {
  services.appLifecycle.setState(lifecycleState);
  services.clock.advanceTime(durationMs);
  services.appLifecycle.setState('active');
}

it('locks after 5 minutes in the background', () => {
  suspendApp('background', LOCK_TIMEOUT_MS);

  expect(lock.getState().isLocked).toBe(true);
});

it('locks when the clock is set backward', () => {
  suspendApp('background', -1);

  expect(lock.getState().isLocked).toBe(true);
});

it('stays unlocked after less than 5 minutes in the background', () => {
  suspendApp('background', LOCK_TIMEOUT_MS - 1);

  expect(lock.getState().isLocked).toBe(false);
});

it('stays unlocked after 5 minutes in the inactive state', () => {
  suspendApp('inactive', LOCK_TIMEOUT_MS);

  expect(lock.getState().isLocked).toBe(false);
});
