import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useTranslator } from '../../i18n/TranslatorContext';
import { translateValidationMessage } from '../../lib/validation/validationMessage';

export interface FormFieldBinding<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

/** Returns a react-hook-form field together with its translated validation error. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  binding: FormFieldBinding<Values, Name, Output>,
) {
  const { t } = useTranslator();
  const { field, fieldState } = useController(binding);
  const message = fieldState.error?.message;
  return { ...field, error: message && translateValidationMessage(message, t) };
}
