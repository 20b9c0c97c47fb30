import { renderHome } from '../support/renderHome';
import { buildActiveVoyage } from '../support/seaServiceFlows';

it('shows 100 days left and 50% halfway through a 200-day contract', async () => {
  const app = await renderHome({
    voyages: [buildActiveVoyage({ elapsedDays: 100, remainingDays: 100 })],
  });

  expect(await app.findByText('100 days left')).toBeOnTheScreen();
  expect(app.getByText('50%')).toBeOnTheScreen();
  expect(app.getByRole('progressbar', { name: 'Current contract' })).toHaveAccessibilityValue({
    now: 50,
  });
});
