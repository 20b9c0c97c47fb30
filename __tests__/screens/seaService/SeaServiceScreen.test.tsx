import { buildActiveVoyage, renderSeaService } from '../../support/seaServiceFlows';
import { pressButton, pressControl, typeText } from '../../support/userActions';
import { createExpiredAccount } from '../../support/vaultAccount';
import { waitForSharedFile } from '../../support/waitForSharedFile';

it('lists voyages newest first', async () => {
  const app = await renderSeaService({
    voyages: [2023, 2025, 2024].map((year) => ({
      vesselName: `Vessel ${year}`,
      signOn: `${year}-01-01`,
      signOff: `${year}-06-30`,
    })),
  });

  const titles = await app.findAllByText(/^Vessel \d+$/);

  expect(titles.map((title) => title.props.children)).toEqual([
    'Vessel 2025',
    'Vessel 2024',
    'Vessel 2023',
  ]);
});

it.each([
  ['By rank', 'Third Officer'],
  ['By vessel type', 'Container'],
])('shows a bar with months and days under %s', async (viewName, groupName) => {
  const app = await renderSeaService({ voyages: [{}] });

  await pressControl(app, 'radio', viewName);

  expect(await app.findByRole('progressbar', { name: groupName })).toBeOnTheScreen();
  expect(app.getByText('6 months 1 day')).toBeOnTheScreen();
});

describe('after the trial', () => {
  let app;

  beforeEach(async () => {
    const account = await createExpiredAccount();
    app = await renderSeaService({ account, voyages: [buildActiveVoyage()] });
  });

  it('locks new voyages', async () => {
    await pressButton(app, 'Log a voyage');

    expect(await app.findByText('Subscribe to add new records')).toBeOnTheScreen();
  });

  it('locks the import', async () => {
    await pressButton(app, 'More actions');
    await pressButton(app, 'Import a spreadsheet');

    expect(await app.findByText('Subscribe to add new records')).toBeOnTheScreen();
  });

  it('allows editing', async () => {
    await pressButton(app, 'Nordic Aurora');
    await typeText(app, 'Vessel name', 'Nordic Star');
    await pressButton(app, 'Save');

    expect(await app.findByText('Nordic Star')).toBeOnTheScreen();
  });

  it('allows the CSV export', async () => {
    await pressButton(app, 'More actions');
    await pressButton(app, 'Export as a spreadsheet');
    const sharedFile = await waitForSharedFile(app);

    expect(new TextDecoder().decode(sharedFile.bytes)).toContain(
      'Nordic Aurora,,Container,Malta,Second Officer',
    );
  });
});
