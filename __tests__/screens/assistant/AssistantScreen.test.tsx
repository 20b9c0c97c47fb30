import { AccessibilityInfo } from 'react-native';

import { replaceAssistantFunction } from '../../support/assistant/replaceAssistantFunction';
import { formatEvents } from '../../support/assistant/startEventServer';
import { expireTrial } from '../../support/backend/serverData';
import { provisionDevice } from '../../support/provisionDevice';
import { renderApp } from '../../support/renderApp';
import { renderHome } from '../../support/renderHome';
import { openTab, pressButton, typeText } from '../../support/userActions';

const QUESTION = 'When does my CDC expire?';
const REPLY = 'In March.';

function sendReply(response) {
  response.end(formatEvents({ result: { text: REPLY } }));
}

function sendFirstChunk(response) {
  response.write(formatEvents({ message: { text: 'In Ma' } }));
}

async function openChat(respond) {
  const app = await renderHome({ aiConsent: 'granted' });
  const server = await replaceAssistantFunction(app.device.services, respond);
  await openTab(app, 'Assistant');
  return { app, server };
}

async function sendQuestion(app) {
  await typeText(app, 'Your question', QUESTION);
  await pressButton(app, 'Send');
}

it('shows the input only after consent', async () => {
  const app = await renderHome();
  await openTab(app, 'Assistant');
  await app.findByText(/No language model sees your questions/);
  expect(app.queryByLabelText('Your question')).toBeNull();

  await pressButton(app, 'Allow');

  expect(await app.findByLabelText('Your question')).toBeOnTheScreen();
});

describe('when getAccount reports a language model', () => {
  it.each([undefined, 'granted'])(
    'asks for a consent that names it, given the stored consent %s',
    async (aiConsent) => {
      const { device } = await provisionDevice({ aiConsent });
      const { cloudFunctions } = device.services;
      const account = await cloudFunctions.callFunction('getAccount', {});
      jest
        .spyOn(cloudFunctions, 'callFunction')
        .mockResolvedValue({ ...account, assistantEngine: 'languageModel' });
      const app = await renderApp(device);

      await openTab(app, 'Assistant');

      expect(await app.findByText('Answers written by a language model')).toBeOnTheScreen();
      expect(app.getByRole('button', { name: 'Allow' })).toBeVisible();
    },
  );
});

it('is locked after the trial', async () => {
  const { device, account } = await provisionDevice({ aiConsent: 'granted' });
  await expireTrial(account.uid);
  const app = await renderApp(device);

  await openTab(app, 'Assistant');

  expect(await app.findByText('Subscribe to ask the assistant')).toBeOnTheScreen();
});

it('sends a suggested question when it is pressed', async () => {
  const { app, server } = await openChat(sendReply);

  await pressButton(app, 'What should I renew first?');

  await app.findByText(REPLY);
  expect(server.requests[0].body.data.question).toBe('What should I renew first?');
});

it('announces a complete reply to the screen reader', async () => {
  const { app } = await openChat(sendReply);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await sendQuestion(app);

  await app.findByText(REPLY);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(REPLY);
});

it('replaces a partial reply with a retry when Stop is pressed', async () => {
  const { app } = await openChat(sendFirstChunk);
  await sendQuestion(app);
  await app.findByText('In Ma');

  await pressButton(app, 'Stop');

  expect(await app.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(app.queryByText('In Ma')).toBeNull();
});

it('answers the retained question on retry after a dropped connection', async () => {
  const { app } = await openChat((response, requestIndex) =>
    requestIndex === 0 ? response.destroy() : sendReply(response),
  );
  await sendQuestion(app);
  await app.findByText(/Can’t reach Keelbook/);

  await pressButton(app, 'Try again');

  expect(await app.findByText(REPLY)).toBeOnTheScreen();
  expect(app.getAllByText(QUESTION)).toHaveLength(1);
});

it('explains the daily limit', async () => {
  const error = { status: 'RESOURCE_EXHAUSTED', details: { reason: 'rateLimited' } };
  const { app } = await openChat((response) => response.end(formatEvents({ error })));

  await sendQuestion(app);

  expect(await app.findByText(/daily limit for questions/)).toBeOnTheScreen();
});

it('keeps the draft when the question cannot be stored', async () => {
  const { app } = await openChat(sendReply);
  jest
    .spyOn(app.device.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await sendQuestion(app);

  await app.findByText(/Couldn’t save/);
  expect(app.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
});

it('returns to the suggestions after the chat is cleared', async () => {
  const { app } = await openChat(sendReply);
  await sendQuestion(app);
  await app.findByText(REPLY);

  await pressButton(app, 'Clear chat');
  await pressButton(app, 'Clear');

  expect(await app.findByText('What should I renew first?')).toBeOnTheScreen();
  expect(app.queryByText(REPLY)).toBeNull();
});
