import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

interface ProgressCardProps {
  label: string;
  fraction: number;
}

export function ProgressCard({ label, fraction }: ProgressCardProps) {
  const { t } = useTranslator();
  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('common.percent', { value: Math.round(fraction * 100) })}
        </AppText>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
