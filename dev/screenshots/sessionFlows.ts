import { randomUUID } from 'node:crypto';

import { readSignInCode } from '../backend/inbox';
import type { Preview } from './openPreview';

export interface VaultCredentials {
  email: string;
  recoveryCode: string;
}

const RECOVERY_CODE_GROUP_PATTERN = /^[0-9A-Z]{6}$/;

/** A biometric lock needs no `pin`: the preview's authenticator accepts every prompt. */
export async function unlockVault(preview: Preview, pin?: string): Promise<void> {
  if (pin) await preview.page.getByLabel('PIN', { exact: true }).fill(pin);
  await preview.page.getByRole('tablist').waitFor();
}

export async function signIn(preview: Preview, email: string): Promise<void> {
  await preview.typeText('E-mail', email);
  await preview.pressButton('Sign in');
  await preview.page.getByLabel('Sign-in code').waitFor();
  await preview.typeText('Sign-in code', await readSignInCode(email));
}

async function completeSetup(preview: Preview, pin?: string): Promise<void> {
  if (pin) {
    await preview.pressButton('Use a PIN instead');
    await preview.page.getByLabel('Choose a 6-digit PIN').fill(pin);
    await preview.page.getByLabel('Repeat the PIN').fill(pin);
    await preview.pressButton('Set PIN');
  } else {
    await preview.pressButton('Use fingerprint or face');
  }
  await preview.pressButton('Allow alerts');
  await preview.page.getByRole('tablist').waitFor();
}

/** Creates a vault, from Welcome to Home. */
export async function signUp(
  preview: Preview,
  {
    email = `seafarer-${randomUUID().slice(0, 8)}@example.test`,
    pin,
  }: { email?: string; pin?: string } = {},
): Promise<VaultCredentials> {
  await signIn(preview, email);
  await preview.pressControl('checkbox', /I saved it/);
  const groups = await preview.page.getByText(RECOVERY_CODE_GROUP_PATTERN).allTextContents();
  await preview.pressButton('Continue');
  await completeSetup(preview, pin);
  return { email, recoveryCode: groups.join('') };
}

/** Restores a vault, from Welcome to Home. */
export async function restoreVault(
  preview: Preview,
  { email, recoveryCode }: VaultCredentials,
  pin?: string,
): Promise<void> {
  await signIn(preview, email);
  await preview.typeText('Recovery code', recoveryCode);
  await preview.pressButton('Continue');
  await completeSetup(preview, pin);
}
