import type { Voyage } from '../lib/seaService/voyage';
import { useVaultStore } from './useVaultStore';

export function useVoyages(): readonly Voyage[] {
  return useVaultStore('records', (state) => state.voyages);
}
