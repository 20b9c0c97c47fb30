import type { Scenario } from '../scenario';
import {
  closeSheet,
  enterEmail,
  enterSignInCode,
  openTab,
  pressBackButton,
  pressButton,
  pressControl,
  restartApp,
  setOnline,
  typeText,
  waitForText,
} from '../steps';

const PIN = '135790';

/** Starts signed out, with an address that has no account. */
// prettier-ignore
export const SETUP_SCENARIO: Scenario = {
  rows: [
    ['setup-welcome', waitForText('welcome.tagline')],
    ['setup-privacy-sheet', pressButton('screenTitles.privacy')],
    ['setup-offline', closeSheet, setOnline(false), enterEmail, pressButton('signIn.submit'), waitForText('errors.unreachable')],
    ['setup-sign-in-code', setOnline(true), pressButton('signIn.submit'), waitForText('signIn.codeTitle')],
    ['setup-wrong-code', typeText('signIn.code', '000000'), waitForText('signIn.errors.wrongCode')],
    ['setup-recovery-code', enterSignInCode, pressControl('checkbox', 'recoveryCode.saved')],
    ['setup-lock', pressButton('common.continue'), waitForText('lock.biometricsTitle')],
    ['setup-pin', pressButton('lock.usePin'), typeText('lock.newPin', PIN), typeText('lock.repeatPin', PIN)],
    ['setup-alerts', pressButton('lock.savePin'), waitForText('setup.alertsTitle')],
    ['empty-home', pressButton('common.notNow'), waitForText('vault.addFirst')],
    ['empty-vault', openTab('tabs.vault')],
    ['empty-sea-service', openTab('tabs.seaService')],
    ['empty-cv', pressButton('seaService.buildCv')],
    ['empty-alerts-off', pressBackButton, openTab('tabs.settings'), pressButton('screenTitles.alertSettings')],
    ['empty-assistant-consent', pressBackButton, openTab('tabs.assistant')],
    ['lock-wrong-pin', restartApp, typeText('lock.pin', '000000'), waitForText('lock.wrongPin')],
    ['lock-reset', pressButton('lock.forgotPin')],
    ['sign-out-sheet', pressButton('common.cancel'), typeText('lock.pin', PIN), openTab('tabs.settings'), pressButton('signOut.action')],
    ['restore', pressButton('signOut.action'), enterEmail, pressButton('signIn.submit'), enterSignInCode, waitForText('restore.title')],
    ['restore-wrong-code', typeText('recoveryCode.label', 'A'.repeat(24)), pressButton('common.continue'), waitForText('recoveryCode.wrong')],
    ['restore-lost-code-sheet', pressButton('restore.lostCode')],
  ],
};
