import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './TextButton';
import { Touchable } from './Touchable';

interface ChipProps extends LabelledAction {
  /** When defined, the chip is a radio button; otherwise it is a button. */
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, onPress, isSelected, trailingIcon }: ChipProps) {
  const { primary, surface, border } = usePalette();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          trailingIcon && styles.chipWithIcon,
          {
            backgroundColor: isSelected ? primary : surface,
            borderColor: isSelected ? primary : border,
          },
        ]}
      >
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color="muted" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
  chipWithIcon: { paddingLeft: SPACING.md, paddingRight: 1 },
  label: { flexShrink: 1 },
});
