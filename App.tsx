import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppStoresContext } from './src/hooks/useAppStore';
import { ServicesContext } from './src/hooks/useServices';
import type { AppServices } from './src/services/AppServices';
import { AppearanceProvider } from './src/shell/AppearanceProvider';
import { AppErrorBoundary } from './src/shell/AppErrorBoundary';
import { SessionGate } from './src/shell/SessionGate';
import { createAppStores } from './src/store/createAppStores';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  const [appStores] = useState(() => createAppStores(services));
  useEffect(() => appStores.environment.getState().startMonitoring(), [appStores]);
  useEffect(() => appStores.lock.getState().startAutomaticLock(), [appStores]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <AppStoresContext value={appStores}>
            <AppearanceProvider>
              <AppErrorBoundary logger={services.logger}>
                <SessionGate />
              </AppErrorBoundary>
            </AppearanceProvider>
          </AppStoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
