import { spawnSync } from 'node:child_process';

const PREREQUISITES = [
  // macOS has a `java` launcher even without a runtime, so the command must be run.
  { probeCommand: 'java -version', description: 'Java 17 or later, for the Firestore emulator' },
  {
    probeCommand: 'command -v firebase',
    description: 'the Firebase CLI (npm install --global firebase-tools@14)',
  },
];

export function assertPrerequisitesInstalled(environment = process.env): void {
  const messages = PREREQUISITES.filter(
    ({ probeCommand }) => spawnSync(probeCommand, { shell: true, env: environment }).status !== 0,
  ).map(({ description }) => `Missing prerequisite: ${description}`);
  if (messages.length > 0) throw new Error(messages.join('\n'));
}
