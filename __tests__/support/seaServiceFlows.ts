import { addDaysToDate } from '../../src/lib/dates/dateArithmetic';
import { toLocalIsoDate } from '../../src/lib/dates/localDate';
import { renderHome } from './renderHome';
import { openTab, pickDate, pressButton, selectOption, typeText } from './userActions';

export function getDateInDays(dayCount) {
  return addDaysToDate(toLocalIsoDate(new Date()), dayCount);
}

export function buildActiveVoyage({ elapsedDays = 100, remainingDays = 100 } = {}) {
  return {
    vesselName: 'Nordic Aurora',
    rank: 'secondOfficer',
    signOn: getDateInDays(-elapsedDays),
    signOff: null,
    plannedSignOff: getDateInDays(remainingDays),
  };
}

export async function renderSeaService(options = {}) {
  const app = await renderHome(options);
  await openTab(app, 'Sea service');
  return app;
}

export async function fillNewVoyage(app, { signOn, signOff = null }) {
  await pressButton(app, 'Log a voyage');
  await typeText(app, 'Vessel name', 'Pacific Meridian');
  await selectOption(app, 'Vessel type', 'Bulk carrier');
  await selectOption(app, 'Flag', 'Panama');
  await selectOption(app, 'Rank', 'Third Officer');
  await pickDate(app, 'Sign-on date', signOn);
  if (signOff) await pickDate(app, 'Sign-off date', signOff);
}
