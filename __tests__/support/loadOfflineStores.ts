import { createVaultStores, loadVaultStores } from '../../src/store/createVaultStores';

/** Resolves to the loaded vault stores of account `uid`, without a sign-in or a server. */
export async function loadOfflineStores(services, appStores, uid = 'user-1') {
  const vaultSession = { uid, deviceId: 'device-1', dataKey: new Uint8Array(32).fill(7) };
  const stores = createVaultStores({ services, appStores, vaultSession });
  await loadVaultStores(stores);
  return stores;
}
