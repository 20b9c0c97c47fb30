import { context } from 'esbuild';
import { mkdirSync } from 'node:fs';

import type { BackendOptions } from './backendOptions';
import { listCodebaseBuildOptions, writeEmulatorProject } from './emulatorProject';
import { assertPortsAvailable } from './ports';
import { assertPrerequisitesInstalled } from './prerequisites';
import { startSmtpSink } from './smtpSink';
import { spawnEmulators } from './spawnEmulators';

const INTERRUPTED_EXIT_CODE = 130;

/** The listeners stay registered, so that a repeated signal does not interrupt the shutdown. */
function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, resolve);
  });
}

/**
 * Starts the backend and runs `task`. Stops the backend and aborts `signal` when the task ends,
 * the emulators exit or the process is interrupted. Resolves to the task's exit code.
 */
export async function runWithBackend(
  options: BackendOptions,
  task: (signal: AbortSignal) => Promise<number>,
): Promise<number> {
  assertPrerequisitesInstalled();
  await assertPortsAvailable(options.ports);
  mkdirSync(options.dataDirectory, { recursive: true });
  writeEmulatorProject(options);

  const abortController = new AbortController();
  const cleanupCallbacks: (() => void | Promise<void>)[] = [];
  try {
    for (const buildOptions of listCodebaseBuildOptions(options.buildDirectory)) {
      const buildContext = await context(buildOptions);
      cleanupCallbacks.push(() => void buildContext.dispose());
      await buildContext.rebuild();
      if (options.shouldWatchFunctions) await buildContext.watch();
    }
    cleanupCallbacks.push(await startSmtpSink(options.ports, options.writeLog));

    const { readyPromise, exitPromise, stopEmulators } = spawnEmulators(options);
    cleanupCallbacks.push(stopEmulators);
    return await Promise.race([
      readyPromise.then(() => {
        options.writeLog('Backend ready');
        return task(abortController.signal);
      }),
      exitPromise.then(([exitCode]) => {
        throw new Error(`The Firebase emulators exited with code ${exitCode}`);
      }),
      waitForTerminationSignal().then(() => INTERRUPTED_EXIT_CODE),
    ]);
  } finally {
    abortController.abort();
    for (const runCleanup of cleanupCallbacks.reverse()) await runCleanup();
  }
}
