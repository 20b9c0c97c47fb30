import { rngChacha8 } from '@noble/ciphers/chacha.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { RequestRefusedError } from '../../../src/services/interfaces/RemoteVault';
import { createMemoryDevice } from './memoryDevices';

function createSeededRandom(seedText) {
  const generator = rngChacha8(sha256(Uint8Array.from(Buffer.from(seedText))));
  return { getRandomBytes: (byteCount) => generator.randomBytes(byteCount) };
}

/**
 * A device whose sync can be interrupted at any step. The steps are the start and the end of each
 * request, and the point between a transaction's reads and its commit.
 */
export async function createSimulatedDevice(server, deviceId, delayedRequests) {
  let runStep = async (_request) => {};

  function interceptRequest(sendRequest) {
    return async (...requestArguments) => {
      await runStep(() => sendRequest(...requestArguments));
      const response = await sendRequest(...requestArguments);
      await runStep(null);
      return response;
    };
  }

  const { getVaultKey, getRecords, listRecords, runTransaction } = server.remoteVault;
  const device = await createMemoryDevice(server, deviceId, {
    random: createSeededRandom(deviceId),
    remoteVault: {
      getVaultKey: interceptRequest(getVaultKey),
      getRecords: interceptRequest(getRecords),
      listRecords: interceptRequest(listRecords),
      runTransaction: interceptRequest((paths, planWrites) =>
        runTransaction(paths, async (records) => {
          const writes = await planWrites(records);
          await runStep(null);
          return writes;
        }),
      ),
    },
  });
  const { keyValueStorage } = device.services;
  const { multiSet } = keyValueStorage;

  function injectFault(faultType, request) {
    if (faultType === 'storageFailure') {
      keyValueStorage.multiSet = () => Promise.reject(new Error('Injected storage failure'));
      return;
    }
    if (faultType === 'refusal' && request) throw new RequestRefusedError();
    if (faultType === 'timeout' && request) delayedRequests.push(request);
    throw new Error(`Injected ${faultType}`);
  }

  /** Runs `concurrentAction` before the fault, so that a storage failure affects only the sync. */
  async function syncWithFault({ actionStep, faultDelay, faultType }, concurrentAction) {
    let stepIndex = -1;
    let runningAction;
    runStep = async (request) => {
      const currentIndex = ++stepIndex;
      if (currentIndex === actionStep) runningAction = concurrentAction();
      await runningAction;
      if (faultType && currentIndex === actionStep + faultDelay) injectFault(faultType, request);
    };
    await device.sync.requestSync();
    runStep = async () => {};
    keyValueStorage.multiSet = multiSet;
    if (faultType === 'crash') await device.restartApp();
  }

  return Object.assign(device, { syncWithFault, openedDocument: null });
}
