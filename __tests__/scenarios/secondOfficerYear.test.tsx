import { waitFor } from '@testing-library/react-native';

import { buildDemoDocuments } from '../../dev/demo/demoDocuments';
import { buildDemoVoyages } from '../../dev/demo/demoVoyages';
import { addDaysToDate, countDaysBetween } from '../../src/lib/dates/dateArithmetic';
import { toLocalIsoDate } from '../../src/lib/dates/localDate';
import { getContent } from '../../src/lib/records/recordContent';
import { expireTrial } from '../support/backend/serverData';
import { createTestDevice } from '../support/createTestDevice';
import { loadDeviceVault, readStoredDocuments, uploadDeviceVault } from '../support/deviceVault';
import { capturePage, PAGE_BYTES, saveDocumentForm } from '../support/documentFlows';
import { mockKeyDerivation } from '../support/mockKeyDerivation';
import { pressBackButton } from '../support/nativeHeader';
import { provisionDevice } from '../support/provisionDevice';
import { renderApp } from '../support/renderApp';
import { findHome, restoreVault } from '../support/sessionFlows';
import { pickDate, pressButton } from '../support/userActions';

const DEPARTURE_DATE = toLocalIsoDate(new Date());
const RETURN_TIME = new Date(`${addDaysToDate(DEPARTURE_DATE, 270)}T12:00`);
const RENEWED_EXPIRY_DATE = addDaysToDate(DEPARTURE_DATE, 730);
const NO_VENDORS = { billing: null, mediaStore: null, push: null };

beforeEach(() => mockKeyDerivation());

/** Backs up 38 documents and 14 contracts during the trial, then opens the app offline. */
async function renderAtDeparture(serviceOverrides = {}) {
  const device = createTestDevice(serviceOverrides);
  const { account } = await provisionDevice({ device, aiConsent: 'granted' });
  const { records, images } = await loadDeviceVault(device);
  await records.getState().importRecords({
    documents: await buildDemoDocuments(DEPARTURE_DATE, () =>
      images.getState().saveImage(PAGE_BYTES),
    ),
    voyages: buildDemoVoyages(DEPARTURE_DATE),
    profile: null,
  });
  await uploadDeviceVault(device);
  device.services.connectivity.setOnline(false);
  device.services.camera.setPermission('granted');
  const app = await renderApp(device);
  await findHome(app);
  return { ...app, account };
}

async function restartAfterNineMonths(app) {
  await expireTrial(app.account.uid);
  app.device.services.clock.setTime(RETURN_TIME);
  const restartedApp = await app.restart();
  await findHome(restartedApp);
  return { ...restartedApp, account: app.account };
}

/** Scans the new medical offline during the trial, and types its date nine months later. */
async function renewMedicalOffline() {
  const departureApp = await renderAtDeparture();
  await pressButton(departureApp, /^Seafarer Medical Certificate/);
  await pressButton(departureApp, 'Renew');
  await capturePage(departureApp);
  await pressButton(departureApp, 'Continue');
  await departureApp.findByRole('button', { name: 'Save' });

  const app = await restartAfterNineMonths(departureApp);
  const [{ predecessorId }] = (await readStoredDocuments(app)).filter(
    (document) => document.predecessorId !== null && document.extractionState === 'queued',
  );
  app.device.services.notifications.tapNotification(predecessorId);
  await pressButton(app, 'Finish the renewal');
  await pickDate(app, 'Expiry date', RENEWED_EXPIRY_DATE);
  await saveDocumentForm(app);
  return { ...app, predecessorId };
}

async function readVaultContent({ device }) {
  const { documents, voyages } = (await loadDeviceVault(device)).records.getState();
  return new Map([...documents, ...voyages].map((record) => [record.id, getContent(record)]));
}

it('shows the next expiry on Home after nine months offline', async () => {
  const app = await restartAfterNineMonths(await renderAtDeparture());
  const documents = await readStoredDocuments(app);
  const { expiryDate } = documents.find(({ name }) => name === 'Advanced Oil Tanker Training');
  // 16 or 17, depending on the number of leap days within the certificate's validity.
  const dayCount = countDaysBetween(toLocalIsoDate(RETURN_TIME), expiryDate);

  expect(app.getByRole('button', { name: new RegExp(`In ${dayCount} days`) })).toHaveTextContent(
    /Advanced Oil Tanker/,
  );
});

it('has alerts scheduled at departure that reach beyond the nine months', async () => {
  const { device } = await renderAtDeparture();

  const { listScheduled } = device.services.notifications;
  await waitFor(() => expect(listScheduled()).toHaveLength(60));
  expect(listScheduled().at(-1).fireAt.getTime()).toBeGreaterThan(RETURN_TIME.getTime());
});

it('completes a renewal offline after the trial has ended', async () => {
  const app = await renewMedicalOffline();

  const documents = await readStoredDocuments(app);
  expect(
    documents.filter(
      ({ name, archivedAt }) => name === 'Seafarer Medical Certificate' && !archivedAt,
    ),
  ).toMatchObject([{ expiryDate: RENEWED_EXPIRY_DATE, predecessorId: app.predecessorId }]);
});

it('restores the offline changes on a new phone without a subscription', async () => {
  const app = await renewMedicalOffline();
  await pressBackButton(app);
  app.device.services.connectivity.setOnline(true);
  await app.findByText('Backed up');
  const newApp = await renderApp();

  await restoreVault(newApp, app.account);

  const restoredContent = await readVaultContent(newApp);
  expect(restoredContent.size).toBe(39 + 14);
  expect(restoredContent).toEqual(await readVaultContent(app));
});

it('restores every record without a billing, media or push vendor', async () => {
  const app = await renderAtDeparture(NO_VENDORS);
  const newApp = await renderApp(createTestDevice(NO_VENDORS));

  await restoreVault(newApp, app.account);

  expect(await readVaultContent(newApp)).toEqual(await readVaultContent(app));
});
