import { renderHome } from './renderHome';
import { openTab, pressButton } from './userActions';

export async function openSetting(app, title) {
  await openTab(app, 'Settings');
  await pressButton(app, new RegExp(`^${title}`));
}

export async function renderSetting(title, options = {}) {
  const app = await renderHome(options);
  await openSetting(app, title);
  return app;
}

/** Requires the Delete account screen. */
export async function confirmAccountDeletion(app) {
  await pressButton(app, 'Delete my account');
  await pressButton(app, 'Delete everything');
}
