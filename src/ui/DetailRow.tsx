import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

interface DetailRowProps {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <SplitRow>
        <AppText color="muted" style={styles.text}>
          {label}
        </AppText>
        <AppText selectable variant="bodyStrong" style={styles.text}>
          {value}
        </AppText>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingHorizontal: SPACING.xs },
  text: { flexShrink: 1 },
});
