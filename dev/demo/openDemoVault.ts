import { createUuid } from '../../src/lib/crypto/createUuid';
import { generateDataKey, unwrapDataKey, wrapDataKey } from '../../src/lib/session/keyWrapping';
import type { AppServices } from '../../src/services/AppServices';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import { createAccountStore } from '../../src/store/accountStore';
import { createEnvironmentStore } from '../../src/store/environmentStore';
import { createImageStore } from '../../src/store/imageStore';
import { createPreferencesStore } from '../../src/store/preferencesStore';
import { createRecordStore } from '../../src/store/recordStore';
import { createSyncStore } from '../../src/store/syncStore';
import { createSignedInClient } from '../backend/emulatorClient';
import { createFakeMediaStore } from '../FakeMediaStore';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { DEMO_RECOVERY_CODE } from './demoLogin';

async function findOrCreateDataKey({ remoteVault, random }: AppServices, uid: string) {
  const parameters = { uid, recoveryCode: DEMO_RECOVERY_CODE, onProgress: () => {} };
  const vaultKey =
    (await remoteVault.getVaultKey(uid)) ??
    (await remoteVault.createVaultKey(
      uid,
      await wrapDataKey(generateDataKey(random), parameters, random),
    ));
  const dataKey = await unwrapDataKey(vaultKey, parameters);
  if (!dataKey) throw new Error(`The vault of account ${uid} has a different recovery code`);
  return { dataKey, wrappedKey: vaultKey.wrappedKey };
}

/** Signs `email` in on an in-memory device and returns its stores, which have not synced yet. */
export async function openDemoVault(email: string) {
  const client = await createSignedInClient(email);
  const services: AppServices = {
    ...createFakeDeviceServices(),
    ...createFirebaseServices(client),
    mediaStore: createFakeMediaStore(client),
    billing: null,
    push: null,
  };
  const keys = await findOrCreateDataKey(services, client.uid);
  const context = {
    services,
    appStores: {
      environment: createEnvironmentStore(services),
      preferences: createPreferencesStore(services),
    },
    vaultSession: { ...keys, uid: client.uid, email, deviceId: createUuid(services.random) },
  };
  const records = createRecordStore(context);
  const images = createImageStore(context, { records });
  const sync = createSyncStore(context, { records, images, account: createAccountStore(context) });
  await records.getState().loadRecords();

  /** Syncs the records and the images, and rejects unless both are complete. */
  async function syncVault(): Promise<void> {
    await sync.getState().requestSync();
    await images.getState().transferImages();
    const { status } = sync.getState();
    const { pendingUploadCount } = images.getState();
    if (status !== 'synced' || pendingUploadCount > 0) {
      throw new Error(`Sync ended with status ${status} and ${pendingUploadCount} pending uploads`);
    }
  }

  return { uid: client.uid, records, images, syncVault };
}
