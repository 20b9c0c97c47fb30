import { readStoredPages } from '../support/deviceVault';
import {
  openDocument,
  readCertificateFixture,
  renderScanReadyHome,
  saveDocumentForm,
  scanDocument,
} from '../support/documentFlows';
import { pressButton } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

const medicalCertificate = readCertificateFixture('uk-eng1-1.jpg');

async function scanMedicalCertificate() {
  const app = await renderScanReadyHome({ aiConsent: undefined });
  await scanDocument(app, medicalCertificate);
  await pressButton(app, 'Allow');
  await app.findByDisplayValue('10194236');
  return app;
}

it('shows the extracted fields, then saves the document with a 90-day window and 4 alerts', async () => {
  const app = await scanMedicalCertificate();

  expect(app.getByLabelText('Name')).toHaveDisplayValue(/medical/i);
  expect(app.getByLabelText('Issue date')).toHaveAccessibilityValue({ text: '12 Jul 2025' });
  expect(app.getByLabelText('Expiry date')).toHaveAccessibilityValue({ text: '11 Jul 2027' });

  await saveDocumentForm(app);

  expect(app.getByText('90 days before')).toBeVisible();
  const { notifications } = app.device.services;
  await waitUntil(() => notifications.listScheduled().length >= 4);
  expect(notifications.listScheduled().map(({ fireAt }) => fireAt)).toEqual([
    new Date(2027, 3, 12, 9),
    new Date(2027, 5, 11, 9),
    new Date(2027, 6, 4, 9),
    new Date(2027, 6, 11, 9),
  ]);
});

it('retains the document, its page and its alerts after an offline restart', async () => {
  const firstLaunch = await scanMedicalCertificate();
  await saveDocumentForm(firstLaunch);
  firstLaunch.device.services.connectivity.setOnline(false);

  const app = await firstLaunch.restart();
  await openDocument(app, /10194236/);

  expect(await app.findByText('11 Jul 2027')).toBeVisible();
  const [storedPage] = await readStoredPages(app);
  expect(Buffer.compare(storedPage, medicalCertificate)).toBe(0);
  expect(app.device.services.notifications.listScheduled()).toHaveLength(4);
});
