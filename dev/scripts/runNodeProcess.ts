import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { REPOSITORY_DIRECTORY } from '../backend/directories';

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
