import { useMemo, type ReactNode } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { TranslatorContext } from '../i18n/TranslatorContext';
import { createTranslator } from '../lib/localization/createTranslator';

interface TranslatorProviderProps {
  children: ReactNode;
}

/** Provides the translator of the preferred language, or else of the device's language. */
export function TranslatorProvider({ children }: TranslatorProviderProps) {
  const preferredLanguage = useAppStore('preferences', (state) => state.preferences.language);
  const deviceLanguage = useAppStore('environment', (state) => state.deviceLanguage);
  const language = preferredLanguage ?? deviceLanguage;
  const translator = useMemo(() => createTranslator(language), [language]);

  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
