import { createTestAccount } from '../../support/backend/testAccount';
import { createTestDevice } from '../../support/createTestDevice';

it.each(['extractDocument', 'askAssistant'])('forbids caching the response of %s', async (name) => {
  const { idToken } = await createTestAccount();

  const response = await fetch(createTestDevice().services.cloudFunctions.getFunctionUrl(name), {
    method: 'POST',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { hasConsent: true } }),
  });

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});
