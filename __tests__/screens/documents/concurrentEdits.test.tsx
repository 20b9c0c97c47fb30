import { buildExtractionResult } from '../../support/buildExtractionResult';
import { loadDeviceVault, readStoredDocuments } from '../../support/deviceVault';
import {
  openDocument,
  PAGE_BYTES,
  renderScanReadyHome,
  saveDocumentForm,
} from '../../support/documentFlows';
import { provisionDevice } from '../../support/provisionDevice';
import { pressButton, returnToForeground, typeText } from '../../support/userActions';

async function editOnOtherDevice({ account, documents }, changes) {
  const { device } = await provisionDevice({ account });
  const { records, sync } = await loadDeviceVault(device);
  await sync.getState().requestSync();
  await records.getState().updateCurrentDocument(documents[0].id, () => changes);
  await sync.getState().requestSync();
}

it("keeps another device's edit of a field that the open form did not change", async () => {
  const app = await renderScanReadyHome({
    documents: [{ name: 'Passport', pages: [PAGE_BYTES] }],
    extractDocument: async () => buildExtractionResult({ name: 'Scanned name' }),
  });
  await app.findByText(/Backed up/);
  await openDocument(app, /Passport/);
  await pressButton(app, 'Edit');
  await editOnOtherDevice(app, { expiryDate: '2035-05-05', extractionState: 'queued' });
  await returnToForeground(app);
  await pressButton(app, 'Read now');
  await app.findAllByText(/The scan differs/);
  await typeText(app, 'Number', 'P-1');

  await saveDocumentForm(app);

  expect(await readStoredDocuments(app)).toMatchObject([
    { number: 'P-1', expiryDate: '2035-05-05' },
  ]);
});
