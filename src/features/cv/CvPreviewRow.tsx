import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CvField } from '../../lib/cv/cvModel';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';

export interface CvPreviewEntry {
  id: string;
  title: string | null;
  fields: (CvField & { isWarning?: boolean })[];
}

interface CvPreviewRowProps {
  entry: CvPreviewEntry;
}

export const CvPreviewRow = memo(function CvPreviewRow({ entry }: CvPreviewRowProps) {
  return (
    <View accessible style={styles.row}>
      {entry.title !== null && <AppText variant="bodyStrong">{entry.title}</AppText>}
      {entry.fields.map(({ label, value, isWarning }) => (
        <View key={label} style={styles.field}>
          <AppText variant="caption" color="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="caption" color={isWarning ? 'danger' : 'text'} style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
  field: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  value: { flex: 2 },
});
