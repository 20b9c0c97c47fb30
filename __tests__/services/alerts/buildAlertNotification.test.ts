import { planAlerts } from '../../../src/lib/alerts/planAlerts';
import { createTranslator } from '../../../src/lib/localization/createTranslator';
import { buildAlertNotification } from '../../../src/services/alerts/buildAlertNotification';
import { buildDocument } from '../../support/builders';

const document = buildDocument({ name: 'Passport', number: 'P1234567', expiryDate: '2028-06-01' });
const [alert] = planAlerts([document], new Date(2027, 0, 8));
const notification = buildAlertNotification(alert, createTranslator('en'));

it('states the name and the expiry date but not the number', () => {
  expect(notification).toMatchObject({
    title: 'Passport',
    body: 'Expires in 90 days, on 1 Jun 2028.',
  });
});

it.each([
  ['name', { documentName: 'Old passport' }, 'en'],
  ['time', { fireAt: new Date(2028, 0, 1) }, 'en'],
  ['language', {}, 'vi'],
])('has another id after a change of the %s', (_description, changes, language) => {
  const changedNotification = buildAlertNotification(
    { ...alert, ...changes },
    createTranslator(language),
  );

  expect(changedNotification.id).not.toBe(notification.id);
});

it.each([
  [15, []],
  [16, [59]],
])(
  'with %i documents, asks to open the app in the alerts at %j',
  (documentCount, expectedIndexes) => {
    const documents = Array.from({ length: documentCount }, () => buildDocument());
    const translator = createTranslator('en');

    const bodies = planAlerts(documents, new Date(2027, 0, 8)).map(
      (plannedAlert) => buildAlertNotification(plannedAlert, translator).body,
    );

    expect(bodies.flatMap((body, index) => (body.includes('Open Keelbook') ? index : []))).toEqual(
      expectedIndexes,
    );
  },
);
