import { planAlerts } from '../../../src/lib/alerts/planAlerts';
import { addDaysToDate } from '../../../src/lib/dates/dateArithmetic';
import { buildDocument } from '../../support/builders';
import { changeTimeZone } from '../../support/changeTimeZone';

const CURRENT_TIME = new Date(2027, 0, 8, 12);

function planOffsets(overrides, currentTime = CURRENT_TIME) {
  return planAlerts([buildDocument(overrides)], currentTime).map((alert) => alert.daysBeforeExpiry);
}

it('plans the window start, 30 days, 7 days and the expiry date at 09:00 local time', () => {
  const document = buildDocument({ expiryDate: '2027-06-01', alertWindowDays: 90 });

  expect(planAlerts([document], CURRENT_TIME).map(({ fireAt }) => fireAt)).toEqual([
    new Date(2027, 2, 3, 9),
    new Date(2027, 4, 2, 9),
    new Date(2027, 4, 25, 9),
    new Date(2027, 5, 1, 9),
  ]);
});

it('plans 09:00 in the new time zone, on both sides of a daylight-saving change', () => {
  changeTimeZone('America/Los_Angeles');
  const document = buildDocument({ expiryDate: '2027-03-14', alertWindowDays: 30 });

  expect(planAlerts([document], CURRENT_TIME).map(({ fireAt }) => fireAt.toISOString())).toEqual([
    '2027-02-12T17:00:00.000Z',
    '2027-03-07T17:00:00.000Z',
    '2027-03-14T16:00:00.000Z',
  ]);
});

it.each([30, 7])('merges a %i-day window with the fixed alert of that day', (alertWindowDays) => {
  expect(planOffsets({ alertWindowDays })).toEqual([30, 7, 0]);
});

it('skips the alerts whose time has passed', () => {
  expect(planOffsets({ expiryDate: '2027-01-28' })).toEqual([7, 0]);
});

it('includes the alert of the current date before 09:00', () => {
  expect(planOffsets({ expiryDate: '2027-01-08' }, new Date(2027, 0, 8, 8, 59))).toEqual([0]);
});

it('skips the alert of the current date from 09:00', () => {
  expect(planOffsets({ expiryDate: '2027-01-08' }, new Date(2027, 0, 8, 9))).toEqual([]);
});

it.each([
  ['an archived document', { archivedAt: '2027-01-01T00:00:00.000Z' }],
  ['a document with no expiry', { noExpiry: true, expiryDate: null }],
  ['an unconfirmed scan', { expiryDate: null }],
])('plans no alert for %s', (_description, overrides) => {
  expect(planOffsets(overrides)).toEqual([]);
});

it('returns the nearest 60 alerts', () => {
  const documents = Array.from({ length: 20 }, (_value, index) =>
    buildDocument({ expiryDate: addDaysToDate('2028-01-01', 100 * index) }),
  );

  const alerts = planAlerts([...documents].reverse(), CURRENT_TIME);

  expect(alerts.map(({ documentId }) => documentId)).toEqual(
    documents.slice(0, 15).flatMap(({ id }) => [id, id, id, id]),
  );
});

it('selects the same alerts within the limit for any order of documents', () => {
  const documents = Array.from({ length: 25 }, () => buildDocument());

  expect(planAlerts([...documents].reverse(), CURRENT_TIME)).toEqual(
    planAlerts(documents, CURRENT_TIME),
  );
});
