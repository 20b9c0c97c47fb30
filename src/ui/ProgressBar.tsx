import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { RADII } from '../theme/tokens';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** 0 to 1. */
  fraction: number;
  /** 0 to 1; drawn lighter, behind `fraction`. */
  projectedFraction?: number;
}

function toPercent(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction)) * 100);
}

export function ProgressBar({ label, fraction, projectedFraction = 0 }: ProgressBarProps) {
  const { primary, border } = usePalette();
  const percent = toPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: border }]}
    >
      <View
        style={[
          styles.fill,
          styles.projection,
          { width: `${toPercent(projectedFraction)}%`, backgroundColor: primary },
        ]}
      />
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: RADII.round, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  projection: { opacity: 0.35 },
});
