import type { BuildOptions } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import productionConfig from '../../firebase.json';
import { createBuildOptions } from '../../functions/buildOptions';
import { dependencies } from '../../functions/package.json';
import { LOOPBACK_HOST } from './backendAddresses';
import type { BackendOptions } from './backendOptions';
import { REPOSITORY_DIRECTORY } from './directories';

/** The root firebase.json does not name the `dev` codebase, so it cannot be deployed. */
const CODEBASES = [
  { name: 'default', entryPath: 'functions/src/index.ts' },
  { name: 'dev', entryPath: 'dev/functions/index.ts' },
];

/** Every `defineSecret` needs a non-empty value, or the emulator calls Secret Manager. */
const SECRETS = { SMTP_PASSWORD: 'unused' };

/** Every `defineString` and `defineInt` needs a value, or the emulator prompts for one. */
function createParameters({ ports, dataDirectory }: BackendOptions) {
  return {
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(ports.smtp),
    SMTP_USER: '',
    MAIL_SENDER: 'Keelbook <sign-in@keelbook.test>',
    DEV_DATA_DIRECTORY: dataDirectory,
  };
}

function createFirebaseConfig({ host, ports }: BackendOptions) {
  const { runtime } = productionConfig.functions;
  return {
    firestore: { rules: path.join(REPOSITORY_DIRECTORY, productionConfig.firestore.rules) },
    functions: CODEBASES.map(({ name }) => ({ codebase: name, source: name, runtime })),
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
    },
  };
}

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

/** Writes everything that the Firebase CLI reads from `buildDirectory`, except the bundles. */
export function writeEmulatorProject(options: BackendOptions): void {
  for (const { name } of CODEBASES) {
    const directory = path.join(options.buildDirectory, name);
    const manifest = { main: 'index.js', dependencies };
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, 'package.json'), JSON.stringify(manifest));
    writeFileSync(path.join(directory, '.env'), formatDotenv(createParameters(options)));
    writeFileSync(path.join(directory, '.secret.local'), formatDotenv(SECRETS));
  }
  const configPath = path.join(options.buildDirectory, 'firebase.json');
  writeFileSync(configPath, JSON.stringify(createFirebaseConfig(options)));
}

export function listCodebaseBuildOptions(buildDirectory: string): BuildOptions[] {
  return CODEBASES.map(({ name, entryPath }) =>
    createBuildOptions(path.join(REPOSITORY_DIRECTORY, entryPath), path.join(buildDirectory, name)),
  );
}
