import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from './App';
import type { AppServices } from './src/services/AppServices';
import { createExpoDeviceServices } from './src/services/expo/createExpoDeviceServices';
import { createFirebaseServices } from './src/services/firebase/createFirebaseServices';
import { initializeFirebase } from './src/services/firebase/initializeFirebase';
import { readFirebaseSettings } from './src/services/firebase/readFirebaseSettings';

const firebaseSettings = readFirebaseSettings();
const deviceServices = createExpoDeviceServices();
const persistence = getReactNativePersistence(deviceServices.keyValueStorage);

const services: AppServices = {
  ...deviceServices,
  ...createFirebaseServices(initializeFirebase('keelbook', firebaseSettings, persistence)),
  billing: null,
  mediaStore: null,
  push: null,
};

registerRootComponent(() => createElement(App, { services }));
