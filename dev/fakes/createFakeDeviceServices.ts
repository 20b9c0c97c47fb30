import { gcm } from '@noble/ciphers/aes.js';
import { randomBytes } from '@noble/hashes/utils.js';

import type { DeviceServices } from '../../src/services/AppServices';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeDatePicker } from './createFakeDatePicker';
import { createFakeDeviceAuthenticator } from './createFakeDeviceAuthenticator';
import { createFakeFilePicker } from './createFakeFilePicker';
import { createFakeFileSharer } from './createFakeFileSharer';
import { createFakeFileStorage } from './createFakeFileStorage';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeLogger } from './createFakeLogger';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeOperatingSystem } from './createFakeOperatingSystem';
import { createFakePdfPrinter } from './createFakePdfPrinter';
import { createFakeSecureStorage } from './createFakeSecureStorage';

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;

/** An in-memory device. It runs in Node and in a browser, and each member adds its controls. */
export function createFakeDeviceServices() {
  const clock = createFakeClock();
  return {
    clock,
    random: { getRandomBytes: (byteCount): Uint8Array => randomBytes(byteCount) },
    logger: createFakeLogger(),
    imageCipher: {
      encryptBytes: async (plaintext, { key, iv, associatedData }) =>
        gcm(key, iv, associatedData).encrypt(plaintext),
      decryptBytes: async (ciphertext, { key, iv, associatedData }) =>
        gcm(key, iv, associatedData).decrypt(ciphertext),
    },
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeSecureStorage(),
    fileStorage: createFakeFileStorage(),
    appLifecycle: createFakeAppLifecycle(),
    connectivity: createFakeConnectivity(),
    operatingSystem: createFakeOperatingSystem(),
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    notifications: createFakeNotifications(),
    camera: createFakeCamera(),
    datePicker: createFakeDatePicker(),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(clock),
    pdfPrinter: createFakePdfPrinter(),
  } satisfies DeviceServices;
}
