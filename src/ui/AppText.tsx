import { Text, type TextProps } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { getForegroundColor, type ForegroundColor } from '../theme/getForegroundColor';
import { usePalette } from '../theme/PaletteContext';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
}

// These scripts stack marks above and below the base letter.
const LINE_HEIGHT_RATIOS: Partial<Record<string, number>> = {
  my: 1.85,
  si: 1.55,
  bn: 1.55,
  hi: 1.55,
};
const DEFAULT_LINE_HEIGHT_RATIO = 1.3;

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps) {
  const palette = usePalette();
  const { language } = useTranslator();
  const { fontSize } = TYPOGRAPHY[variant];
  const lineHeight = Math.round(
    fontSize * (LINE_HEIGHT_RATIOS[language] ?? DEFAULT_LINE_HEIGHT_RATIO),
  );

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { lineHeight, color: getForegroundColor(palette, color) },
        style,
      ]}
    />
  );
}
