// Sync rule 7: the vault key check. See docs/sync.md.
import { sendRequest } from './sendRequest';
import type { SyncContext } from './SyncContext';

export class VaultMismatchError extends Error {
  constructor() {
    super("The server's vault/key is absent or differs from the key of the local vault");
    this.name = 'VaultMismatchError';
  }
}

export async function assertSameVault({ vaultSession, remoteVault, signal }: SyncContext) {
  const vaultKey = await sendRequest(signal, () => remoteVault.getVaultKey(vaultSession.uid));
  if (vaultKey?.wrappedKey !== vaultSession.wrappedKey) throw new VaultMismatchError();
}
