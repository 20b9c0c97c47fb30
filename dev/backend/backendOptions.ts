import path from 'node:path';

import {
  DEVELOPMENT_PORTS,
  LOOPBACK_HOST,
  type BackendPorts,
  type CliPorts,
} from './backendAddresses';
import { BUILD_ROOT_DIRECTORY, DEVELOPMENT_DATA_DIRECTORY } from './directories';

export interface BackendOptions {
  /** The interface that the Auth, Firestore and Functions emulators bind. */
  host: string;
  /** The CLI searches for each omitted port, which races with a backend that starts concurrently. */
  ports: BackendPorts & Partial<CliPorts>;
  /** Receives the generated Firebase project: its config, the bundles and the emulators' logs. */
  buildDirectory: string;
  /** Holds the emulators' export and the files of the dev-only functions. */
  dataDirectory: string;
  /** Whether Auth and Firestore are imported from `dataDirectory` and exported to it on exit. */
  shouldPersistData: boolean;
  /** Whether a source change rebuilds and reloads the functions. */
  shouldWatchFunctions: boolean;
  writeLog: (line: string) => void;
}

export const DEVELOPMENT_BACKEND_OPTIONS: BackendOptions = {
  host: LOOPBACK_HOST,
  ports: DEVELOPMENT_PORTS,
  buildDirectory: path.join(BUILD_ROOT_DIRECTORY, 'development'),
  dataDirectory: DEVELOPMENT_DATA_DIRECTORY,
  shouldPersistData: true,
  shouldWatchFunctions: false,
  writeLog: console.log,
};
