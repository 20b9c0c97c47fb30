import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { usePalette } from '../theme/PaletteContext';
import { SPACING } from '../theme/tokens';

export function LoadingIndicator() {
  const { t } = useTranslator();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={palette.primary} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
