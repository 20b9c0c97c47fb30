import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { useAppStores } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { useVaultStores, VaultStoresContext } from '../hooks/useVaultStore';
import type { VaultSession } from '../lib/records/VaultSession';
import {
  createVaultStores,
  loadVaultStores,
  startBackgroundTasks,
} from '../store/createVaultStores';
import { LoadGate } from './LoadGate';

interface VaultProviderProps {
  vaultSession: VaultSession;
  children: ReactNode;
}

function BackgroundTasks() {
  const vaultStores = useVaultStores();
  useEffect(() => startBackgroundTasks(vaultStores), [vaultStores]);
  return null;
}

/** Creates and loads the vault's stores, and runs their background tasks while mounted. */
export function VaultProvider({ vaultSession, children }: VaultProviderProps) {
  const services = useServices();
  const appStores = useAppStores();
  const [vaultStores] = useState(() => createVaultStores({ services, appStores, vaultSession }));
  const loadVault = useCallback(() => loadVaultStores(vaultStores), [vaultStores]);

  return (
    <VaultStoresContext value={vaultStores}>
      <LoadGate loadData={loadVault}>
        <BackgroundTasks />
        {children}
      </LoadGate>
    </VaultStoresContext>
  );
}
