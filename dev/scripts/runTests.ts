import { rmSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '../backend/backendAddresses';
import type { BackendOptions } from '../backend/backendOptions';
import { BUILD_ROOT_DIRECTORY } from '../backend/directories';
import { allocatePorts } from '../backend/ports';
import { runWithBackend } from '../backend/runWithBackend';
import { runNodeProcess, runScript } from './runScript';

// Each run has its own ports, bundles and data, so it can run beside `npm run dev`.
runScript(async () => {
  const logLines: string[] = [];
  const buildDirectory = path.join(BUILD_ROOT_DIRECTORY, `test-${process.pid}`);
  const options: BackendOptions = {
    host: LOOPBACK_HOST,
    ports: await allocatePorts(),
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
    return await runWithBackend(options, (signal) =>
      runNodeProcess([require.resolve('jest/bin/jest'), ...process.argv.slice(2)], { env, signal }),
    );
  } catch (error) {
    console.error(logLines.join('\n'));
    throw error;
  } finally {
    rmSync(buildDirectory, { recursive: true, force: true });
  }
});
