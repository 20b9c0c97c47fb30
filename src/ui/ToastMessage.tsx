import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/tokens';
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
    // The library's container intercepts touches across the window's width.
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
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
