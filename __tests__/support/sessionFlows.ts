import { readSignInCode } from '../../dev/backend/inbox';
import { createUniqueEmail } from './backend/testAccount';
import { pressButton, pressControl, typeText } from './userActions';

const RECOVERY_CODE_GROUP_PATTERN = /^[0-9A-Z]{6}$/;
const DERIVATION_WAIT_OPTIONS = { timeout: 150_000, interval: 500 };

/** Resolves to the Home tab, in any language, once the vault is open and unlocked. */
export async function findHome(app) {
  const [homeTab] = await app.findAllByRole('tab');
  return homeTab;
}

export async function requestSignInCode(app, email) {
  await typeText(app, 'E-mail', email);
  await pressButton(app, 'Sign in');
  await app.findByLabelText('Sign-in code');
  return readSignInCode(email);
}

export async function signIn(app, email = createUniqueEmail()) {
  await typeText(app, 'Sign-in code', await requestSignInCode(app, email));
  return email;
}

export async function readRecoveryCode(app) {
  const groups = await app.findAllByText(RECOVERY_CODE_GROUP_PATTERN);
  return groups.map((group) => group.props.children).join('');
}

export async function confirmRecoveryCode(app) {
  await pressControl(app, 'checkbox', /I saved it/);
  await app.findByRole('button', { name: 'Continue', disabled: false }, DERIVATION_WAIT_OPTIONS);
  await pressButton(app, 'Continue');
}

export async function enterRecoveryCode(app, recoveryCode) {
  await typeText(app, 'Recovery code', recoveryCode);
  await pressButton(app, 'Continue');
}

/** Like `findByText`, with a timeout that allows for one key derivation. */
export function findTextAfterDerivation(app, text) {
  return app.findByText(text, { includeHiddenElements: true }, DERIVATION_WAIT_OPTIONS);
}

export async function setPin(app, pin) {
  await typeText(app, 'Choose a 6-digit PIN', pin);
  await typeText(app, 'Repeat the PIN', pin);
  await pressButton(app, 'Set PIN');
}

export async function unlockWithPin(app, pin) {
  await typeText(app, 'PIN', pin);
}

/** Continues from the lock set-up to Home. */
export async function completeSetup(app) {
  await pressButton(app, 'Use fingerprint or face');
  await pressButton(app, 'Allow alerts');
  await findHome(app);
}

/** Creates a vault through the UI, from Welcome to Home. */
export async function signUp(app, email = createUniqueEmail()) {
  await signIn(app, email);
  const recoveryCode = await readRecoveryCode(app);
  await confirmRecoveryCode(app);
  await completeSetup(app);
  return { uid: app.device.firebase.auth.currentUser.uid, email, recoveryCode };
}

/** Restores a vault through the UI, from Welcome to Home. */
export async function restoreVault(app, { email, recoveryCode }) {
  await signIn(app, email);
  await enterRecoveryCode(app, recoveryCode);
  await findTextAfterDerivation(app, 'Lock your vault');
  await completeSetup(app);
}
