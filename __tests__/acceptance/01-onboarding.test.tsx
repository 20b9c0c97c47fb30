import { renderApp } from '../support/renderApp';
import {
  completeSetup,
  confirmRecoveryCode,
  findTextAfterDerivation,
  readRecoveryCode,
  signIn,
} from '../support/sessionFlows';

it('shows the recovery code on first sign-in and opens Home only after "I saved it"', async () => {
  const app = await renderApp();
  await signIn(app);

  expect(await readRecoveryCode(app)).toHaveLength(24);
  await findTextAfterDerivation(app, '100%');
  expect(app.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(app.queryByRole('tab', { name: 'Home' })).toBeNull();

  await confirmRecoveryCode(app);
  await completeSetup(app);

  expect(app.getByRole('tab', { name: 'Home' })).toBeSelected();
});
