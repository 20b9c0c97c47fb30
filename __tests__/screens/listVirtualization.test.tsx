import { addDaysToDate } from '../../src/lib/dates/dateArithmetic';
import { formatVoyageCsv } from '../../src/lib/voyageCsv/formatVoyageCsv';
import { buildVoyageContent } from '../support/builders';
import { renderOfflineHome } from '../support/renderHome';
import { openTab, pressButton } from '../support/userActions';

const RECORD_COUNT = 200;
const MAX_MOUNTED_ROW_COUNT = 50;

const documents = Array.from({ length: RECORD_COUNT }, (_, index) => ({
  name: `Record ${index}`,
  category: 'other',
}));
const voyages = Array.from({ length: RECORD_COUNT }, (_, index) => {
  const signOn = addDaysToDate('2020-01-01', index);
  return buildVoyageContent({ vesselName: `Record ${index}`, signOn, signOff: signOn });
});

async function expectBoundedRowCount(app) {
  const mountedRows = await app.findAllByText(/Record \d+/);
  expect(mountedRows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
}

it('virtualizes the vault list', async () => {
  const app = await renderOfflineHome({ documents });

  await openTab(app, 'Vault');

  await expectBoundedRowCount(app);
});

it('virtualizes the list of copies to share', async () => {
  const app = await renderOfflineHome({
    documents: documents.map((document) => ({ ...document, pages: [Uint8Array.of(1)] })),
  });

  await openTab(app, 'Vault');
  await pressButton(app, 'Share copies');

  await expectBoundedRowCount(app);
});

it('virtualizes the readiness list', async () => {
  const plannedContract = {
    signOn: '2090-07-01',
    contractMonths: 6,
    rank: null,
    vesselType: null,
    flag: null,
  };
  const app = await renderOfflineHome({ documents, profile: { plannedContract } });

  await pressButton(app, /Next sign-on/);

  await expectBoundedRowCount(app);
});

it('virtualizes the voyage list', async () => {
  const app = await renderOfflineHome({ voyages });

  await openTab(app, 'Sea service');

  await expectBoundedRowCount(app);
});

it('virtualizes the CV preview', async () => {
  const app = await renderOfflineHome({ voyages });

  await openTab(app, 'Sea service');
  await pressButton(app, 'Build my CV');

  await expectBoundedRowCount(app);
});

it('virtualizes the CSV import preview', async () => {
  const app = await renderOfflineHome();
  app.device.services.filePicker.queueFile('Voyages.csv', Buffer.from(formatVoyageCsv(voyages)));

  await openTab(app, 'Sea service');
  await pressButton(app, 'Import a spreadsheet');
  await pressButton(app, 'Choose a CSV file');

  await expectBoundedRowCount(app);
});
