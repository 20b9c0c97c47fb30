import { Text } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { usePalette } from '../theme/PaletteContext';
import type { Tone } from '../theme/palettes';
import { TYPOGRAPHY } from '../theme/tokens';
import { AppText } from './AppText';

interface FigureTextProps {
  /** A translated phrase that contains `figure`, such as "100 days left". */
  text: string;
  figure: number;
  variant?: 'figure' | 'smallFigure';
  /** Colours the whole phrase. */
  tone?: Tone;
}

/** Renders `figure` in a large font, at its position in `text`. */
export function FigureText({ text, figure, variant = 'figure', tone }: FigureTextProps) {
  const { formatNumber } = useTranslator();
  const { muted } = usePalette();
  const formattedFigure = formatNumber(figure);
  const figureIndex = text.indexOf(formattedFigure);
  if (figureIndex === -1) {
    return (
      <AppText variant="section" color={tone}>
        {text}
      </AppText>
    );
  }

  const wordStyle =
    variant === 'figure' || tone ? TYPOGRAPHY.bodyStrong : [TYPOGRAPHY.caption, { color: muted }];
  return (
    <AppText variant={variant} color={tone}>
      <Text style={wordStyle}>{text.slice(0, figureIndex)}</Text>
      {formattedFigure}
      <Text style={wordStyle}>{text.slice(figureIndex + formattedFigure.length)}</Text>
    </AppText>
  );
}
