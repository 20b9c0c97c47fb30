import type { ReactNode } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import { useFormField, type FormFieldBinding } from './useFormField';

interface BoundFieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends FormFieldBinding<Values, Name, Output> {
  render: (field: BoundFieldProps<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds a picker to a form: `render={(field) => <DateField {...field} label={label} />}`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  render,
}: FormFieldProps<Values, Name, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return render({ value, onChange, error });
}
