import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { DeviceServices } from '../AppServices';
import { consoleLogger } from './consoleLogger';
import { createExpoConnectivity } from './createExpoConnectivity';
import { expoAppLifecycle } from './expoAppLifecycle';
import { expoCamera } from './expoCamera';
import { expoDatePicker } from './expoDatePicker';
import { expoDeviceAuthenticator } from './expoDeviceAuthenticator';
import { expoFilePicker } from './expoFilePicker';
import { expoFileSharer } from './expoFileSharer';
import { expoFileStorage } from './expoFileStorage';
import { expoImageCipher } from './expoImageCipher';
import { enableForegroundNotifications, expoNotifications } from './expoNotifications';
import { expoOperatingSystem } from './expoOperatingSystem';
import { expoPdfPrinter } from './expoPdfPrinter';
import { expoSecureStorage } from './expoSecureStorage';
import { deleteAbandonedFiles } from './temporaryFiles';

/** Call once, at launch. The splash screen then stays until `hideSplashScreen`. */
export function createExpoDeviceServices(): DeviceServices {
  void preventAutoHideAsync();
  enableForegroundNotifications();
  try {
    deleteAbandonedFiles();
  } catch (error) {
    consoleLogger.logError('Deleting abandoned temporary files failed', error);
  }

  return {
    clock: { getCurrentTime: () => new Date() },
    // expo-crypto's own `getRandomBytes` can fall back to Math.random in development.
    random: { getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) },
    logger: consoleLogger,
    imageCipher: expoImageCipher,
    keyValueStorage: AsyncStorage,
    secureStorage: expoSecureStorage,
    fileStorage: expoFileStorage,
    appLifecycle: expoAppLifecycle,
    connectivity: createExpoConnectivity(),
    operatingSystem: expoOperatingSystem,
    deviceAuthenticator: expoDeviceAuthenticator,
    notifications: expoNotifications,
    camera: expoCamera,
    datePicker: expoDatePicker,
    filePicker: expoFilePicker,
    fileSharer: expoFileSharer,
    pdfPrinter: expoPdfPrinter,
  };
}
