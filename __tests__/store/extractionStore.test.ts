import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { CallableError } from '../../src/lib/callables/CallableError';
import { createAppStores } from '../../src/store/createAppStores';
import { saveDocumentFields } from '../../src/store/documents/saveDocumentFields';
import { createScannedDocument, replaceScan } from '../../src/store/documents/saveScan';
import { buildExtractionResult } from '../support/buildExtractionResult';
import { loadOfflineStores } from '../support/loadOfflineStores';

const SCAN = { mimeType: 'image/jpeg', files: [Uint8Array.of(1)] };
const RESULT = buildExtractionResult({ name: 'Passport', expiryDate: '2030-01-01' });
const TYPED_FIELDS = { name: 'My passport', expiryDate: '2031-01-01' };
const SERVER_ERROR = new CallableError('extractDocument', 'serverError');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createQueuedScan() {
  const callFunction = jest.fn().mockResolvedValue(RESULT);
  const services = { ...createFakeDeviceServices(), cloudFunctions: { callFunction } };
  const appStores = createAppStores(services);
  const stores = await loadOfflineStores(services, appStores);
  await stores.consent.getState().setAiConsent('granted');
  await createScannedDocument(stores, SCAN);
  const getDocument = () => stores.records.getState().documents[0];
  return { ...appStores, ...stores, callFunction, getDocument };
}

async function runQueue({ extraction }) {
  extraction.getState().startExtractionQueue();
  await jest.runAllTimersAsync();
}

function runDuringRequest({ callFunction }, action) {
  callFunction.mockImplementationOnce(async () => {
    await action();
    return RESULT;
  });
}

it.each([
  ['offline', 'environment', { isOnline: false }],
  ['noConsent', 'consent', { aiConsent: 'declined' }],
  ['dataSaver', 'preferences', { preferences: { isDataSaverEnabled: true } }],
  [
    'noEntitlement',
    'account',
    { account: { trialStart: '2020-01-01', serverTime: '2021-01-01', subscription: null } },
  ],
])('sends nothing while the status is %s', async (expectedStatus, storeName, state) => {
  const vault = await createQueuedScan();
  vault[storeName].setState(state);

  await runQueue(vault);

  expect(vault.extraction.getState().getScanStatus(vault.getDocument())).toBe(expectedStatus);
  expect(vault.callFunction).not.toHaveBeenCalled();
});

it('does not send a scan that another device queued', async () => {
  const vault = await createQueuedScan();
  vault.records.setState({ documents: [{ ...vault.getDocument(), deviceId: 'device-2' }] });

  await runQueue(vault);

  expect(vault.callFunction).not.toHaveBeenCalled();
});

it('overrides the data saver on forceExtraction', async () => {
  const vault = await createQueuedScan();
  await vault.preferences.getState().updatePreferences({ isDataSaverEnabled: true });
  await runQueue(vault);

  vault.extraction.getState().forceExtraction(vault.getDocument());
  await jest.runAllTimersAsync();

  expect(vault.getDocument().extractionResult).toEqual(RESULT);
});

it('retries a transient failure after a delay', async () => {
  const vault = await createQueuedScan();
  vault.callFunction.mockRejectedValueOnce(SERVER_ERROR);
  vault.extraction.getState().startExtractionQueue();

  await jest.advanceTimersByTimeAsync(2000);
  expect(vault.getDocument().extractionState).toBe('queued');

  await jest.advanceTimersByTimeAsync(3000);
  expect(vault.getDocument().extractionState).toBe('needsReview');
});

it('stops after five retries', async () => {
  const vault = await createQueuedScan();
  vault.callFunction.mockRejectedValue(SERVER_ERROR);

  await runQueue(vault);

  expect(vault.callFunction).toHaveBeenCalledTimes(6);
});

it('resumes on reconnect after the last retry', async () => {
  const vault = await createQueuedScan();
  vault.callFunction.mockRejectedValue(SERVER_ERROR);
  await runQueue(vault);

  vault.callFunction.mockResolvedValue(RESULT);
  vault.environment.setState({ isOnline: false });
  vault.environment.setState({ isOnline: true });
  await jest.runAllTimersAsync();

  expect(vault.getDocument().extractionState).toBe('needsReview');
});

it('resumes after the user has signed in again', async () => {
  const vault = await createQueuedScan();
  vault.callFunction.mockRejectedValue(new CallableError('extractDocument', 'notSignedIn'));
  await runQueue(vault);
  const serverTime = new Date().toISOString();

  vault.callFunction.mockResolvedValue(RESULT);
  vault.account.setState({ account: { trialStart: serverTime, serverTime, subscription: null } });
  await jest.runAllTimersAsync();

  expect(vault.getDocument().extractionState).toBe('needsReview');
});

it('stores a permanent failure without a retry', async () => {
  const vault = await createQueuedScan();
  vault.callFunction.mockRejectedValue(new CallableError('extractDocument', 'pdfDamaged'));

  await runQueue(vault);

  expect(vault.getDocument().extractionFailure).toBe('pdfDamaged');
  expect(vault.callFunction).toHaveBeenCalledTimes(1);
});

it('keeps the fields of a save that is concurrent with the response', async () => {
  const vault = await createQueuedScan();
  runDuringRequest(vault, () => void saveDocumentFields(vault, vault.getDocument(), TYPED_FIELDS));

  await runQueue(vault);

  expect(vault.getDocument()).toMatchObject({ ...TYPED_FIELDS, extractionResult: RESULT });
});

it('discards the result of a scan that was replaced during the request', async () => {
  const vault = await createQueuedScan();
  vault.callFunction.mockResolvedValue(buildExtractionResult({ name: 'Visa' }));
  runDuringRequest(vault, () => replaceScan(vault, SCAN, vault.getDocument().id));

  await runQueue(vault);

  expect(vault.getDocument().extractionResult.fields.name).toBe('Visa');
});

it('does not restore a document that was deleted during the request', async () => {
  const vault = await createQueuedScan();
  runDuringRequest(vault, () =>
    vault.records.getState().deleteRecord('document', vault.getDocument()),
  );

  await runQueue(vault);

  expect(vault.getDocument()).toBeUndefined();
});

it('does not send a scan that was completed manually before consent was granted', async () => {
  const vault = await createQueuedScan();
  await vault.consent.getState().setAiConsent('declined');
  await runQueue(vault);
  await saveDocumentFields(vault, vault.getDocument(), TYPED_FIELDS);

  await vault.consent.getState().setAiConsent('granted');
  await jest.runAllTimersAsync();

  expect(vault.callFunction).not.toHaveBeenCalled();
});
