import { createUniqueEmail } from '../backend/testAccount';
import { PAGE_BYTES } from '../documentFlows';
import { provisionDevice } from '../provisionDevice';
import { renderApp } from '../renderApp';
import { renderConflictReview } from '../renderConflictReview';
import { renderHome } from '../renderHome';
import { confirmRecoveryCode, enterRecoveryCode, requestSignInCode, signIn } from '../sessionFlows';
import { openTab, pressButton, pressControl } from '../userActions';
import { createVaultAccount } from '../vaultAccount';

const VAULT_CONTENT = {
  documents: [{ name: 'ENG1', expiryDate: '2099-01-01', pages: [PAGE_BYTES, PAGE_BYTES] }],
  voyages: [{ vesselName: 'Nordic Aurora', rank: 'secondOfficer' }],
  aiConsent: 'granted',
};

async function pressButtons(app, ...buttonNames) {
  for (const buttonName of buttonNames) await pressButton(app, buttonName);
  return app;
}

async function renderRoute(tabName, ...buttonNames) {
  const app = await renderHome(VAULT_CONTENT);
  await openTab(app, tabName);
  return pressButtons(app, ...buttonNames);
}

/** Launches the app without a session and runs each of `steps` on it. */
async function renderSetup(...steps) {
  const app = await renderApp();
  for (const runStep of steps) await runStep(app);
  return app;
}

async function renderLock(...buttonNames) {
  const { device } = await provisionDevice({ pin: '482913' });
  return pressButtons(await renderApp(device), ...buttonNames);
}

async function renderSignInRenewal() {
  const { device } = await provisionDevice();
  await device.services.authentication.signOut();
  return pressButtons(await renderApp(device), 'Sign in again');
}

async function renderAiConsent() {
  const app = await renderHome();
  await openTab(app, 'Settings');
  await pressControl(app, 'switch', /^AI scanner and assistant/);
  return app;
}

function failRemoteMethod(methodName) {
  return ({ device }) =>
    jest.spyOn(device.services.remoteVault, methodName).mockRejectedValue(new Error('Offline'));
}

async function signInToVault(app) {
  const account = await createVaultAccount();
  await signIn(app, account.email);
  return account;
}

async function restoreKey(app) {
  await enterRecoveryCode(app, (await signInToVault(app)).recoveryCode);
  await pressButtons(app, 'Use fingerprint or face', 'Allow alerts');
}

/** For each screen: a function that opens it as a user does, and text that it shows once loaded. */
// prettier-ignore
export const SCREEN_RENDERERS = [
  ['Welcome', () => renderSetup(), 'Free for 14 days'],
  ['SignIn', () => renderSetup((app) => requestSignInCode(app, createUniqueEmail())), 'Send a new code'],
  ['KeyLookup', () => renderSetup(failRemoteMethod('getVaultKey'), signIn), 'Try again'],
  ['KeyCreation', () => renderSetup(signIn), 'Copy'],
  ['KeyRestore', () => renderSetup(signInToVault), 'Restore your vault'],
  ['LockSetup', () => renderSetup(signIn, confirmRecoveryCode, (app) => pressButton(app, 'Use a PIN instead')), 'Set PIN'],
  ['NotificationSetup', () => renderSetup(signIn, confirmRecoveryCode, (app) => pressButton(app, 'Use fingerprint or face')), 'Allow alerts'],
  ['RecordDownload', () => renderSetup(failRemoteMethod('listRecords'), restoreKey), 'Try again'],
  ['Lock', () => renderLock(), 'Keelbook is locked'],
  ['LockReset', () => renderLock('Forgot your PIN?'), 'Enter your recovery code'],
  ['RenewSignIn', renderSignInRenewal, 'Send code'],
  ['Home', () => renderRoute('Home'), 'Expiring next'],
  ['Readiness', () => renderRoute('Home', /Next sign-on/), 'Missing'],
  ['Vault', () => renderRoute('Vault'), '1 document'],
  ['Scan', () => renderRoute('Vault', 'Add a document', 'Use the camera'), /^Lay the page flat/],
  ['DocumentDetail', () => renderRoute('Vault', /ENG1/), 'Renew'],
  ['DocumentForm', () => renderRoute('Vault', /ENG1/, 'Edit'), 'Save'],
  ['PageViewer', () => renderRoute('Vault', /ENG1/, 'Page 1 of 2'), 'Page 1 of 2'],
  ['ShareCopies', () => renderRoute('Vault', 'Share copies'), 'Select all'],
  ['SeaService', () => renderRoute('Sea service'), 'By rank'],
  ['VoyageForm', () => renderRoute('Sea service', /Nordic Aurora/), 'Delete voyage'],
  ['VoyageImport', () => renderRoute('Sea service', 'More actions', /^Import a/), 'Choose a CSV file'],
  ['Promotion', () => renderRoute('Sea service', /^Toward/), 'Service that counts'],
  ['CvBuilder', () => renderRoute('Sea service', 'Build my CV'), 'Export PDF'],
  ['Assistant', () => renderRoute('Assistant'), 'What should I renew first?'],
  ['Settings', () => renderRoute('Settings'), 'Theme'],
  ['AiConsent', renderAiConsent, 'Allow'],
  ['Profile', () => renderRoute('Settings', /^Profile/), 'For your CV'],
  ['Subscription', () => renderRoute('Settings', /^Subscription/), 'Choose a plan'],
  ['AlertSettings', () => renderRoute('Settings', /^Alerts/), 'Open phone settings'],
  ['RecoveryCode', () => renderRoute('Settings', /^Recovery code/, 'Show recovery code'), 'Copy'],
  ['Backup', () => renderRoute('Settings', /^Backup/), 'Last sync'],
  ['ConflictReview', () => renderConflictReview(), 'Other version'],
  ['DataTransfer', () => renderRoute('Settings', /^Export and import/), 'Export all data'],
  ['DeleteAccount', () => renderRoute('Settings', /^Delete account/), 'Delete my account'],
  ['About', () => renderRoute('Settings', /^About/), 'Licences'],
  ['Legal', () => renderRoute('Settings', /^About/, /^Terms/), 'Guidance only'],
  ['Licences', () => renderRoute('Settings', /^About/, /^Licences/), 'Models and data'],
];
