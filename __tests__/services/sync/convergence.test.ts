import fc from 'fast-check';

import { runHistory } from '../../support/sync/runHistory';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 20270108);

function defineCommand(name, weight, fields = {}) {
  const commonFields = { name: fc.constant(name), deviceIndex: fc.nat(2), itemIndex: fc.nat(3) };
  return { weight, arbitrary: fc.record({ ...commonFields, ...fields }) };
}

const USER_COMMANDS = [
  defineCommand('createDocument', 2),
  defineCommand('openForm', 3),
  defineCommand('saveDocument', 8),
  defineCommand('editInBackground', 4),
  defineCommand('deleteDocument', 2),
  defineCommand('resolveConflict', 2, { keptCopy: fc.constantFrom('current', 'losing') }),
  defineCommand('syncVault', 8),
];

const commandArbitrary = fc.oneof(
  ...USER_COMMANDS,
  defineCommand('syncWithFault', 10, {
    actionStep: fc.nat(6),
    concurrentCommands: fc.array(fc.oneof(...USER_COMMANDS), { maxLength: 3 }),
    faultDelay: fc.oneof(fc.nat(2), fc.nat(8)),
    faultType: fc.constantFrom(
      null,
      'disconnection',
      'timeout',
      'refusal',
      'storageFailure',
      'crash',
    ),
  }),
  defineCommand('deliverDelayedRequests', 1),
  defineCommand('restartApp', 1),
  defineCommand('advanceDays', 2, { dayCount: fc.constantFrom(1, 13, 20, 45, 270) }),
  defineCommand('skewClocks', 1, {
    offsetDays: fc.constantFrom(0, -365, 365),
    timestampLagMs: fc.constantFrom(0, 60_000),
    shouldReuseVersions: fc.boolean(),
  }),
);

const historyArbitrary = fc.array(commandArbitrary, { maxLength: 80, size: 'max' });

function summarizeVault(device) {
  return {
    status: device.sync.status,
    pendingRecordCount: device.records.pendingRecordCount,
    editIds: device.records.documents.map(({ editId }) => editId).sort(),
    conflictNames: device.listConflictNames(),
  };
}

it(
  'converges three devices without losing an edit or reverting a delete',
  async () => {
    const property = fc.asyncProperty(historyArbitrary, async (commands) => {
      const { devices, model } = await runHistory(commands);

      const expectedVault = {
        ...summarizeVault(devices[0]),
        status: 'synced',
        pendingRecordCount: 0,
      };
      expect(devices.map(summarizeVault)).toEqual([expectedVault, expectedVault, expectedVault]);
      expect(model.listLostEdits(devices[0])).toEqual([]);
      expect(model.listRevertedDocuments(devices[0])).toEqual([]);
    });

    await fc.assert(property, { numRuns: HISTORY_COUNT, seed: SEED });
  },
  HISTORY_COUNT * 1000,
);
