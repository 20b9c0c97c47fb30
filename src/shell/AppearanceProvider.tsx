import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { TranslatorContext } from '../i18n/TranslatorContext';
import { createTranslator } from '../lib/localization/createTranslator';
import { PaletteContext } from '../theme/PaletteContext';
import { PALETTES } from '../theme/palettes';

interface AppearanceProviderProps {
  children: ReactNode;
}

/** Provides the palette and the translator that the preferences select. */
export function AppearanceProvider({ children }: AppearanceProviderProps) {
  const { operatingSystem, logger } = useServices();
  const theme = useAppStore('preferences', (state) => state.preferences.theme);
  const preferredLanguage = useAppStore('preferences', (state) => state.preferences.language);
  const deviceLanguage = useAppStore('environment', (state) => state.deviceLanguage);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[theme === 'system' ? systemTheme : theme];
  const language = preferredLanguage ?? deviceLanguage;
  const translator = useMemo(() => createTranslator(language), [language]);

  useEffect(() => {
    const colorScheme = theme === 'system' ? null : palette.colorScheme;
    operatingSystem
      .setAppearance({ colorScheme, backgroundColor: palette.canvas })
      .catch((error: unknown) => logger.logError('Setting the native appearance failed', error));
  }, [operatingSystem, logger, theme, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.colorScheme === 'dark' ? 'light' : 'dark'} />
      <TranslatorContext value={translator}>{children}</TranslatorContext>
    </PaletteContext>
  );
}
