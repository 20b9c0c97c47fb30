import path from 'node:path';

import type { Language } from '../../src/lib/localization/languages';
import type { ThemePreference } from '../../src/lib/preferences/preferences';
import { findBrokenWords } from './findBrokenWords';
import { PREVIEW_URL, type Preview } from './openPreview';
import type { Scenario, ScenarioContext } from './scenario';

interface CaptureOptions {
  namePattern: RegExp;
  language: Language;
  /** `system` is captured in light and in dark. */
  theme: ThemePreference;
  outputDirectory: string;
}

async function captureScreen(preview: Preview, screenshotName: string, options: CaptureOptions) {
  const themes = options.theme === 'system' ? ['dark', 'light'] : [options.theme];
  for (const theme of themes) {
    await preview.page.emulateMedia({ colorScheme: theme === 'light' ? 'light' : 'dark' });
    await preview.saveScreenshot(
      path.join(options.outputDirectory, theme, `${screenshotName}.png`),
    );
  }
  const brokenWords = await findBrokenWords(preview.page);
  console.log(screenshotName, ...brokenWords.map((word) => `[broken word: ${word}]`));
}

/** Runs `scenario` up to its last selected row. Resolves to whether every step succeeded. */
export async function runScenario(
  { query = '', rows }: Scenario,
  context: ScenarioContext,
  options: CaptureOptions,
): Promise<boolean> {
  const { preview } = context;
  const { namePattern, language, theme, outputDirectory } = options;
  const lastRowIndex = rows.findLastIndex(([screenshotName]) => namePattern.test(screenshotName));

  await preview.setOnline(true);
  await preview.page.evaluate(
    (preferencesJson) => localStorage.setItem('preferences', preferencesJson),
    JSON.stringify({ language, theme }),
  );
  await preview.page.goto(`${PREVIEW_URL}/?${query}`);

  for (const [screenshotName, ...steps] of rows.slice(0, lastRowIndex + 1)) {
    try {
      for (const runStep of steps) await runStep(context);
    } catch (error) {
      console.error(`${screenshotName} failed: ${String(error)}`);
      await preview.saveScreenshot(path.join(outputDirectory, 'failed', `${screenshotName}.png`));
      return false;
    }
    if (namePattern.test(screenshotName)) await captureScreen(preview, screenshotName, options);
  }
  return true;
}
