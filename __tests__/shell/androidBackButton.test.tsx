import { createUniqueEmail } from '../support/backend/testAccount';
import { mockAndroidBackButton } from '../support/mockAndroidBackButton';
import { mockKeyDerivation } from '../support/mockKeyDerivation';
import { getHeaderTitle } from '../support/nativeHeader';
import { renderApp } from '../support/renderApp';
import { renderHome } from '../support/renderHome';
import { confirmRecoveryCode, requestSignInCode, signIn } from '../support/sessionFlows';
import { pressButton, typeText } from '../support/userActions';

let pressHardwareBack;

beforeEach(() => {
  pressHardwareBack = mockAndroidBackButton();
});

afterEach(() => jest.restoreAllMocks());

it('returns from the sign-in code to the filled e-mail field', async () => {
  const email = createUniqueEmail();
  const app = await renderApp();
  await requestSignInCode(app, email);

  await pressHardwareBack();

  expect(await app.findByLabelText('E-mail')).toHaveDisplayValue(email);
});

it('returns from the new PIN to the biometric lock', async () => {
  mockKeyDerivation();
  const app = await renderApp();
  await signIn(app);
  await confirmRecoveryCode(app);
  await pressButton(app, 'Use a PIN instead');

  await pressHardwareBack();

  expect(await app.findByText('Fingerprint or face')).toBeVisible();
});

it('closes a sheet without leaving its screen', async () => {
  const app = await renderHome();
  await pressButton(app, 'Log a voyage');
  await pressButton(app, 'Vessel type');

  await pressHardwareBack();

  expect(app.queryByRole('radio', { name: 'Tanker' })).toBeNull();
  expect(getHeaderTitle(app)).toBe('Voyage');
});

it('requires confirmation before discarding unsaved changes', async () => {
  const app = await renderHome();
  await pressButton(app, 'Log a voyage');
  await typeText(app, 'Vessel name', 'Nordic Aurora');

  await pressHardwareBack();

  expect(await app.findByText('Discard your changes?')).toBeVisible();
});
