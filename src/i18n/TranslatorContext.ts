import { createContext, useContext } from 'react';

import type { Translator } from '../lib/localization/createTranslator';

export const TranslatorContext = createContext<Translator | null>(null);

/** Returns the active language's translator. The component re-renders on a language change. */
export function useTranslator(): Translator {
  const translator = useContext(TranslatorContext);
  if (!translator) throw new Error('useTranslator requires a TranslatorContext provider');
  return translator;
}
