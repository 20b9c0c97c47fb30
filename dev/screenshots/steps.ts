import { millisecondsInDay } from 'date-fns/constants';
import path from 'node:path';

import type { TranslationKey } from '../../src/lib/localization/messages';
import { REPOSITORY_DIRECTORY } from '../backend/directories';
import { readSignInCode } from '../backend/inbox';
import type { ScenarioContext, Step } from './scenario';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

const CERTIFICATE_PATH = path.join(
  REPOSITORY_DIRECTORY,
  '__tests__/fixtures/certificates/uk-eng1-1.jpg',
);

/** Matches a control by its label, or a row or card by one of its lines. */
function findControl({ preview: { page } }: ScenarioContext, role: ControlRole, text: string) {
  return page
    .getByRole(role, { name: text, exact: true })
    .or(page.getByRole(role).filter({ has: page.getByText(text, { exact: true }) }))
    .first();
}

export function pressControl(role: ControlRole, key: TranslationKey): Step {
  return (context) => findControl(context, role, context.t(key)).click();
}

export const pressButton = (key: TranslationKey) => pressControl('button', key);

export const openTab = (key: TranslationKey) => pressControl('tab', key);

/** `text` is a part of the record's own data, which is the same in every language. */
export function openRecord(text: string): Step {
  return ({ preview }) => preview.page.getByRole('button', { name: text }).first().click();
}

export const pressBackButton: Step = ({ preview }) => preview.pressBackButton();

export const closeSheet = pressButton('common.close');

export function typeText(labelKey: TranslationKey, text: string): Step {
  return ({ preview: { page }, t }) =>
    page
      .getByLabel(t(labelKey), { exact: true })
      .and(page.locator('input:visible, textarea:visible'))
      .fill(text);
}

export function pickDate(labelKey: TranslationKey, isoDate: string): Step {
  return ({ preview, t }) => preview.pickDate(t(labelKey), isoDate, t('common.done'));
}

export const pickCertificate: Step = ({ preview, t }) =>
  preview.pickFiles(t('scan.choosePhoto'), [CERTIFICATE_PATH]);

export function pickTextFile(buttonKey: TranslationKey, name: string, text: string): Step {
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
  return ({ preview, t }) => preview.pickFiles(t(buttonKey), file);
}

export function waitForText(key: TranslationKey): Step {
  return ({ preview, t }) =>
    preview.page.getByText(t(key), { exact: true }).filter({ visible: true }).first().waitFor();
}

export function waitForToastToClose(key: TranslationKey): Step {
  return async (context) => {
    await waitForText(key)(context);
    await context.preview.page.getByText(context.t(key)).waitFor({ state: 'hidden' });
  };
}

export function setOnline(isOnline: boolean): Step {
  return ({ preview }) => preview.setOnline(isOnline);
}

export const enterEmail: Step = (context) => typeText('signIn.email', context.email)(context);

export const enterSignInCode: Step = async (context) => {
  await waitForText('signIn.codeTitle')(context);
  await typeText('signIn.code', await readSignInCode(context.email))(context);
};

export const restartApp: Step = ({ preview }) => preview.page.reload();

/** The app reads the clock when it returns to the foreground. */
export function advanceDays(dayCount: number): Step {
  return ({ preview }) =>
    preview.page.evaluate((durationMs) => {
      window.previewDevice.clock.advanceTime(durationMs);
      document.dispatchEvent(new Event('visibilitychange'));
    }, dayCount * millisecondsInDay);
}
