import { CallableError } from '../../../src/lib/callables/CallableError';
import { buildExtractionResult } from '../../support/buildExtractionResult';
import { readStoredDocuments, readStoredPages } from '../../support/deviceVault';
import {
  PAGE_BYTES,
  renderScanReadyHome,
  saveDocumentForm,
  scanDocument,
} from '../../support/documentFlows';
import { pressBackButton } from '../../support/nativeHeader';
import { pickDate, pressButton, pressControl, typeText } from '../../support/userActions';

const PASSPORT_FIELDS = {
  name: 'Passport',
  category: 'passport',
  number: 'P1234567',
  expiryDate: '2030-04-03',
};

async function reviewResult(result, options = {}) {
  const app = await renderScanReadyHome({ ...options, extractDocument: async () => result });
  await scanDocument(app);
  await app.findByDisplayValue(result.fields.name);
  return app;
}

async function typeBeforeResult() {
  const app = await renderScanReadyHome({
    extractDocument: async () => buildExtractionResult(PASSPORT_FIELDS),
  });
  app.device.services.connectivity.setOnline(false);
  await scanDocument(app);
  await typeText(app, 'Name', 'My passport');
  await pickDate(app, 'Expiry date', '2031-01-15');
  app.device.services.connectivity.setOnline(true);
  await app.findByDisplayValue('P1234567');
  return app;
}

it('fills only the blank fields when the result arrives while the form is open', async () => {
  const app = await typeBeforeResult();

  await saveDocumentForm(app);

  expect(await readStoredDocuments(app)).toMatchObject([
    {
      ...PASSPORT_FIELDS,
      name: 'My passport',
      expiryDate: '2031-01-15',
      extractionState: 'none',
      extractionResult: null,
    },
  ]);
});

it('offers an extracted value that differs from the typed one', async () => {
  const app = await typeBeforeResult();

  await pressButton(app, /Use “3 Apr 2030”/);

  expect(app.getByLabelText('Expiry date')).toHaveAccessibilityValue({ text: '3 Apr 2030' });
});

it('still guards typed values after the result has arrived', async () => {
  const app = await typeBeforeResult();

  await pressBackButton(app);

  expect(await app.findByText('Discard your changes?')).toBeVisible();
});

it('stores no extracted value in the fields until the form is saved', async () => {
  const app = await reviewResult(buildExtractionResult(PASSPORT_FIELDS));

  await pressBackButton(app);

  await app.findByRole('button', { name: /Needs your review/ });
  expect(await readStoredDocuments(app)).toMatchObject([{ name: '', expiryDate: null }]);
});

it('enables Save only after an ambiguous date is confirmed', async () => {
  const ambiguousFields = [
    { field: 'expiryDate', rawText: '03/04/2030', candidates: ['2030-04-03', '2030-03-04'] },
  ];
  const app = await reviewResult(buildExtractionResult(PASSPORT_FIELDS, { ambiguousFields }));

  expect(app.getByRole('button', { name: 'Save' })).toBeDisabled();

  await pressControl(app, 'radio', '4 March 2030');
  await saveDocumentForm(app);

  expect(await readStoredDocuments(app)).toMatchObject([{ expiryDate: '2030-03-04' }]);
});

it('highlights only the field whose confidence is below 0.6', async () => {
  const fieldConfidence = { number: 0.59, name: 0.6 };

  const app = await reviewResult(buildExtractionResult(PASSPORT_FIELDS, { fieldConfidence }));

  expect(app.getAllByText('Check this against the scan.')).toHaveLength(1);
});

it('repeats the warning about an uncertain expiry date beside Save', async () => {
  const fieldConfidence = { expiryDate: 0.4 };

  const app = await reviewResult(buildExtractionResult(PASSPORT_FIELDS, { fieldConfidence }));

  expect(app.getByText('Check the expiry date against the scan.')).toBeVisible();
});

it('suggests the refresher date of a course without a printed expiry', async () => {
  const fields = { name: 'Advanced Fire Fighting', category: 'stcw', issueDate: '2024-02-10' };
  const app = await reviewResult(buildExtractionResult(fields));

  await pressButton(app, 'Use 10 February 2029');

  expect(app.getByLabelText('Expiry date')).toHaveAccessibilityValue({ text: '10 Feb 2029' });
});

it('warns when a stored document has the extracted number', async () => {
  const documents = [{ name: 'Old passport', number: 'p 1234567' }];

  const app = await reviewResult(buildExtractionResult(PASSPORT_FIELDS), { documents });

  expect(await app.findByText(/“Old passport” in your vault has the same number/)).toBeVisible();
});

describe('with an older document of the same name', () => {
  async function saveNewPassport() {
    const documents = [{ name: 'Passport', number: 'OLD-1', expiryDate: '2026-01-15' }];
    const app = await reviewResult(buildExtractionResult(PASSPORT_FIELDS), { documents });
    await pressButton(app, 'Save');
    return app;
  }

  it('archives it as history when the user accepts the renewal', async () => {
    const app = await saveNewPassport();

    await pressButton(app, 'Yes, archive the old one');

    expect(await app.findByRole('button', { name: /OLD-1/ })).toHaveTextContent(/Archived/);
  });

  it('keeps both documents current when the user declines', async () => {
    const app = await saveNewPassport();

    await pressButton(app, 'No, keep both');
    await app.findByRole('button', { name: 'More actions' });

    const unlinkedDocument = { archivedAt: null, predecessorId: null };
    expect(await readStoredDocuments(app)).toMatchObject([unlinkedDocument, unlinkedDocument]);
  });
});

it('reads the scan on "Try again" after a function error', async () => {
  const extractDocument = jest
    .fn()
    .mockRejectedValue(new CallableError('extractDocument', 'serverError'));
  const app = await renderScanReadyHome({ extractDocument });
  await scanDocument(app);
  await app.findByText(/It couldn’t be read just now/);

  extractDocument.mockResolvedValue(buildExtractionResult(PASSPORT_FIELDS));
  await pressButton(app, 'Try again');

  expect(await app.findByDisplayValue('P1234567')).toBeVisible();
});

it('keeps an undecodable scan with the failure reason of the real function', async () => {
  const app = await renderScanReadyHome();

  await scanDocument(app, PAGE_BYTES);

  expect(await app.findByText(/This photo is damaged/)).toBeVisible();
  expect(await readStoredPages(app)).toEqual([PAGE_BYTES]);
});
