import { CallableError } from '../../../src/lib/callables/CallableError';
import { listServerDocuments, readServerDocument } from '../../support/backend/serverData';
import { listDocumentNames } from '../../support/dataTransfer';
import { loadDeviceVault, uploadDeviceVault } from '../../support/deviceVault';
import { provisionDevice } from '../../support/provisionDevice';
import { renderApp } from '../../support/renderApp';
import { confirmAccountDeletion, openSetting } from '../../support/settingsFlows';
import { pressButton } from '../../support/userActions';

const DOCUMENT = { name: 'ENG1', expiryDate: '2099-01-01', pages: [new Uint8Array([1, 2, 3])] };

async function renderDeleteAccount() {
  const provisioned = await provisionDevice({ documents: [DOCUMENT] });
  await uploadDeviceVault(provisioned.device);
  const app = { ...(await renderApp(provisioned.device)), ...provisioned };
  await app.findByText(/^Backed up/);
  await openSetting(app, 'Delete account');
  return app;
}

function findWelcome(app) {
  return app.findByLabelText('E-mail');
}

function readRemoteImage(account, { imageIds }) {
  return account.callFunction('accessFakeMedia', { operation: 'get', id: imageIds[0] });
}

function failNextDeleteAccountCall({ cloudFunctions }, { isDelivered }) {
  const { callFunction } = cloudFunctions;
  const spy = jest
    .spyOn(cloudFunctions, 'callFunction')
    .mockImplementation(async (name, request) => {
      if (name !== 'deleteAccount') return callFunction(name, request);
      spy.mockRestore();
      if (isDelivered) await callFunction(name, request);
      throw new CallableError(name, 'timeout');
    });
}

describe('DeleteAccountScreen', () => {
  it('deletes the account, records and images on the server', async () => {
    const app = await renderDeleteAccount();

    await confirmAccountDeletion(app);

    await findWelcome(app);
    expect(await readServerDocument(`users/${app.account.uid}`)).toBeFalsy();
    expect(await listServerDocuments(`users/${app.account.uid}/documents`)).toEqual([]);
    expect(await readRemoteImage(app.account, app.documents[0])).toEqual({});
  });

  it('erases the records, files, keys and alerts on the phone', async () => {
    const app = await renderDeleteAccount();
    const { keyValueStorage, secureStorage, fileStorage, notifications } = app.device.services;

    await confirmAccountDeletion(app);

    await findWelcome(app);
    const keys = [
      ...keyValueStorage.entries.keys(),
      ...secureStorage.entries.keys(),
      ...fileStorage.files.keys(),
    ];
    expect(keys.filter((key) => key.includes(app.account.uid))).toEqual([]);
    expect(notifications.listScheduled()).toEqual([]);
  });

  it('deletes an image that another phone uploaded since the last sync', async () => {
    const app = await renderDeleteAccount();
    const otherInstallation = await provisionDevice({
      account: app.account,
      documents: [DOCUMENT],
    });
    await uploadDeviceVault(otherInstallation.device);

    await confirmAccountDeletion(app);

    await findWelcome(app);
    expect(await readRemoteImage(app.account, otherInstallation.documents[0])).toEqual({});
  });

  it('deletes nothing when re-authentication fails', async () => {
    const app = await renderDeleteAccount();
    app.device.services.deviceAuthenticator.result = 'failure';

    await confirmAccountDeletion(app);

    await app.findByRole('button', { name: 'Delete my account', disabled: false });
    expect(await listServerDocuments(`users/${app.account.uid}/documents`)).toHaveLength(1);
  });

  it('is disabled with an explanation while offline', async () => {
    const app = await renderDeleteAccount();

    app.device.services.connectivity.setOnline(false);

    await app.findByText(/Connect to delete your account/);
    expect(app.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it.each([
    [
      'a failed image removal',
      ({ mediaStore }) =>
        jest
          .spyOn(mediaStore, 'remove')
          .mockRejectedValueOnce(new CallableError('remove', 'timeout')),
    ],
    ['a lost request', (services) => failNextDeleteAccountCall(services, { isDelivered: false })],
    ['a lost response', (services) => failNextDeleteAccountCall(services, { isDelivered: true })],
  ])('completes on a retry after %s', async (_description, injectFailure) => {
    const app = await renderDeleteAccount();
    injectFailure(app.device.services);
    await confirmAccountDeletion(app);
    await app.findByText('The deletion didn’t finish');
    expect(listDocumentNames(await loadDeviceVault(app.device))).toEqual(['ENG1']);

    await confirmAccountDeletion(app);

    await findWelcome(app);
    expect(await readServerDocument(`users/${app.account.uid}`)).toBeFalsy();
  });

  it('erases only the local vault when the sign-in is lost', async () => {
    const app = await renderDeleteAccount();
    await app.device.services.authentication.signOut();
    await confirmAccountDeletion(app);

    await pressButton(app, 'Erase this phone’s vault');
    await app.findByText(/This erases the vault on this phone/);
    await pressButton(app, 'Erase this phone’s vault');

    await findWelcome(app);
    expect(app.device.services.fileStorage.files.size).toBe(0);
    expect(await listServerDocuments(`users/${app.account.uid}/documents`)).toHaveLength(1);
  });
});
