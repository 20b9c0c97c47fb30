import { useWindowDimensions } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';

const MIN_SIDE_BY_SIDE_WIDTH = 340;

/**
 * Returns whether a small screen or a large system font requires columns to stack.
 * `widthRatios` has, by language, the width that the caller's text needs relative to English.
 */
export function useIsNarrowLayout(widthRatios: Partial<Record<string, number>> = {}): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { language } = useTranslator();
  return width < MIN_SIDE_BY_SIDE_WIDTH * fontScale * (widthRatios[language] ?? 1);
}
