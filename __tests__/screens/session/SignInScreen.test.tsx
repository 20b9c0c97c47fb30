import { listMessages, readSignInCode } from '../../../dev/backend/inbox';
import { CallableError } from '../../../src/lib/callables/CallableError';
import { createUniqueEmail } from '../../support/backend/testAccount';
import { mockKeyDerivation } from '../../support/mockKeyDerivation';
import { renderApp } from '../../support/renderApp';
import { requestSignInCode } from '../../support/sessionFlows';
import { pressButton, selectOption, typeText } from '../../support/userActions';

let app;
let email;

beforeEach(async () => {
  mockKeyDerivation();
  email = createUniqueEmail();
  app = await renderApp();
});

it('keeps the selected language after a restart', async () => {
  await selectOption(app, 'Language: English', 'Tiếng Việt');

  app = await app.restart();

  expect(await app.findByText('Tiếng Việt')).toBeVisible();
});

it.each(['Privacy', 'Terms'])('shows %s before sign-in', async (name) => {
  await pressButton(app, name);

  expect(await app.findByRole('heading', { name })).toBeVisible();
});

it('sends no request for a malformed address', async () => {
  const callFunction = jest.spyOn(app.device.services.cloudFunctions, 'callFunction');
  await typeText(app, 'E-mail', 'name@gmail');

  await pressButton(app, 'Sign in');

  expect(await app.findByRole('alert')).toHaveTextContent(/e-mail/);
  expect(callFunction).not.toHaveBeenCalled();
});

it.each([
  ['rateLimited', /Too many tries for now/],
  ['mailFailed', /We couldn’t send the e-mail/],
  ['timeout', /too slow/],
  ['unreachable', /Can’t reach Keelbook/],
  ['serverError', /That didn’t work/],
])('explains a code request that fails with %s', async (reason, expectedMessage) => {
  jest
    .spyOn(app.device.services.cloudFunctions, 'callFunction')
    .mockRejectedValue(new CallableError('requestSignInCode', reason));
  await typeText(app, 'E-mail', email);

  await pressButton(app, 'Sign in');

  expect(await app.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it.each([
  ['wrongCode', /That code isn’t right/],
  ['codeExpired', /Ask for a new one/],
  ['tooManyAttempts', /Try again tomorrow/],
])('explains a verification that fails with %s', async (reason, expectedMessage) => {
  const code = await requestSignInCode(app, email);
  jest
    .spyOn(app.device.services.cloudFunctions, 'callFunction')
    .mockRejectedValue(new CallableError('verifySignInCode', reason));

  await typeText(app, 'Sign-in code', code);

  expect(await app.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('sends the code on a retry after reconnecting', async () => {
  app.device.services.connectivity.setOnline(false);
  await typeText(app, 'E-mail', email);
  await pressButton(app, 'Sign in');
  await app.findByRole('alert');
  app.device.services.connectivity.setOnline(true);

  await pressButton(app, 'Sign in');

  expect(await app.findByText('Check your e-mail')).toBeVisible();
});

it('accepts the code in Devanagari digits', async () => {
  const code = await requestSignInCode(app, email);

  await typeText(
    app,
    'Sign-in code',
    code.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]),
  );

  expect(await app.findByText('Your recovery code')).toBeVisible();
});

it('signs in with a resent code', async () => {
  await requestSignInCode(app, email);
  await pressButton(app, 'Send a new code');
  await app.findByText('New code sent');

  await typeText(app, 'Sign-in code', await readSignInCode(email));

  expect(await app.findByText('Your recovery code')).toBeVisible();
  expect(await listMessages(email)).toHaveLength(2);
});

it('keeps the address for correction on a return to Welcome', async () => {
  await requestSignInCode(app, email);

  await pressButton(app, 'Use another e-mail');

  expect(await app.findByLabelText('E-mail')).toHaveDisplayValue(email);
});
