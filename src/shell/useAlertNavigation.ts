import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStores } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import type { RootStackParams } from '../navigation/routeParams';

/** Opens the document of a tapped alert, once the app is in the foreground and unlocked. */
export function useAlertNavigation(
  navigation: NavigationContainerRef<RootStackParams> | null,
): void {
  const { notifications } = useServices();
  const { lock, environment } = useAppStores();

  useEffect(() => {
    if (!navigation) return;
    let pendingDocumentId: string | null = null;

    const openPendingDocument = () => {
      // A tap can arrive before the lifecycle event that engages the lock.
      const isForeground = environment.getState().lifecycleState === 'active';
      if (pendingDocumentId === null || !isForeground || lock.getState().isLocked) return;
      navigation.navigate('DocumentDetail', { documentId: pendingDocumentId });
      pendingDocumentId = null;
    };

    const unsubscribeFunctions = [
      lock.subscribe(openPendingDocument),
      environment.subscribe(openPendingDocument),
      notifications.subscribeToTaps((documentId) => {
        pendingDocumentId = documentId;
        openPendingDocument();
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, notifications, lock, environment]);
}
