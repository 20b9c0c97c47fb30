import { useVaultStore } from './useVaultStore';
import type { Voyage } from '../lib/seaService/voyage';

export function useVoyages(): readonly Voyage[] {
  return useVaultStore('records', (state) => state.voyages);
}
