import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { LabelledAction } from './TextButton';
import { Touchable } from './Touchable';

interface ChipProps extends LabelledAction {
  /** When defined, the chip is a radio button; otherwise it is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps) {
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
          {
            backgroundColor: isSelected ? primary : surface,
            borderColor: isSelected ? primary : border,
          },
        ]}
      >
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
});
