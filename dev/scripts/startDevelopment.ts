import { networkInterfaces } from 'node:os';

import { DEVELOPMENT_BACKEND_OPTIONS, type BackendOptions } from '../backend/backendOptions';
import { assertPortsAvailable } from '../backend/ports';
import { runWithBackend } from '../backend/runWithBackend';
import { DEMO_EMAIL } from '../demo/demoLogin';
import { seedDemoAccount } from '../demo/seedDemoAccount';
import { runExpoCli } from './runExpoCli';
import { runScript } from './runScript';

const METRO_PORT = 8081;

const BACKEND_OPTIONS: BackendOptions = {
  ...DEVELOPMENT_BACKEND_OPTIONS,
  // A phone reaches the emulators over the LAN.
  host: '0.0.0.0',
  shouldWatchFunctions: true,
};

function printAppAddresses(): void {
  const lanInterfaces = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  for (const { address } of lanInterfaces) {
    console.log(`Phone (Expo Go):  exp://${address}:${METRO_PORT}`);
  }
  console.log(`Browser preview:  http://localhost:${METRO_PORT}\n`);
}

/** A failure is reported and not thrown, because the app works without the demo account. */
async function prepareDemoAccount(): Promise<void> {
  try {
    const { email, recoveryCode } = await seedDemoAccount(DEMO_EMAIL);
    console.log(`\nDemo e-mail:      ${email}`);
    console.log('Sign-in code:     printed in this terminal when the app requests one');
    console.log(`Recovery code:    ${recoveryCode}`);
  } catch (error) {
    console.error(`Seeding ${DEMO_EMAIL} failed. Stop and delete .dev-data to reset it.`, error);
  }
}

runScript(async () => {
  await assertPortsAvailable({ metro: METRO_PORT });
  return runWithBackend(BACKEND_OPTIONS, async (signal) => {
    await prepareDemoAccount();
    printAppAddresses();
    return runExpoCli(['start', 'dev', '--go', '--port', String(METRO_PORT)], signal);
  });
});
