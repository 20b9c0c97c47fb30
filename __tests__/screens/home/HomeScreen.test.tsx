import { renderScanReadyHome } from '../../support/documentFlows';
import { openTab, pressButton, pressControl, typeText } from '../../support/userActions';

it('offers the first document and the first voyage in an empty vault', async () => {
  const app = await renderScanReadyHome();

  expect(app.getByRole('button', { name: 'Add your first document' })).toBeVisible();
  expect(app.getByRole('button', { name: 'Log a voyage' })).toBeVisible();
});

it('updates a status when the date changes, without a restart', async () => {
  const app = await renderScanReadyHome({ documents: [{ expiryDate: '2025-09-01' }] });
  const { clock, appLifecycle } = app.device.services;
  await app.findByText('Expires today');

  appLifecycle.setState('inactive');
  clock.setTime(new Date(2025, 8, 2));
  appLifecycle.setState('active');

  expect(await app.findByText('Expired')).toBeVisible();
});

it('marks only the documents that expire before the planned sign-off', async () => {
  const app = await renderScanReadyHome({
    voyages: [{ signOn: '2025-08-01', signOff: null, plannedSignOff: '2026-02-01' }],
    documents: [
      { name: 'Crew visa', expiryDate: '2026-01-31' },
      { name: 'Passport', expiryDate: '2026-02-01' },
    ],
  });

  expect(app.getByRole('button', { name: /Expires before sign-off/ })).toHaveTextContent(
    /Crew visa/,
  );
});

it('shows a non-blocking banner when notifications are denied', async () => {
  const app = await renderScanReadyHome({
    notificationPermission: 'denied',
    documents: [{ name: 'Passport' }],
  });

  expect(await app.findByText(/Notifications are off/)).toBeVisible();
  expect(app.getByText('Passport')).toBeVisible();
});

it('lists five documents and counts the others that expire before the planned sign-off', async () => {
  const app = await renderScanReadyHome({
    voyages: [{ signOn: '2025-08-01', signOff: null, plannedSignOff: '2026-02-01' }],
    documents: Array.from({ length: 7 }, () => ({ name: 'Crew visa', expiryDate: '2026-01-15' })),
  });

  expect(app.getAllByText('Crew visa')).toHaveLength(5);
  expect(app.getByText('2 more documents expire before sign-off.')).toBeVisible();
});

describe('with six expired documents', () => {
  const documents = [
    ...[1, 2, 3, 4, 5, 6].map((month) => ({
      name: `Visa ${month}`,
      expiryDate: `2025-0${month}-15`,
    })),
    { name: 'Passport', expiryDate: '2025-09-20' },
  ];

  it('still lists the document that expires next', async () => {
    const app = await renderScanReadyHome({ documents });

    expect(app.getByText('Passport')).toBeVisible();
  });

  it('lists the two that expired last and counts the others', async () => {
    const app = await renderScanReadyHome({ documents });

    expect(app.getAllByText(/^Visa/).map(({ props }) => props.children)).toEqual([
      'Visa 5',
      'Visa 6',
    ]);
    expect(app.getByText('4 more documents have expired.')).toBeVisible();
  });

  it('links to the expired documents regardless of an earlier search', async () => {
    const app = await renderScanReadyHome({ documents });
    await pressButton(app, 'Review');
    await pressControl(app, 'radio', 'All');
    await typeText(app, 'Search name or number', 'passport');
    await openTab(app, 'Home');

    await pressButton(app, 'Review');

    expect(await app.findAllByText(/^Visa \d/)).toHaveLength(6);
    expect(app.queryByText('Passport')).toBeNull();
  });
});

it('asks for the sign-off of an earlier voyage that is still open', async () => {
  const app = await renderScanReadyHome({
    voyages: [
      { vesselName: 'Halden Bay', signOn: '2024-03-01', signOff: null, plannedSignOff: null },
      { vesselName: 'Istros Delta', signOn: '2025-08-01', signOff: null, plannedSignOff: null },
    ],
  });

  expect(app.getByText(/Halden Bay/)).toBeVisible();
});

it('counts an earlier open voyage only until the next sign-on', async () => {
  const app = await renderScanReadyHome({
    voyages: [
      { signOn: '2024-03-01', signOff: null },
      { signOn: '2024-09-01', signOff: '2024-09-10' },
      { signOn: '2025-08-01', signOff: null },
    ],
  });

  expect(app.getByRole('button', { name: /Sea time/ })).toHaveTextContent(/226 days/);
});
