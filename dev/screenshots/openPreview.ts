import { chromium } from 'playwright-core';

import { getBackendPorts } from '../backend/backendAddresses';
import { createPageActions } from './createPageActions';
import { getLaunchOptions } from './launchChromium';

export interface PreviewOptions {
  url?: string;
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
  locale?: string;
  /** Keeps the sign-in and the vault between runs. Defaults to a temporary directory. */
  profileDirectory?: string;
}

export type Preview = Awaited<ReturnType<typeof openPreview>>;

export const PREVIEW_URL = 'http://localhost:8081';

const ACTION_TIMEOUT_MS = 30_000;
// The first request waits for Metro to build the bundle.
const NAVIGATION_TIMEOUT_MS = 240_000;

/** Opens the browser preview in headless Chromium. Metro must be serving the dev entry. */
export async function openPreview({
  url = PREVIEW_URL,
  width = 390,
  height = 844,
  colorScheme = 'light',
  locale = 'en-GB',
  profileDirectory = '',
}: PreviewOptions = {}) {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    locale,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Metro's sockets stay unconnected, so that a source edit does not reload the page.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  // `npm test` starts the backend on other ports than `npm run dev`.
  const env = { KEELBOOK_BACKEND_PORTS: JSON.stringify(getBackendPorts()) };
  await context.addInitScript(`globalThis.process = ${JSON.stringify({ env })};`);

  const page = context.pages()[0] ?? (await context.newPage());
  const consoleErrors: string[] = [];
  function reportError(message: string) {
    consoleErrors.push(message);
    console.error(`Preview error: ${message}`);
  }
  page.on('pageerror', (error) => reportError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') reportError(message.text());
  });

  try {
    await page.goto(url);
  } catch (error) {
    await context.close();
    throw error;
  }
  return {
    ...createPageActions(page),
    page,
    consoleErrors,
    setOnline: (isOnline: boolean) => context.setOffline(!isOnline),
    close: () => context.close(),
  };
}
