import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText color="muted" style={styles.label}>
        {label}
      </AppText>
      <AppText selectable variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingVertical: 10,
    paddingHorizontal: SPACING.xs,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
