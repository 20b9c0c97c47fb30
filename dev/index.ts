import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import type { AppServices } from '../src/services/AppServices';
import { createExpoDeviceServices } from '../src/services/expo/createExpoDeviceServices';
import { createFirebaseServices } from '../src/services/firebase/createFirebaseServices';
import { createFakeVendorServices } from './createFakeVendorServices';
import { initializeEmulatedFirebase } from './initializeEmulatedFirebase';
import { createPreviewDeviceServices } from './preview/createPreviewDeviceServices';

// In both environments, the emulators run on the host that serves the bundle.
function createPhoneEnvironment() {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is undefined; start Metro with `npm run dev`');
  const device = createExpoDeviceServices();
  const persistence = getReactNativePersistence(device.keyValueStorage);
  return { device, persistence, host: new URL(`http://${hostUri}`).hostname };
}

function createBrowserEnvironment() {
  const device = createPreviewDeviceServices();
  return { device, persistence: browserLocalPersistence, host: location.hostname };
}

const { device, persistence, host } =
  Platform.OS === 'web' ? createBrowserEnvironment() : createPhoneEnvironment();
const firebase = initializeEmulatedFirebase({ appName: 'keelbook-dev', persistence, host });
const vendorFakes = createFakeVendorServices(firebase);
// Exposes the fakes' controls to the debugger's console.
Object.assign(globalThis, { vendorFakes });

const services: AppServices = {
  ...device,
  ...createFirebaseServices(firebase),
  ...vendorFakes,
};

registerRootComponent(() => createElement(App, { services }));
