import * as documentTitleModule from '../../../src/lib/documents/getDocumentTitle';
import { createTestDevice } from '../../support/createTestDevice';
import {
  openDocument,
  PAGE_BYTES,
  renderScanReadyHome,
  saveDocumentForm,
} from '../../support/documentFlows';
import { pressBackButton } from '../../support/nativeHeader';
import { renderHome } from '../../support/renderHome';
import { openTab, pressButton, pressControl, typeText } from '../../support/userActions';
import { waitUntil } from '../../support/waitUntil';

const DOCUMENTS = [
  { name: 'Hộ chiếu', category: 'passport', pages: [PAGE_BYTES] },
  { name: 'US crew visa', category: 'visa', expiryDate: '2025-08-31', issueDate: null },
  { name: 'Medical certificate' },
  { name: 'Previous medical', archivedAt: '2025-01-01T00:00:00.000Z' },
];

async function renderVault() {
  const app = await renderScanReadyHome({ documents: DOCUMENTS });
  await openTab(app, 'Vault');
  await app.findByText('3 documents');
  return app;
}

function listVisibleNames(app) {
  return DOCUMENTS.map(({ name }) => name).filter((name) => app.queryByText(name));
}

it('groups the current documents by category', async () => {
  const app = await renderVault();

  const headings = app.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual(['Vault', 'Medical', 'Passports', 'Visas']);
});

it('searches without regard to case and accents', async () => {
  const app = await renderVault();

  await typeText(app, 'Search name or number', 'HO CHIEU');

  expect(listVisibleNames(app)).toEqual(['Hộ chiếu']);
});

it.each([
  ['Expired 1', 'US crew visa'],
  ['Archived 1', 'Previous medical'],
])('lists only the matching document under the filter "%s"', async (filterLabel, expectedName) => {
  const app = await renderVault();

  await pressControl(app, 'radio', filterLabel);

  expect(listVisibleNames(app)).toEqual([expectedName]);
});

it('re-renders only the row of an edited document', async () => {
  const firstLaunch = await renderVault();
  // A push replaces every pending record, so none may be in progress.
  firstLaunch.device.services.connectivity.setOnline(false);
  const app = await firstLaunch.restart();
  await openDocument(app, /US crew visa/);
  // Each render of a row calls this function once.
  const getDocumentTitle = jest.spyOn(documentTitleModule, 'getDocumentTitle');

  await pressButton(app, 'Edit');
  await typeText(app, 'Number', 'V-2');
  await saveDocumentForm(app);
  await pressBackButton(app);
  await app.findByRole('button', { name: /V-2/ });

  const renderedNames = getDocumentTitle.mock.calls.map(([document]) => document.name);
  expect([...new Set(renderedNames)]).toEqual(['US crew visa']);
});

it('decrypts no image until a document is opened', async () => {
  // An upload decrypts the image to authenticate it, so this device has no MediaStore.
  const device = createTestDevice({ mediaStore: null });
  const decryptBytes = jest.spyOn(device.services.imageCipher, 'decryptBytes');
  const app = await renderHome({ device, documents: DOCUMENTS });

  await openTab(app, 'Vault');
  await app.findByText('3 documents');
  expect(decryptBytes).not.toHaveBeenCalled();

  await pressButton(app, /Hộ chiếu/);
  await waitUntil(() => decryptBytes.mock.calls.length > 0);
  expect(decryptBytes).toHaveBeenCalledTimes(1);
});
