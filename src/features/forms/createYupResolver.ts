import type { FieldError, FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import { ValidationError, type Schema } from 'yup';

/** Returns the first error of each field. */
function toFieldErrors({ inner }: ValidationError): Record<string, FieldError> {
  const fieldErrors: Record<string, FieldError> = {};
  for (const { path, type = 'validation', message } of inner) {
    fieldErrors[path ?? ''] ??= { type, message };
  }
  return fieldErrors;
}

/**
 * Validates a form that has no nested fields. The resolver of `@hookform/resolvers` is not used,
 * because Metro resolves it to CommonJS and then bundles a second copy of react-hook-form.
 */
export function createYupResolver<Values extends FieldValues>(
  schema: Schema<Values>,
): Resolver<Values> {
  return async (values, context: object | undefined) => {
    try {
      return { values: await schema.validate(values, { abortEarly: false, context }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return { values: {}, errors: toFieldErrors(error) as FieldErrors<Values> };
    }
  };
}
