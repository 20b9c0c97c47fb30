import { getAccount } from '../../../functions/src/account/getAccount';
import '../../support/backend/adminSdk';
import { createTestAccount } from '../../support/backend/testAccount';

const BASE_URL = 'https://model.example.test/v1';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['languageModel', { AI_BASE_URL: BASE_URL, AI_MODEL: 'test-model' }],
  [undefined, { AI_BASE_URL: BASE_URL, AI_MODEL: '' }],
  [undefined, { AI_BASE_URL: '', AI_MODEL: 'test-model' }],
])('reports assistantEngine %s from getAccount with %j', async (expectedEngine, settings) => {
  const { uid } = await createTestAccount();
  jest.replaceProperty(process, 'env', { ...process.env, ...settings });

  const { assistantEngine } = await getAccount.run({ auth: { uid }, data: {} });

  expect(assistantEngine).toBe(expectedEngine);
});
