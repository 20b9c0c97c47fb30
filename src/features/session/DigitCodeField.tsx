import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CODE_DIGIT_COUNT, extractCodeDigits } from '../../lib/session/sessionSchemas';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { useFormField, type FormFieldBinding } from '../forms/useFormField';

type DigitCodeFieldProps<Values extends FieldValues, Output> = FormFieldBinding<
  Values,
  FieldPathByValue<Values, string>,
  Output
> &
  Pick<TextFieldProps, 'label' | 'hint' | 'autoFocus'> & {
    codeType: 'pin' | 'signInCode';
    /** Called when an edit results in a different, complete code. */
    onComplete?: () => void;
  };

export function DigitCodeField<Values extends FieldValues, Output>({
  control,
  name,
  codeType,
  onComplete,
  ...fieldProps
}: DigitCodeFieldProps<Values, Output>) {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name });

  function changeText(text: string) {
    const digits = extractCodeDigits(text);
    onChange(digits);
    if (digits.length === CODE_DIGIT_COUNT && digits !== value) onComplete?.();
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={error}
      keyboardType="number-pad"
      autoComplete={codeType === 'pin' ? 'off' : 'one-time-code'}
      secureTextEntry={codeType === 'pin'}
      onChangeText={changeText}
      onBlur={onBlur}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.smallFigure,
    letterSpacing: SPACING.sm,
    paddingVertical: SPACING.md,
    textAlign: 'center',
  },
});
