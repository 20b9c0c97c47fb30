import { readSignInCode } from '../../../dev/backend/inbox';
import { listServerDocuments } from '../../support/backend/serverData';
import { readStoredDocuments } from '../../support/deviceVault';
import { provisionDevice } from '../../support/provisionDevice';
import { renderApp } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/userActions';

let device;
let account;

beforeEach(async () => {
  ({ device, account } = await provisionDevice({ documents: [{ name: 'Yellow fever' }] }));
  await device.services.authentication.signOut();
});

async function renewSignIn() {
  const app = await renderApp(device);
  await pressButton(app, 'Sign in again');
  await pressButton(app, 'Send code');
  await app.findByLabelText('Sign-in code');
  await typeText(app, 'Sign-in code', await readSignInCode(account.email));
  return app;
}

it('backs up the pending records after a renewed sign-in', async () => {
  const app = await renewSignIn();

  await app.findByText(/Backed up/);

  expect(await listServerDocuments(`users/${account.uid}/documents`)).toHaveLength(1);
});

it('refuses a different uid and keeps the records', async () => {
  await account.callFunction('deleteAccount', {});

  const app = await renewSignIn();

  expect(await app.findByText(/This vault’s account was deleted/)).toBeVisible();
  expect(await device.services.authentication.getIdToken()).toBeNull();
  expect(await readStoredDocuments(app)).toHaveLength(1);
});
