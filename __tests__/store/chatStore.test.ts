import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { CallableError } from '../../src/lib/callables/CallableError';
import { streamAnswer } from '../../src/services/assistant/streamAnswer';
import { MAX_STORED_MESSAGE_COUNT } from '../../src/store/chatStore';
import { createAppStores } from '../../src/store/createAppStores';
import { buildVoyageContent } from '../support/builders';
import { loadOfflineStores } from '../support/loadOfflineStores';

jest.mock('../../src/services/assistant/streamAnswer');

const SETTINGS = { language: 'en', disclosedEngine: 'builtIn' };
const STORAGE_KEY = 'users/user-1/chatHistory';

beforeEach(() => {
  streamAnswer.mockReset().mockResolvedValue('Reply');
});

async function openChat(
  services = createFakeDeviceServices(),
  appStores = createAppStores(services),
) {
  const stores = await loadOfflineStores(services, appStores);
  await stores.consent.getState().setAiConsent('granted');
  await stores.chat.getState().loadHistory();
  return { ...stores, services };
}

async function sendQuestion(chat, question = 'Question') {
  await chat.getState().sendQuestion(question, SETTINGS);
  await new Promise(setImmediate);
}

function listTexts(chat) {
  return chat.getState().messages.map(({ text }) => text);
}

it('restores the chat after a restart', async () => {
  const { chat, services } = await openChat();
  await sendQuestion(chat);

  expect(listTexts((await openChat(services)).chat)).toEqual(['Question', 'Reply']);
});

it('stores no plaintext', async () => {
  const { chat, services } = await openChat();
  await sendQuestion(chat);

  const storedValue = services.keyValueStorage.entries.get(STORAGE_KEY);

  expect(storedValue + atob(storedValue)).not.toMatch(/Question|Reply/);
});

it('sends the ten messages before the question as chatHistory', async () => {
  const { chat } = await openChat();
  for (let index = 0; index < 7; index++) await sendQuestion(chat, `Question ${index}`);

  const { chatHistory } = streamAnswer.mock.lastCall[1];

  expect(chatHistory).toHaveLength(10);
  expect(chatHistory[0]).toEqual({ role: 'user', text: 'Question 1' });
});

it('sends an earlier open voyage as ending at the next signOn', async () => {
  const { chat, records } = await openChat();
  await records
    .getState()
    .createRecords('voyage', [
      buildVoyageContent({ signOn: '2024-03-01', signOff: null }),
      buildVoyageContent({ signOn: '2025-01-01', signOff: null }),
    ]);

  await sendQuestion(chat);

  expect(streamAnswer.mock.lastCall[1].vaultSummary.voyages).toMatchObject([
    { plannedSignOff: '2025-01-01' },
    { plannedSignOff: null },
  ]);
});

it('retains only the newest MAX_STORED_MESSAGE_COUNT messages', async () => {
  const { chat } = await openChat();

  for (let index = 0; index <= MAX_STORED_MESSAGE_COUNT / 2; index++) {
    await sendQuestion(chat, `Question ${index}`);
  }

  expect(listTexts(chat)[0]).toBe('Question 1');
});

describe('after a failed question and a restart', () => {
  let restartedChat;

  beforeEach(async () => {
    const { chat, services } = await openChat();
    streamAnswer.mockRejectedValue(new CallableError('askAssistant', 'unreachable'));
    await sendQuestion(chat);
    restartedChat = (await openChat(services)).chat;
  });

  it('keeps the question', () => {
    expect(listTexts(restartedChat)).toEqual(['Question']);
  });

  it('does not send the question again', () => {
    expect(streamAnswer).toHaveBeenCalledTimes(1);
  });
});

it('ignores requestReply while a reply is in progress', async () => {
  const { chat } = await openChat();
  streamAnswer.mockReturnValue(new Promise(() => undefined));
  await sendQuestion(chat);

  await chat.getState().requestReply(SETTINGS);

  expect(streamAnswer).toHaveBeenCalledTimes(1);
});

it('fails a reply in progress when the device goes offline', async () => {
  const services = createFakeDeviceServices();
  const appStores = createAppStores(services);
  const { chat } = await openChat(services, appStores);
  streamAnswer.mockReturnValue(new Promise(() => undefined));
  await sendQuestion(chat);

  appStores.environment.setState({ isOnline: false });

  expect(chat.getState()).toMatchObject({ partialReply: null, failureReason: 'unreachable' });
});

it('discards a reply that completes after clearChat', async () => {
  const { chat, services } = await openChat();
  streamAnswer.mockImplementation(async () => {
    await chat.getState().clearChat();
    return 'Reply';
  });

  await sendQuestion(chat);

  expect(listTexts((await openChat(services)).chat)).toEqual([]);
});

it('sends nothing without consent', async () => {
  const { chat, consent } = await openChat();
  await consent.getState().setAiConsent('declined');

  await sendQuestion(chat);

  expect(streamAnswer).not.toHaveBeenCalled();
});

it('reports an undecryptable history as unreadable instead of empty', async () => {
  const services = createFakeDeviceServices();
  services.keyValueStorage.entries.set(STORAGE_KEY, 'corrupt');

  const { chat } = await openChat(services);

  expect(chat.getState().historyStatus).toBe('unreadable');
});
