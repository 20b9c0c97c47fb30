import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';
import { SplitRow } from '../../ui/SplitRow';

interface DayCountBarProps {
  label: string;
  valueText: string;
  caption?: string;
  fraction: number;
  projectedFraction?: number;
}

/** A labelled bar, laid out as a row of a `RowGroup`. */
export function DayCountBar({ valueText, caption, ...barProps }: DayCountBarProps) {
  return (
    <View style={styles.row}>
      <SplitRow>
        <AppText variant="bodyStrong">{barProps.label}</AppText>
        <AppText variant="label">{valueText}</AppText>
      </SplitRow>
      <ProgressBar {...barProps} />
      {caption ? (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
});
