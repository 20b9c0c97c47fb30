import { buildActiveVoyage, renderSeaService } from '../../support/seaServiceFlows';
import { pressButton, selectOption } from '../../support/userActions';

let app;

beforeEach(async () => {
  app = await renderSeaService({ voyages: [{}, buildActiveVoyage()] });
  await pressButton(app, 'Toward Chief Officer');
});

it('shows the note on the applicable regulation', async () => {
  expect(await app.findByText(/Regulation II\/2.*Your flag state decides/)).toBeOnTheScreen();
});

it('shows when the current contract reaches the requirement', async () => {
  expect(await app.findByText(/^You reach it on .+, during this contract/)).toBeOnTheScreen();
});

it('shows progress toward the picked target rank', async () => {
  await selectOption(app, 'Target rank', 'Master');

  expect(await app.findByText('382 by sign-off')).toBeOnTheScreen();
  // The card and the route's only condition show the same figures.
  expect(app.getAllByText('282 of 1,080 days')).toHaveLength(2);
});

it('shows the revalidation standing', async () => {
  expect(await app.findByText('Enough sea time')).toBeOnTheScreen();
});
