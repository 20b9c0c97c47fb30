import { installXmlHttpRequest } from '../support/assistant/installXmlHttpRequest';
import { getHeaderTitle } from '../support/nativeHeader';
import { renderHome } from '../support/renderHome';
import { openTab, pressButton, typeText } from '../support/userActions';

const OFFLINE_MESSAGE = /You’re offline, and the assistant needs a connection/;

async function typeQuestionAndDisconnect() {
  const app = await renderHome({
    aiConsent: 'granted',
    documents: [{ name: 'ENG1', number: 'M-77' }],
  });
  await openTab(app, 'Assistant');
  await typeText(app, 'Your question', 'What is my medical number?');
  app.device.services.connectivity.setOnline(false);
  await app.findByText(OFFLINE_MESSAGE);
  return app;
}

it('disables the input with a message while offline', async () => {
  const app = await typeQuestionAndDisconnect();

  expect(app.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(app.getByLabelText('Your question')).toBeDisabled();
  expect(app.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(app.getByRole('button', { name: 'What should I renew first?' })).toBeDisabled();
});

it('links to Readiness while offline', async () => {
  const app = await typeQuestionAndDisconnect();

  await pressButton(app, 'Check readiness');

  expect(getHeaderTitle(app)).toBe('Ready to sign on?');
});

it('answers the typed question from the vault after reconnection', async () => {
  const app = await typeQuestionAndDisconnect();
  const { cloudFunctions, connectivity } = app.device.services;
  installXmlHttpRequest(cloudFunctions.getFunctionUrl('askAssistant'));

  connectivity.setOnline(true);
  await pressButton(app, 'Send');

  expect(await app.findByText(/The number of ENG1 is M-77/)).toBeOnTheScreen();
});
