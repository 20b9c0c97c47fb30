import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './TextButton';
import { Touchable } from './Touchable';

interface IconButtonProps extends LabelledAction {
  icon: IconName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isFilled, isDisabled }: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && { backgroundColor: palette.primary }]}
    >
      <Icon name={icon} size={24} color={isFilled ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
