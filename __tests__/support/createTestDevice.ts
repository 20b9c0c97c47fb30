import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { createFakeVendorServices } from '../../dev/createFakeVendorServices';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { initializeEmulatedFirebase } from '../../dev/initializeEmulatedFirebase';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import { registerCleanup } from './cleanupTasks';
import { connectDevice } from './deviceNetwork';

/**
 * Creates an in-memory phone whose Firebase adapters reach the emulators. It is shut down after
 * the current test, so create it in a test or in `beforeEach`.
 */
export function createTestDevice(serviceOverrides = {}) {
  const name = `device-${randomUUID()}`;
  const fakes = { ...createFakeDeviceServices(), ...serviceOverrides };

  function startProcess() {
    const abortRequests = connectDevice(name, fakes.connectivity);
    const persistence = getReactNativePersistence(fakes.keyValueStorage);
    const firebase = initializeEmulatedFirebase({ appName: name, persistence });
    const services = {
      ...fakes,
      ...createFirebaseServices(firebase),
      ...createFakeVendorServices(firebase),
      ...serviceOverrides,
    };
    return { services, firebase, abortRequests };
  }

  async function stopProcess() {
    device.abortRequests();
    await device.firebase.auth.authStateReady();
    await deleteApp(device.firebase.app);
  }

  /** Replaces `services` and `firebase` as a new launch does. The fakes keep their state. */
  async function restart() {
    await stopProcess();
    Object.assign(device, startProcess());
  }

  const device = { name, restart, ...startProcess() };
  registerCleanup(stopProcess);
  return device;
}
