import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { PaletteContext } from '../theme/PaletteContext';
import { PALETTES } from '../theme/palettes';

interface PaletteProviderProps {
  children: ReactNode;
}

/** Provides the preferred theme's palette and applies it to the native UI. */
export function PaletteProvider({ children }: PaletteProviderProps) {
  const { operatingSystem, logger } = useServices();
  const theme = useAppStore('preferences', (state) => state.preferences.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[theme === 'system' ? systemTheme : theme];

  useEffect(() => {
    const colorScheme = theme === 'system' ? null : palette.colorScheme;
    operatingSystem
      .setAppearance({ colorScheme, backgroundColor: palette.canvas })
      .catch((error: unknown) => logger.logError('Setting the native appearance failed', error));
  }, [operatingSystem, logger, theme, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
