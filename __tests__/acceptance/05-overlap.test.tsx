import { fillNewVoyage, renderSeaService } from '../support/seaServiceFlows';
import { openTab, pressButton } from '../support/userActions';

it('warns of an overlap, then marks both voyages and counts 274 days', async () => {
  const app = await renderSeaService({
    voyages: [{ vesselName: 'Baltic Trader', signOn: '2025-01-01', signOff: '2025-06-30' }],
  });

  await fillNewVoyage(app, { signOn: '2025-06-01', signOff: '2025-10-01' });
  await pressButton(app, 'Save');

  expect(await app.findByRole('heading', { name: 'These dates overlap' })).toBeOnTheScreen();
  expect(app.getByText('Baltic Trader')).toBeOnTheScreen();
  expect(app.getByText('30 shared days · 1 Jun 2025 – 30 Jun 2025')).toBeOnTheScreen();

  await pressButton(app, 'Save anyway');

  expect(await app.findByText('274 days')).toBeOnTheScreen();
  expect(app.getAllByText('Overlap')).toHaveLength(2);

  await openTab(app, 'Home');

  expect(await app.findByRole('button', { name: 'Sea time' })).toHaveTextContent(/274 days/);
});
