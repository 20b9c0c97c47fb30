import { millisecondsInDay } from 'date-fns/constants';

import { readStoredVoyages } from '../../support/deviceVault';
import { pressBackButton } from '../../support/nativeHeader';
import {
  buildActiveVoyage,
  fillNewVoyage,
  getDateInDays,
  renderSeaService,
} from '../../support/seaServiceFlows';
import { pickDate, pressButton, returnToForeground, typeText } from '../../support/userActions';

async function openVoyage(overrides = {}) {
  const app = await renderSeaService({ voyages: [overrides] });
  await pressButton(app, app.voyages[0].vesselName);
  return app;
}

async function saveVoyage(app) {
  await pressButton(app, 'Save');
  await app.findByRole('heading', { name: 'Sea service' });
  return readStoredVoyages(app);
}

async function searchRank(app, query) {
  await pressButton(app, 'Rank');
  await typeText(app, 'Search', query);
}

it('marks each empty required field', async () => {
  const app = await renderSeaService();

  await pressButton(app, 'Log a voyage');
  await pressButton(app, 'Save');

  expect(await app.findAllByText('Fill this in.')).toHaveLength(5);
});

it('fills in the particulars of a vessel from an earlier voyage', async () => {
  const particulars = {
    vesselName: 'Baltic Trader',
    flag: 'MT',
    imo: '9319466',
    grossTonnage: 9981,
  };
  const app = await renderSeaService({ voyages: [particulars] });

  await pressButton(app, 'Log a voyage');
  await pickDate(app, 'Sign-on date', getDateInDays(0));
  await typeText(app, 'Vessel name', 'balt');
  await pressButton(app, 'Baltic Trader');

  expect(await saveVoyage(app)).toMatchObject([particulars, particulars]);
});

it('saves an IMO number after warning of its check digit', async () => {
  const app = await openVoyage();

  await typeText(app, 'IMO number', '8814274');
  await app.findByText(/may have a typo/);

  expect(await saveVoyage(app)).toMatchObject([{ imo: '8814274' }]);
});

it('finds a rank by its abbreviation', async () => {
  const app = await openVoyage();

  await searchRank(app, '2/O');

  expect(await app.findByRole('radio')).toHaveTextContent(/Second Officer/);
});

it('refuses a typed rank above the length limit', async () => {
  const app = await openVoyage();

  await searchRank(app, 'x'.repeat(61));
  await pressButton(app, /^Use “/);

  expect(await app.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

it('saves nothing when the user presses Edit in the overlap sheet', async () => {
  const app = await renderSeaService({ voyages: [{}] });

  await fillNewVoyage(app, { signOn: '2025-06-01', signOff: '2025-10-01' });
  await pressButton(app, 'Save');
  await pressButton(app, 'Edit');
  await app.findByDisplayValue('Pacific Meridian');

  expect(await readStoredVoyages(app)).toHaveLength(1);
});

it('accepts a second active voyage only after the first is signed off', async () => {
  const app = await renderSeaService({ voyages: [buildActiveVoyage()] });

  await fillNewVoyage(app, { signOn: getDateInDays(0) });
  await pressButton(app, 'Save');
  await app.findByText(/still signed on to Nordic Aurora/);
  await pickDate(app, 'Sign off', getDateInDays(-10));
  await app.findByText(/^Signed off on/);
  const voyages = await saveVoyage(app);

  expect(voyages.filter((voyage) => voyage.signOff === null)).toMatchObject([
    { vesselName: 'Pacific Meridian' },
  ]);
});

it('signs off without a separate save', async () => {
  const app = await openVoyage(buildActiveVoyage());

  await pickDate(app, 'Sign off', getDateInDays(0));
  await app.findByRole('heading', { name: 'Sea service' });

  expect(await readStoredVoyages(app)).toMatchObject([{ signOff: getDateInDays(0) }]);
});

it('keeps the typed values of a new voyage when the trial ends', async () => {
  const app = await renderSeaService();
  await pressButton(app, 'Log a voyage');
  await typeText(app, 'Vessel name', 'Baltic Trader');

  app.device.services.clock.advanceTime(15 * millisecondsInDay);
  await returnToForeground(app);

  expect(await app.findByLabelText('Vessel name')).toHaveDisplayValue('Baltic Trader');
});

it('deletes a voyage after confirmation', async () => {
  const app = await openVoyage();

  await pressButton(app, 'Delete voyage');
  await pressButton(app, 'Delete');

  expect(await app.findByText('No voyages yet')).toBeOnTheScreen();
});

it('requires confirmation before discarding an edit', async () => {
  const app = await openVoyage();

  await typeText(app, 'Company', 'Anglo');
  await pressBackButton(app);

  expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
});
