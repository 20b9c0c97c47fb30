import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppStoresContext } from './src/hooks/useAppStore';
import { ServicesContext } from './src/hooks/useServices';
import type { AppServices } from './src/services/AppServices';
import { AppErrorBoundary } from './src/shell/AppErrorBoundary';
import { PaletteProvider } from './src/shell/PaletteProvider';
import { SessionGate } from './src/shell/SessionGate';
import { TranslatorProvider } from './src/shell/TranslatorProvider';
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
            <PaletteProvider>
              <TranslatorProvider>
                <AppErrorBoundary logger={services.logger}>
                  <SessionGate />
                </AppErrorBoundary>
              </TranslatorProvider>
            </PaletteProvider>
          </AppStoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
