import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { getMaxFontScale, MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '../theme/tokens';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a border or a label. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps) {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      cursorColor={palette.primary}
      keyboardAppearance={palette.colorScheme}
      maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY.input.fontSize)}
      {...inputProps}
      style={[styles.input, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.input,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
