import { renderHome } from '../support/renderHome';
import { openTab, pressButton } from '../support/userActions';
import { waitForSharedFile } from '../support/waitForSharedFile';

it('opens the share sheet with a PDF that lists 2 voyages and 3 documents, offline', async () => {
  const app = await renderHome({
    profile: { displayName: 'Arnel Salonga' },
    documents: [
      { name: 'Passport', category: 'passport', number: 'P1234567A' },
      { name: 'Advanced Fire Fighting', category: 'stcw', number: 'AFF-22-0917' },
      { name: 'Yellow fever', category: 'medical', number: 'YF-88213' },
    ].map((fields) => ({ ...fields, expiryDate: '2099-01-01' })),
    voyages: [
      { vesselName: 'Baltic Trader' },
      { vesselName: 'Pacific Meridian', signOn: '2025-08-01', signOff: '2025-12-01' },
    ],
  });
  app.device.services.connectivity.setOnline(false);

  await openTab(app, 'Sea service');
  await pressButton(app, 'Build my CV');
  await pressButton(app, 'Export PDF');

  const sharedFile = await waitForSharedFile(app);
  expect(sharedFile).toMatchObject({
    fileName: 'CV - Arnel Salonga.pdf',
    mimeType: 'application/pdf',
  });
  // The fake printer's output contains the HTML that it received.
  const content = Buffer.from(sharedFile.bytes).toString();
  const expectedTexts = [
    ...app.documents.flatMap(({ name, number }) => [name, number]),
    ...app.voyages.map(({ vesselName }) => vesselName),
  ];
  expect(expectedTexts.filter((text) => !content.includes(text))).toEqual([]);
});
