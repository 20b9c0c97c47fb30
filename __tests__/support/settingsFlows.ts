import { expireTrial } from './backend/serverData';
import { renderHome } from './renderHome';
import { openTab, pressButton } from './userActions';
import { createVaultAccount } from './vaultAccount';

export async function openSetting(app, title) {
  await openTab(app, 'Settings');
  await pressButton(app, new RegExp(`^${title}`));
}

export async function renderSetting(title, options = {}) {
  const app = await renderHome(options);
  await openSetting(app, title);
  return app;
}

export async function createExpiredAccount() {
  const account = await createVaultAccount();
  await expireTrial(account.uid);
  return account;
}

/** Requires the Delete account screen. */
export async function confirmAccountDeletion(app) {
  await pressButton(app, 'Delete my account');
  await pressButton(app, 'Delete everything');
}
