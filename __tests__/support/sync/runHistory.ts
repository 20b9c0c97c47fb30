import { MILLISECONDS_PER_DAY } from '../../../src/lib/dates/isoDate';
import { UserFacingError } from '../../../src/lib/localization/UserFacingError';
import { createEditModel } from './createEditModel';
import { createMemoryServer } from './createMemoryServer';
import { syncInOrder } from './memoryDevices';
import { createSimulatedDevice } from './simulatedDevice';

function selectItem(items, index) {
  return items[index % items.length];
}

/** Runs `commands` on three devices, then syncs all of them without faults. */
export async function runHistory(commands) {
  const server = createMemoryServer();
  const model = createEditModel();
  const delayedRequests = [];
  const devices = await Promise.all(
    ['device-a', 'device-b', 'device-c'].map((id) =>
      createSimulatedDevice(server, id, delayedRequests),
    ),
  );

  /** Returns the document of the device's open form, if it has one, and closes that form. */
  function takeDocument(device, itemIndex) {
    const document = device.openedDocument ?? selectItem(device.records.documents, itemIndex);
    device.openedDocument = null;
    if (document) model.recordReplacement(device, document);
    return document;
  }

  const handlers = {
    createDocument: (device) => device.createDocument({ name: model.createName() }),

    openForm: (device, { itemIndex }) => {
      device.openedDocument = selectItem(device.records.documents, itemIndex);
    },

    saveDocument: async (device, { itemIndex }) => {
      const document = takeDocument(device, itemIndex);
      if (!document) return;
      const changes = { name: model.createName() };
      await device.records.updateRecord('document', document, changes).catch((error) => {
        if (!(error instanceof UserFacingError)) throw error;
        model.recordRejection(changes.name);
      });
    },

    editInBackground: async (device, { itemIndex }) => {
      const document = device.openedDocument ?? selectItem(device.records.documents, itemIndex);
      if (!document) return;
      await device.records.updateCurrentDocument(document.id, () => ({
        extractionState: 'needsReview',
      }));
    },

    deleteDocument: async (device, { itemIndex }) => {
      const document = takeDocument(device, itemIndex);
      if (document) await device.records.deleteRecord('document', document);
    },

    resolveConflict: async (device, { itemIndex, keptCopy }) => {
      const conflict = selectItem(device.records.conflicts, itemIndex);
      if (!conflict) return;
      const discardedRecord =
        keptCopy === 'losing' ? conflict.currentRecord : conflict.losingRecord;
      if (discardedRecord) model.recordReplacement(device, discardedRecord);
      await device.records.resolveConflict(conflict, keptCopy);
    },

    syncVault: async (device) => {
      if (!device.sync.isSyncing) await device.sync.requestSync();
    },

    syncWithFault: (device, command) =>
      device.syncWithFault(command, () => runCommands(command.concurrentCommands)),

    deliverDelayedRequests: () =>
      Promise.allSettled(delayedRequests.splice(0).map((sendRequest) => sendRequest())),
    restartApp: (device) => device.restartApp(),
    advanceDays: (_device, { dayCount }) => server.advanceDays(dayCount),

    skewClocks: (device, { offsetDays, timestampLagMs, shouldReuseVersions }) => {
      device.services.clock.offsetMs = offsetDays * MILLISECONDS_PER_DAY;
      Object.assign(server, { timestampLagMs, shouldReuseVersions });
    },
  };

  async function runCommands(commandList) {
    for (const command of commandList) {
      server.advanceTime(1000);
      await handlers[command.name](devices[command.deviceIndex], command);
    }
  }

  await handlers.createDocument(devices[0]);
  await syncInOrder(...devices);
  await runCommands(commands);
  await syncInOrder(...devices);
  await handlers.deliverDelayedRequests();
  await syncInOrder(...devices);
  return { devices, model };
}
