import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/PaletteContext';
import { RADII, SPACING } from '../../theme/tokens';

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four corner marks over the viewfinder. */
export function FramingGuide() {
  const { colorScheme, text, surface } = usePalette();
  const borderColor = colorScheme === 'dark' ? text : surface;
  return (
    <View style={[StyleSheet.absoluteFill, styles.guide]}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle, { borderColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { margin: SPACING.lg, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: SPACING.xxl,
    height: SPACING.xxl,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADII.control,
  },
});
