import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useAlertScheduling } from '../hooks/useAlertScheduling';
import { MainNavigator } from '../navigation/MainNavigator';
import { createNavigationTheme } from '../navigation/navigationAppearance';
import type { RootStackParams } from '../navigation/routeParams';
import { usePalette } from '../theme/PaletteContext';
import { OverlayHost } from '../ui/OverlayHost';
import { useAlertNavigation } from './useAlertNavigation';

// A component of its own, so that a change of the documents does not re-render the navigator.
function AlertScheduler() {
  useAlertScheduling();
  return null;
}

export function VaultNavigation() {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  useAlertNavigation(isReady ? navigationRef : null);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <OverlayHost>
        <AlertScheduler />
        <MainNavigator />
      </OverlayHost>
    </NavigationContainer>
  );
}
