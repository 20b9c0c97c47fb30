import {
  readCertificateFixture,
  renderScanReadyHome,
  scanDocument,
} from '../support/documentFlows';
import { openTab, pressButton } from '../support/userActions';

it('keeps an offline scan pending across a restart, reads it on reconnect and asks for review', async () => {
  const firstLaunch = await renderScanReadyHome();
  const { connectivity } = firstLaunch.device.services;
  connectivity.setOnline(false);
  await scanDocument(firstLaunch, readCertificateFixture('uk-eng1-1.jpg'));
  await firstLaunch.findByText(/It will be read when you’re back online/);

  const app = await firstLaunch.restart();
  await openTab(app, 'Vault');

  expect(await app.findByRole('button', { name: /New scan/ })).toHaveTextContent(/Pending/);

  connectivity.setOnline(true);
  await openTab(app, 'Home');

  expect(await app.findByText('1 scan needs your review.')).toBeVisible();
  await pressButton(app, 'Review');
  expect(await app.findByLabelText('Number')).toHaveDisplayValue('10194236');
});
