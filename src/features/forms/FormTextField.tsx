import type { FieldPathByValue, FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../ui/TextField';
import { useFormField, type FormFieldBinding } from './useFormField';

type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldBinding<
  Values,
  FieldPathByValue<Values, string | null | undefined>,
  Output
> &
  Omit<TextFieldProps, 'value' | 'error' | 'ref' | 'onChangeText' | 'onBlur'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}
