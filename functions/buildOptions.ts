import type { BuildOptions } from 'esbuild';

import { dependencies } from './package.json';

/**
 * Cloud Functions installs only the `dependencies` of functions/package.json, so those stay
 * external and every other import, including the dependencies of src/lib, is bundled.
 */
export function createBuildOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
