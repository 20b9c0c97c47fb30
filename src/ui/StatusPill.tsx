import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import type { Tone } from '../theme/palettes';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface StatusPillProps {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: StatusPillProps) {
  const { foreground, background, border } = usePalette().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background, borderColor: border }]}>
      <View style={[styles.dot, { backgroundColor: foreground }]} />
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  dot: { width: 7, height: 7, borderRadius: RADII.round },
  label: { flexShrink: 1 },
});
