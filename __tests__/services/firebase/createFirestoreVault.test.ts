import { createFirestoreVault } from '../../../src/services/firebase/createFirestoreVault';
import { RequestRefusedError } from '../../../src/services/interfaces/RemoteVault';
import { writeServerDocument } from '../../support/backend/serverData';
import { createTestAccount } from '../../support/backend/testAccount';
import { createEmulatorDevice } from '../../support/sync/emulatorDevices';
import { buildDocumentContents, syncInOrder } from '../../support/sync/memoryDevices';
import { defineRemoteVaultContract } from '../../support/sync/remoteVaultContract';

async function createSignedInVault() {
  const { uid, firestore } = await createTestAccount();
  return { uid, remoteVault: createFirestoreVault(firestore) };
}

describe('RemoteVault contract', () => {
  defineRemoteVaultContract(createSignedInVault);
});

it('rejects a write that the rules deny with RequestRefusedError', async () => {
  const { uid, remoteVault } = await createSignedInVault();
  const write = {
    path: `users/${uid}/documents/a`,
    ciphertext: 'A'.repeat(65_540),
    deleted: false,
  };

  await expect(remoteVault.runTransaction([], async () => [write])).rejects.toThrow(
    RequestRefusedError,
  );
});

it('restores 130 records on a second device', async () => {
  const account = await createTestAccount();
  const deviceA = await createEmulatorDevice(account, 'device-a');
  const deviceB = await createEmulatorDevice(account, 'device-b');
  await deviceA.records.createRecords('document', buildDocumentContents(130));

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.records.documents).toHaveLength(130);
});

it('restores a record whose deleted field was forged in Firestore', async () => {
  const account = await createTestAccount();
  const deviceA = await createEmulatorDevice(account, 'device-a');
  const deviceB = await createEmulatorDevice(account, 'device-b');
  const { id } = await deviceA.createDocument();
  await deviceA.syncVault();
  await writeServerDocument(`users/${account.uid}/documents/${id}`, { deleted: true });

  await deviceB.syncVault();

  expect(deviceB.records.documents).toMatchObject([{ id }]);
});
