import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ToastMessageProps {
  message: string;
  isError: boolean;
}

export function ToastMessage({ message, isError }: ToastMessageProps) {
  const palette = usePalette();
  const backgroundColor = isError ? palette.tones.danger.foreground : palette.text;
  return (
    <View style={[styles.toast, { backgroundColor }]}>
      <Icon name={isError ? 'error' : 'check-circle'} size={20} color="onPrimary" />
      <AppText color="onPrimary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  message: { flexShrink: 1 },
});
