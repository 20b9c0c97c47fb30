import { runNodeProcess } from './runNodeProcess';

/** Runs the Expo CLI with `cliArguments` and resolves to its exit code. */
export function runExpoCli(cliArguments: string[], signal?: AbortSignal): Promise<number> {
  // These skip the Expo account, requests to Expo's servers and the DevTools shell download.
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  return runNodeProcess([require.resolve('expo/bin/cli'), ...cliArguments], { env, signal });
}
