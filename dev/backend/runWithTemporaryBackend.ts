import { rmSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST, SERVICE_NAMES } from './backendAddresses';
import type { BackendOptions } from './backendOptions';
import { BUILD_ROOT_DIRECTORY } from './directories';
import { allocatePorts } from './ports';
import { runWithBackend } from './runWithBackend';

/** The spawn options of a child process that uses the backend. */
export interface BackendClientOptions {
  env: NodeJS.ProcessEnv;
  signal: AbortSignal;
}

/** The backend has its own ports, bundles and data, so it can run beside `npm run dev`. */
export async function runWithTemporaryBackend(
  task: (clientOptions: BackendClientOptions) => Promise<number>,
): Promise<number> {
  const logLines: string[] = [];
  const buildDirectory = path.join(BUILD_ROOT_DIRECTORY, `temporary-${process.pid}`);
  const options: BackendOptions = {
    host: LOOPBACK_HOST,
    ports: await allocatePorts(SERVICE_NAMES),
    buildDirectory,
    dataDirectory: path.join(buildDirectory, 'data'),
    shouldPersistData: false,
    shouldWatchFunctions: false,
    writeLog: (line) => logLines.push(line),
  };
  const env = {
    ...process.env,
    KEELBOOK_BACKEND_PORTS: JSON.stringify(options.ports),
    METADATA_SERVER_DETECTION: 'none',
  };

  console.log('Starting the Firebase emulators');
  try {
    return await runWithBackend(options, (signal) => task({ env, signal }));
  } catch (error) {
    console.error(logLines.join('\n'));
    throw error;
  } finally {
    rmSync(buildDirectory, { recursive: true, force: true });
  }
}
