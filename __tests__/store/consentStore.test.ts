import { createConsentStore } from '../../src/store/consentStore';
import { createMemoryDevice } from '../support/sync/memoryDevices';

it.each([
  ['granted', 'builtIn', false],
  ['granted', 'languageModel', true],
  ['declined', 'languageModel', false],
])(
  'reloads consent that was %s for the engine %s',
  async (aiConsent, engine, hasLanguageModelConsent) => {
    const device = await createMemoryDevice();
    await createConsentStore(device).getState().setAiConsent(aiConsent, engine);
    const consentStore = createConsentStore(device);

    await consentStore.getState().loadConsent();

    expect(consentStore.getState()).toMatchObject({ aiConsent, hasLanguageModelConsent });
  },
);
