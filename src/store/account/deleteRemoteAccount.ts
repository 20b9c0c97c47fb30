import { CallableError } from '../../lib/callables/CallableError';
import type { CloudFunctions } from '../../services/interfaces/backend';
import type { VaultStores } from '../createVaultStores';

async function isAccountLive({ account }: Pick<VaultStores, 'account'>): Promise<boolean> {
  try {
    await account.getState().refreshAccount();
    return true;
  } catch (error) {
    if (error instanceof CallableError && error.reason === 'noAccount') return false;
    throw error;
  }
}

/**
 * Deletes the account's images, records and Auth user, and leaves this phone's data intact. It is
 * safe to call again after a failure at any step, including a lost response.
 */
export async function deleteRemoteAccount(
  cloudFunctions: CloudFunctions,
  stores: Pick<VaultStores, 'account' | 'sync' | 'images'>,
): Promise<void> {
  const deleteAccount = () => cloudFunctions.callFunction('deleteAccount', {});
  if (!(await isAccountLive(stores))) {
    // Completes a deletion that an earlier call started.
    await deleteAccount();
    return;
  }
  // The pull supplies the ids of the images that other devices uploaded.
  await stores.sync.getState().requestSync();
  // The images are removed first, because the MediaStore needs a signed-in user.
  await stores.images.getState().removeRemoteImages(deleteAccount);
}
