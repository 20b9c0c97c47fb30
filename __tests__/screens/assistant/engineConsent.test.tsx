import { createTestDevice } from '../../support/createTestDevice';
import { renderHome } from '../../support/renderHome';
import { openTab } from '../../support/userActions';

it('asks for consent again after the operator adds a language model', async () => {
  const device = createTestDevice();
  const { cloudFunctions } = device.services;
  const { callFunction } = cloudFunctions;
  cloudFunctions.callFunction = async (name, request) => ({
    ...(await callFunction(name, request)),
    assistantEngine: 'languageModel',
  });
  const app = await renderHome({ device, aiConsent: 'granted' });

  await openTab(app, 'Assistant');

  expect(app.getByRole('button', { name: 'Allow' })).toBeVisible();
});
