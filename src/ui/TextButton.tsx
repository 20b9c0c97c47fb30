import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/palettes';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabelledAction {
  tone?: Tone;
  isDisabled?: boolean;
}

export function TextButton({ label, onPress, tone = 'primary', isDisabled }: TextButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText variant="bodyStrong" color={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
