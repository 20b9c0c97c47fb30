import { createStore } from 'zustand/vanilla';

import type { VaultSnapshot } from '../lib/records/createRecordIndex';
import { createLocalVault, type LocalVault } from '../services/vault/createLocalVault';
import { createRecordEditor, type RecordEditor } from '../services/vault/createRecordEditor';
import type { VaultContext } from './VaultContext';

/** A record reaches disk before memory, and an unchanged record or list keeps its identity. */
export interface RecordState extends VaultSnapshot, RecordEditor {
  /** Increases with each save or delete on this device, but not with a pull. */
  editCount: number;
  /** For the sync and image stores. Screens use the snapshot fields and the editor's actions. */
  localVault: LocalVault;
  loadRecords: () => Promise<void>;
}

export function createRecordStore({
  services,
  vaultSession,
}: Pick<VaultContext, 'services' | 'vaultSession'>) {
  return createStore<RecordState>((set) => {
    const localVault = createLocalVault(services, vaultSession, set);
    const incrementEditCount = () => set(({ editCount }) => ({ editCount: editCount + 1 }));

    return {
      ...localVault.getSnapshot(),
      ...createRecordEditor(services, vaultSession, localVault, incrementEditCount),
      editCount: 0,
      localVault,
      loadRecords: localVault.loadRecords,
    };
  });
}
