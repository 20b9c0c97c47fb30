import { onCall } from 'firebase-functions/https';

import type { GetAccountResponse } from '../../../src/lib/callables/callables';
import { readModelSettings } from '../assistant/languageModel/modelSettings';
import { requireAccount } from '../callable/requireAccount';

export const getAccount = onCall<unknown>(async (request): Promise<GetAccountResponse> => {
  const { account } = await requireAccount(request);
  return {
    ...account,
    serverTime: new Date().toISOString(),
    ...(readModelSettings() && { assistantEngine: 'languageModel' }),
  };
});
