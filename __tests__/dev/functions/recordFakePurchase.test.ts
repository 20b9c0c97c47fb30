import { createSignedInClient } from '../../../dev/backend/emulatorClient';
import sharp from 'sharp';

import { expectRefusal } from '../../support/backend/expectRefusal';
import { expireTrial, getTimeDaysAgo } from '../../support/backend/serverData';
import { createTestAccount } from '../../support/backend/testAccount';

const PURCHASE = { productId: 'keelbook.yearly' };

async function buildExtractionRequest() {
  const page = sharp({ create: { width: 200, height: 200, channels: 3, background: 'white' } });
  const contentBase64 = (await page.jpeg().toBuffer()).toString('base64');
  return { hasConsent: true, pages: [{ mimeType: 'image/jpeg', contentBase64 }] };
}

/** `currentDate` is within the trial, as on a phone whose clock is set back. */
function buildAssistantRequest() {
  return {
    hasConsent: true,
    question: 'What expires next?',
    language: 'en',
    currentDate: new Date(getTimeDaysAgo(10)).toISOString().slice(0, 10),
    chatHistory: [],
    vaultSummary: { currentRank: null, documents: [], voyages: [] },
  };
}

describe.each([
  ['extractDocument', buildExtractionRequest, 'fields'],
  ['askAssistant', buildAssistantRequest, 'text'],
])('%s for an expired account', (functionName, buildRequest, responseField) => {
  let account;
  beforeEach(async () => {
    account = await createTestAccount();
    await expireTrial(account.uid);
  });

  it('refuses the request', async () => {
    await expectRefusal(
      account.callFunction(functionName, await buildRequest()),
      'permission-denied',
      'noEntitlement',
    );
  });

  it('responds after a fake purchase', async () => {
    await account.callFunction('recordFakePurchase', PURCHASE);

    expect(await account.callFunction(functionName, await buildRequest())).toHaveProperty(
      responseField,
    );
  });
});

describe('recordFakePurchase', () => {
  it('restores a purchase into a new account with the same address', async () => {
    const account = await createTestAccount();
    await account.callFunction('recordFakePurchase', PURCHASE);
    await account.callFunction('deleteAccount', {});
    const newAccount = await createSignedInClient(account.email);

    await newAccount.callFunction('recordFakePurchase', {});

    expect((await newAccount.callFunction('getAccount', {})).subscription).toMatchObject(PURCHASE);
  });
});
