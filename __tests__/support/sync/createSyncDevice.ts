import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createAccountStore } from '../../../src/store/accountStore';
import { createEnvironmentStore } from '../../../src/store/environmentStore';
import { createImageStore } from '../../../src/store/imageStore';
import { createPreferencesStore } from '../../../src/store/preferencesStore';
import { createRecordStore } from '../../../src/store/recordStore';
import { createSyncStore } from '../../../src/store/syncStore';
import { buildDocumentContent } from '../builders';
import { registerCleanup } from '../cleanupTasks';

/** The real record, image and sync stores, without screens, on an in-memory device. */
export async function createSyncDevice(vaultSession, serviceOverrides) {
  const services = { ...createFakeDeviceServices(), ...serviceOverrides };
  const appStores = {
    environment: createEnvironmentStore(services),
    preferences: createPreferencesStore(services),
  };
  const context = { services, appStores, vaultSession };

  async function loadStores() {
    const records = createRecordStore(context);
    const images = createImageStore(context, { records });
    const sync = createSyncStore(context, {
      records,
      images,
      account: createAccountStore(context),
    });
    await Promise.all([records.getState().loadRecords(), sync.getState().loadSyncState()]);
    return { records, images, sync };
  }

  let stores = await loadStores();
  const device = {
    services,
    appStores,
    vaultSession,
    get records() {
      return stores.records.getState();
    },
    get images() {
      return stores.images.getState();
    },
    get sync() {
      return stores.sync.getState();
    },
    restartApp: async () => void (stores = await loadStores()),
    startAutomaticSync: () => registerCleanup(device.sync.startAutomaticSync()),
    syncVault: async () => {
      await device.sync.requestSync();
      await device.images.transferImages();
    },
    findDocument: (id) => device.records.documents.find((document) => document.id === id),
    createDocument: (fields = {}) =>
      device.records.createRecord('document', buildDocumentContent(fields)),
    renameDocument: (id, name) =>
      device.records.updateRecord('document', device.findDocument(id), { name }),
    deleteDocument: (id) => device.records.deleteRecord('document', device.findDocument(id)),
    listDocumentNames: () => device.records.documents.map(({ name }) => name).sort(),
    listConflictNames: () =>
      device.records.conflicts.map(({ losingRecord }) => losingRecord.name).sort(),
  };
  return device;
}
