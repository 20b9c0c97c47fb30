import type { VaultSession } from '../lib/records/VaultSession';
import type { AppServices } from '../services/AppServices';
import type { AppStores } from './createAppStores';

/** The dependencies of the stores that exist while a vault is open. */
export interface VaultContext {
  services: AppServices;
  appStores: Pick<AppStores, 'environment' | 'preferences'>;
  vaultSession: VaultSession;
}
