import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { getForegroundColor, type ForegroundColor } from '../theme/getForegroundColor';
import { usePalette } from '../theme/PaletteContext';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const palette = usePalette();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={getForegroundColor(palette, color)} />
  );
}
