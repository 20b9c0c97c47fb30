import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_ID } from './backendAddresses';
import type { BackendOptions } from './backendOptions';

const READY_PATTERN = /All emulators ready/;
// The CLI reports this failure and then continues without the codebase.
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
// Three lines per invocation would push the sign-in codes out of the terminal.
const INVOCATION_LOG_PATTERN = /Beginning execution of|Finished ".+" in|verification passed/;

function listPersistenceArguments(dataDirectory: string): string[] {
  const exportDirectory = path.join(dataDirectory, 'emulators');
  const importArguments = existsSync(exportDirectory) ? ['--import', exportDirectory] : [];
  return [...importArguments, '--export-on-exit', exportDirectory];
}

export function spawnEmulators(options: BackendOptions) {
  // The CLI locates the emulators to export through one file per project id in TMPDIR. With a
  // shared TMPDIR, a test run would delete the development backend's file and prevent its export.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'keelbook-'));
  const cliArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    '--non-interactive',
    ...(options.shouldPersistData ? listPersistenceArguments(options.dataDirectory) : []),
  ];
  const cliProcess = spawn('firebase', cliArguments, {
    cwd: options.buildDirectory,
    env: {
      // The JVM's optimising compiler costs more CPU time than it saves in the Firestore emulator.
      JDK_JAVA_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
      ...process.env,
      TMPDIR: temporaryDirectory,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // A second SIGINT makes the CLI skip the export, so it must not also receive the terminal's.
    detached: true,
  });
  const exitPromise = once(cliProcess, 'exit');

  const readyPromise = new Promise<void>((resolve, reject) => {
    for (const input of [cliProcess.stdout, cliProcess.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (!INVOCATION_LOG_PATTERN.test(line)) options.writeLog(line);
        if (LOAD_FAILURE_PATTERN.test(line)) reject(new Error(line));
        if (READY_PATTERN.test(line)) resolve();
      });
    }
  });

  async function stopEmulators(): Promise<void> {
    cliProcess.kill('SIGINT');
    await exitPromise;
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }

  return { readyPromise, exitPromise, stopEmulators };
}
