import { RefreshControl } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { useAsyncAction } from './useAsyncAction';
import { useVaultStore } from './useVaultStore';

/** Returns the `refreshControl` element with which pulling down starts a sync. */
export function useSyncRefreshControl() {
  const { primary, surface } = usePalette();
  const requestSync = useVaultStore('sync', (state) => state.requestSync);
  const [startSync, isSyncing] = useAsyncAction(() => requestSync());
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={startSync}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
    />
  );
}
