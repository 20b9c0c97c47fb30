import { buildAssistantRequest } from '../../support/assistant/assistantRequests';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { createTestAccount } from '../../support/backend/testAccount';
import { buildDocumentContent } from '../../support/builders';
import { buildExtractionResult } from '../../support/buildExtractionResult';

const UNREAD_SCAN = { ...buildExtractionResult({}).fields, alertWindowDays: 60 };

async function callAssistant(overrides) {
  const account = await createTestAccount();
  return account.callFunction('askAssistant', buildAssistantRequest('Am I ready?', overrides));
}

it('answers a summary that has none of the optional fields', async () => {
  const vaultSummary = { currentRank: null, documents: [], voyages: [] };

  expect(await callAssistant({ vaultSummary })).toEqual({
    text: expect.stringMatching(/^Not ready yet/),
  });
});

it('treats a document whose fields are null as an unchecked scan', async () => {
  const { text } = await callAssistant({ vault: { documents: [UNREAD_SCAN] } });

  expect(text).toContain('New scan: Doesn’t count until you check its details');
});

it('refuses a request without consent', async () => {
  await expectRefusal(callAssistant({ hasConsent: false }), 'failed-precondition', 'noConsent');
});

it.each([
  ['a blank question', { question: ' ' }],
  ['a question of 2,001 characters', { question: 'a'.repeat(2001) }],
  ['an unsupported language', { language: 'de' }],
  ['a currentDate that does not exist', { currentDate: '2027-02-30' }],
  ['eleven earlier messages', { earlierQuestions: Array(11).fill('Hello') }],
  ['2,001 documents', { vault: { documents: Array(2001).fill(UNREAD_SCAN) } }],
  [
    'a malformed expiryDate',
    { vault: { documents: [buildDocumentContent({ expiryDate: '1/7' })] } },
  ],
  ['a null vaultSummary', { vaultSummary: null }],
])('refuses %s', async (_description, overrides) => {
  await expectRefusal(callAssistant(overrides), 'invalid-argument', 'invalidRequest');
});
