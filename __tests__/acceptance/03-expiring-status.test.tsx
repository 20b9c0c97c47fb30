import { renderScanReadyHome } from '../support/documentFlows';
import { openTab } from '../support/userActions';

it('shows "Expiring" on Home and in the Vault 20 days before expiry with a 30-day window', async () => {
  const app = await renderScanReadyHome({
    documents: [{ name: 'Medical certificate', expiryDate: '2025-09-21', alertWindowDays: 30 }],
  });

  expect(await app.findByRole('button', { name: /In 20 days/ })).toHaveTextContent(/Expiring/);

  await openTab(app, 'Vault');

  expect(await app.findByRole('button', { name: /BM-25-64566/ })).toHaveTextContent(/Expiring/);
});
