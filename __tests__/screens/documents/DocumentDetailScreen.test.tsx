import { waitFor } from '@testing-library/react-native';

import { readStoredDocuments } from '../../support/deviceVault';
import {
  capturePage,
  openDocument,
  PAGE_BYTES,
  renderScanReadyHome,
  saveDocumentForm,
  selectMenuItem,
} from '../../support/documentFlows';
import { pressBackButton } from '../../support/nativeHeader';
import { pickDate, pressButton } from '../../support/userActions';
import { waitUntil } from '../../support/waitUntil';

async function renderDetail(overrides = {}) {
  const app = await renderScanReadyHome({ aiConsent: 'declined', documents: [overrides] });
  await openDocument(app, /Medical certificate/);
  return app;
}

async function scanRenewal() {
  const app = await renderDetail();
  await pressButton(app, 'Renew');
  await capturePage(app);
  await pressButton(app, 'Continue');
  await app.findByLabelText('Name');
  return app;
}

function listAlertedDocumentIds(app) {
  const scheduledNotifications = app.device.services.notifications.listScheduled();
  return [...new Set(scheduledNotifications.map(({ documentId }) => documentId))];
}

describe('renewal', () => {
  it('keeps the alerts of the old document while the new scan is unconfirmed', async () => {
    const app = await scanRenewal();

    await pressBackButton(app);

    await app.findByRole('button', { name: 'Finish the renewal' });
    expect(listAlertedDocumentIds(app)).toEqual([app.documents[0].id]);
  });

  it('warns when the new expiry date is before the old one', async () => {
    const app = await scanRenewal();

    await pickDate(app, 'Expiry date', '2025-10-01');

    expect(await app.findByText(/this one’s is no later/)).toBeVisible();
  });

  it('archives the old document and moves the alerts when the new one is saved', async () => {
    const app = await scanRenewal();
    await pickDate(app, 'Expiry date', '2030-06-01');

    await saveDocumentForm(app);

    expect(app.getByRole('button', { name: /BM-25-64566/ })).toHaveTextContent(/Archived/);
    const renewal = (await readStoredDocuments(app)).find(({ predecessorId }) => predecessorId);
    await waitFor(() => expect(listAlertedDocumentIds(app)).toEqual([renewal.id]));
  });
});

it('cancels the alerts on archive', async () => {
  const app = await renderDetail();
  await waitUntil(() => listAlertedDocumentIds(app).length > 0);

  await selectMenuItem(app, /Archive/);

  await waitFor(() => expect(listAlertedDocumentIds(app)).toEqual([]));
});

it('schedules the alerts again on unarchive', async () => {
  const app = await renderDetail();
  await selectMenuItem(app, /Archive/);
  await waitUntil(() => listAlertedDocumentIds(app).length === 0);

  await selectMenuItem(app, /Unarchive/);

  await waitFor(() => expect(listAlertedDocumentIds(app)).toEqual([app.documents[0].id]));
});

it('deletes the document only after confirmation', async () => {
  const app = await renderDetail();

  await selectMenuItem(app, 'Delete');
  await app.findByText('Delete “Medical certificate”?');
  expect(await readStoredDocuments(app)).toHaveLength(1);

  await pressButton(app, 'Delete');
  await app.findByText('0 documents');
  expect(await readStoredDocuments(app)).toEqual([]);
});

it('moves between the pages in the viewer', async () => {
  const app = await renderDetail({ pages: [PAGE_BYTES, PAGE_BYTES] });
  await pressButton(app, 'Page 1 of 2');

  await pressButton(app, 'Next page');

  expect(await app.findByText('Page 2 of 2')).toBeVisible();
});

it('reports a page that is not on the phone', async () => {
  const app = await renderDetail({ imageIds: ['00000000-0000-4000-8000-000000000000'] });

  expect(await app.findByText('This scan isn’t on this phone.')).toBeVisible();
});

it('passes the original PDF to the viewer', async () => {
  const bytes = Uint8Array.from(Buffer.from('%PDF-1.7'));
  const app = await renderDetail({ pages: [bytes], scanMimeType: 'application/pdf' });

  await pressButton(app, 'Open PDF');

  const viewedFile = await waitUntil(() => app.device.services.fileSharer.viewedFiles[0]);
  expect(viewedFile).toMatchObject({ fileName: 'Medical certificate.pdf', bytes });
});
