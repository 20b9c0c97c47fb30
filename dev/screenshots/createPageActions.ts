import type { FileChooser, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];
type AccessibleName = string | RegExp;
type PickedFiles = Parameters<FileChooser['setFiles']>[0];

// Longer than a screen transition or a sheet's entrance.
const ANIMATION_WAIT_MS = 400;

/** A string `name` must equal the whole accessible name. */
export function createPageActions(page: Page) {
  const pressControl = (role: Role, name: AccessibleName) =>
    page.getByRole(role, { name, exact: true }).click();
  const pressButton = (name: AccessibleName) => pressControl('button', name);

  return {
    pressButton,
    openTab: (name: AccessibleName) => pressControl('tab', name),
    pressBackButton: () =>
      page
        .getByLabel(/(Go|,) back$/)
        .filter({ visible: true })
        .click(),
    typeText: (label: AccessibleName, text: string) =>
      page
        .getByRole('textbox', { name: label, exact: true })
        .or(page.getByRole('searchbox', { name: label, exact: true }))
        .fill(text),

    pickDate: async (label: AccessibleName, isoDate: string, confirmLabel: string) => {
      await pressButton(label);
      await page.locator('input[type=date]').fill(isoDate);
      await pressButton(confirmLabel);
    },

    pickFiles: async (buttonName: AccessibleName, files: PickedFiles) => {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButton(buttonName),
      ]);
      await fileChooser.setFiles(files);
    },

    saveScreenshot: async (outputPath: string) => {
      await page.evaluate('document.fonts.ready');
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({ path: outputPath });
    },
  };
}
