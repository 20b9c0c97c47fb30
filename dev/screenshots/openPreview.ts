import { chromium, type ViewportSize } from 'playwright-core';

import { createPageActions } from './createPageActions';
import { getLaunchOptions } from './launchChromium';

export type Preview = Awaited<ReturnType<typeof openPreview>>;

export const PREVIEW_URL = 'http://localhost:8081';

const ACTION_TIMEOUT_MS = 30_000;
// The first request waits for Metro to build the bundle.
const NAVIGATION_TIMEOUT_MS = 240_000;

/** Opens the browser preview in headless Chromium. Metro must be serving the dev entry. */
export async function openPreview(viewport: ViewportSize) {
  // An empty path selects a temporary profile directory.
  const context = await chromium.launchPersistentContext('', {
    ...getLaunchOptions(),
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Metro's sockets stay unconnected, so that a source edit does not reload the page.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});

  const page = context.pages()[0] ?? (await context.newPage());
  const reportError = (message: string) => console.error(`Preview error: ${message}`);
  page.on('pageerror', (error) => reportError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') reportError(message.text());
  });

  try {
    await page.goto(PREVIEW_URL);
  } catch (error) {
    await context.close();
    throw error;
  }
  return {
    ...createPageActions(page),
    page,
    setOnline: (isOnline: boolean) => context.setOffline(!isOnline),
    close: () => context.close(),
  };
}
