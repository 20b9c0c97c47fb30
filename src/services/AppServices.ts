import type { AesGcmCipher } from '../lib/crypto/AesGcmCipher';
import type { RandomSource } from '../lib/crypto/RandomSource';
import type { Authentication, CloudFunctions } from './interfaces/backend';
import type { Billing } from './interfaces/Billing';
import type { Camera } from './interfaces/Camera';
import type { DatePicker } from './interfaces/DatePicker';
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  Logger,
  OperatingSystem,
} from './interfaces/device';
import type { DeviceAuthenticator } from './interfaces/DeviceAuthenticator';
import type { FilePicker, FileSharer, PdfPrinter } from './interfaces/fileExchange';
import type { LocalNotifications } from './interfaces/LocalNotifications';
import type { MediaStore } from './interfaces/MediaStore';
import type { Push } from './interfaces/Push';
import type { RemoteVault } from './interfaces/RemoteVault';
import type { FileStorage, KeyValueStorage, SecureStorage } from './interfaces/storage';

export interface DeviceServices {
  clock: Clock;
  random: RandomSource;
  logger: Logger;
  imageCipher: AesGcmCipher;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  fileStorage: FileStorage;
  appLifecycle: AppLifecycle;
  connectivity: Connectivity;
  operatingSystem: OperatingSystem;
  deviceAuthenticator: DeviceAuthenticator;
  notifications: LocalNotifications;
  camera: Camera;
  datePicker: DatePicker;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  pdfPrinter: PdfPrinter;
}

export interface BackendServices {
  authentication: Authentication;
  cloudFunctions: CloudFunctions;
  remoteVault: RemoteVault;
}

/** Each is `null` until a vendor is chosen; the app then reports the feature as unavailable. */
export interface VendorServices {
  billing: Billing | null;
  mediaStore: MediaStore | null;
  push: Push | null;
}

/** Everything that the app uses outside its own code. An entry point builds it. */
export type AppServices = DeviceServices & BackendServices & VendorServices;
