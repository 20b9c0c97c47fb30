import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { REPOSITORY_DIRECTORY } from '../backend/directories';

/** Exits with the code that `main` resolves to, or prints its error and exits with 1. */
export function runScript(main: () => Promise<number>): void {
  main().then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}

/** Runs Node with `nodeArguments`, attached to this terminal, and resolves to its exit code. */
export async function runNodeProcess(
  nodeArguments: string[],
  options: Pick<SpawnOptions, 'env' | 'signal'>,
): Promise<number> {
  const childProcess = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  await once(childProcess, 'exit');
  return childProcess.exitCode ?? 1;
}
