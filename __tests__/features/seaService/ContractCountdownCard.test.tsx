import { readStoredVoyages } from '../../support/deviceVault';
import { renderHome } from '../../support/renderHome';
import { buildActiveVoyage, getDateInDays } from '../../support/seaServiceFlows';
import { pickDate } from '../../support/userActions';

function renderOverdueContract() {
  return renderHome({ voyages: [buildActiveVoyage({ remainingDays: -5 })] });
}

it('is hidden when the active voyage has no plannedSignOff', async () => {
  const app = await renderHome({ voyages: [{ ...buildActiveVoyage(), plannedSignOff: null }] });
  await app.findByText('101 days');

  expect(app.queryByText('Current contract')).toBeNull();
});

it('prompts for the end date of an overdue contract', async () => {
  const app = await renderOverdueContract();

  expect(await app.findByText('Signed off or extended?')).toBeOnTheScreen();
});

it('resumes the countdown after an extension', async () => {
  const app = await renderOverdueContract();

  await pickDate(app, 'Extend', getDateInDays(20));

  expect(await app.findByText('20 days left')).toBeOnTheScreen();
});

it('saves the picked sign-off date', async () => {
  const app = await renderOverdueContract();

  await pickDate(app, 'Sign off', getDateInDays(-2));
  await app.findByText(/^Signed off on/);

  expect(await readStoredVoyages(app)).toMatchObject([{ signOff: getDateInDays(-2) }]);
});
