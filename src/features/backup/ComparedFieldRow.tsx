import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { ComparedField } from '../../lib/sync/describeConflict';
import { usePalette } from '../../theme/PaletteContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SplitRow } from '../../ui/SplitRow';

export function ComparedFieldRow({ label, value, isDifferent }: ComparedField) {
  const { t } = useTranslator();
  const backgroundColor = usePalette().tones.warning.background;
  return (
    <View
      accessible
      aria-label={isDifferent ? t('conflicts.differingField', { label, value }) : undefined}
      style={[styles.row, isDifferent && { backgroundColor }]}
    >
      <SplitRow>
        <View style={styles.label}>
          {isDifferent && <Icon name="compare-arrows" size={18} color="warning" />}
          <AppText color={isDifferent ? 'warning' : 'muted'} style={styles.text}>
            {label}
          </AppText>
        </View>
        <AppText variant={isDifferent ? 'bodyStrong' : 'body'} style={styles.text}>
          {value}
        </AppText>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
