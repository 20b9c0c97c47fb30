import type { Language } from '../../lib/localization/languages';
import { createRecordStore } from '../recordStore';
import type { VaultContext } from '../VaultContext';

/** Saves the profile of a new vault. Call it before the vault's own stores load. */
export async function createInitialProfile(
  context: Pick<VaultContext, 'services' | 'vaultSession'>,
  language: Language | null,
): Promise<void> {
  const { loadRecords, updateProfile } = createRecordStore(context).getState();
  await loadRecords();
  await updateProfile({
    language,
    createdAt: context.services.clock.getCurrentTime().toISOString(),
  });
}
