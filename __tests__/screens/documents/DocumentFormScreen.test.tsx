import { MILLISECONDS_PER_DAY } from '../../../src/lib/dates/isoDate';
import { DEFAULT_ALERT_WINDOW_DAYS } from '../../../src/lib/documents/documentFields';
import { readStoredDocuments } from '../../support/deviceVault';
import {
  failRecordWrites,
  openDocument,
  openScan,
  renderScanReadyHome,
  saveDocumentForm,
} from '../../support/documentFlows';
import {
  pickDate,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '../../support/userActions';

async function renderNewDocumentForm(options = {}) {
  const app = await renderScanReadyHome(options);
  await openScan(app);
  await pressButton(app, 'Enter by hand');
  return app;
}

async function enterAlertWindow(app, text) {
  await pressButton(app, 'First alert');
  await typeText(app, 'Days before expiry', text);
  await pressButton(app, 'Done');
}

it('creates a document without a scan', async () => {
  const app = await renderNewDocumentForm();
  await typeText(app, 'Name', ' Yellow fever ');
  await pressControl(app, 'switch', 'No expiry');

  await saveDocumentForm(app);

  expect(await readStoredDocuments(app)).toMatchObject([
    { name: 'Yellow fever', noExpiry: true, imageIds: [] },
  ]);
});

it('shows an error beside the missing name and the missing expiry date', async () => {
  const app = await renderNewDocumentForm();

  await pressButton(app, 'Save');

  expect(await app.findByText('Fill this in.')).toBeVisible();
  expect(app.getByText('Choose a date, or turn on “No expiry”.')).toBeVisible();
});

it('takes the alert window from the profile default of the selected category', async () => {
  const defaultAlertWindowDays = { ...DEFAULT_ALERT_WINDOW_DAYS, visa: 50 };
  const app = await renderNewDocumentForm({ profile: { defaultAlertWindowDays } });

  await selectOption(app, 'Category', 'Visa');

  expect(app.getByLabelText('First alert')).toHaveAccessibilityValue({ text: '50 days before' });
});

it('keeps an entered alert window when the category changes', async () => {
  const app = await renderNewDocumentForm();
  await enterAlertWindow(app, '123');

  await selectOption(app, 'Category', 'Visa');

  expect(app.getByLabelText('First alert')).toHaveAccessibilityValue({ text: '123 days before' });
});

it('refuses an alert window above 365 days', async () => {
  const app = await renderNewDocumentForm();

  await enterAlertWindow(app, '366');

  expect(app.getByRole('alert')).toHaveTextContent('Enter a number from 7 to 365.');
});

it('keeps the typed values when the write fails', async () => {
  const app = await renderNewDocumentForm();
  await typeText(app, 'Name', 'Passport');
  await pickDate(app, 'Expiry date', '2030-01-15');
  failRecordWrites(app);

  await pressButton(app, 'Save');

  await app.findByText(/Couldn’t save/);
  expect(app.getByLabelText('Name')).toHaveDisplayValue('Passport');
});

it('saves an edit after the trial has ended', async () => {
  const app = await renderScanReadyHome({ documents: [{ name: 'Medical certificate' }] });
  app.device.services.clock.setTime(new Date(Date.now() + 15 * MILLISECONDS_PER_DAY));
  await openDocument(app, /Medical certificate/);
  await pressButton(app, 'Edit');
  await typeText(app, 'Number', 'NEW-1');

  await saveDocumentForm(app);

  expect(app.getByText('NEW-1')).toBeVisible();
});
