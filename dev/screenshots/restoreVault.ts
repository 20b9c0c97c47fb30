import { readSignInCode } from '../backend/inbox';
import type { Preview } from './openPreview';

interface VaultCredentials {
  email: string;
  recoveryCode: string;
}

/** Restores a vault, from Welcome to Home. */
export async function restoreVault(
  preview: Preview,
  { email, recoveryCode }: VaultCredentials,
): Promise<void> {
  await preview.typeText('E-mail', email);
  await preview.pressButton('Sign in');
  await preview.page.getByLabel('Sign-in code').waitFor();
  await preview.typeText('Sign-in code', await readSignInCode(email));
  await preview.typeText('Recovery code', recoveryCode);
  await preview.pressButton('Continue');
  await preview.pressButton('Use fingerprint or face');
  await preview.pressButton('Allow alerts');
  await preview.page.getByRole('tablist').waitFor();
}
