import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../../src/services/AppServices';
import { consoleLogger } from '../../src/services/expo/consoleLogger';
import { expoAppLifecycle } from '../../src/services/expo/expoAppLifecycle';
import type { PermissionStatus } from '../../src/services/interfaces/device';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../fakes/createFakeDeviceServices';
import { applyAndroidAppearance } from './applyAndroidAppearance';
import { PreviewDateInput } from './PreviewDateInput';
import { previewFileSharer, previewPdfPrinter } from './previewFileOutput';
import { previewFilePicker } from './previewFilePicker';
import { previewFileStorage, previewSecureStorage } from './previewStorage';
import { PreviewViewfinder } from './PreviewViewfinder';

declare global {
  interface Window {
    /** The fakes' controls, for the browser's console and for the screenshot driver. */
    previewDevice: Pick<FakeDeviceServices, 'clock' | 'deviceAuthenticator' | 'notifications'>;
  }
}

function getQueryParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

function createStoredPermission(name: string) {
  const storageKey = `preview.permission.${name}`;

  async function getPermission(): Promise<PermissionStatus> {
    if (getQueryParameter(name) === 'denied') return 'denied';
    return localStorage.getItem(storageKey) ? 'granted' : 'undetermined';
  }

  function requestPermission() {
    localStorage.setItem(storageKey, 'granted');
    return getPermission();
  }

  return { getPermission, requestPermission };
}

/**
 * The device of the browser preview. Query parameters simulate refusals: `camera=denied`,
 * `notifications=denied`, and `biometrics=failure` or `biometrics=unavailable`.
 */
export function createPreviewDeviceServices(): DeviceServices {
  applyAndroidAppearance();
  const fakes = createFakeDeviceServices();
  const { clock, connectivity, deviceAuthenticator, notifications } = fakes;
  window.previewDevice = { clock, deviceAuthenticator, notifications };

  const biometrics = getQueryParameter('biometrics');
  if (biometrics === 'failure' || biometrics === 'unavailable') {
    deviceAuthenticator.result = biometrics;
  }
  deviceAuthenticator.isEnrolled = biometrics !== 'unavailable';

  connectivity.setOnline(navigator.onLine);
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));

  return {
    ...fakes,
    logger: consoleLogger,
    keyValueStorage: AsyncStorage,
    secureStorage: previewSecureStorage,
    fileStorage: previewFileStorage,
    appLifecycle: expoAppLifecycle,
    operatingSystem: {
      ...fakes.operatingSystem,
      getLanguageTags: () => [...navigator.languages],
      copyText: (text) => navigator.clipboard.writeText(text),
    },
    notifications: { ...notifications, ...createStoredPermission('notifications') },
    camera: { ...createStoredPermission('camera'), Viewfinder: PreviewViewfinder },
    datePicker: { presentation: 'inline', Picker: PreviewDateInput },
    filePicker: previewFilePicker,
    fileSharer: previewFileSharer,
    pdfPrinter: previewPdfPrinter,
  };
}
