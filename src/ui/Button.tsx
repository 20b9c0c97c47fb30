import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a progress indicator and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const palette = usePalette();
  const backgroundColor = {
    primary: palette.primary,
    secondary: palette.surface,
    destructive: palette.tones.danger.foreground,
  }[variant];
  const borderColor = variant === 'secondary' ? palette.border : backgroundColor;
  const color = variant === 'secondary' ? 'text' : 'onPrimary';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor, borderColor }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
