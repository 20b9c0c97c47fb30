import type { Palette, Tone } from './palettes';

export type ForegroundColor = 'text' | 'muted' | 'onPrimary' | Tone;

export function getForegroundColor(palette: Palette, color: ForegroundColor): string {
  if (color === 'text' || color === 'muted' || color === 'onPrimary') return palette[color];
  return palette.tones[color].foreground;
}
