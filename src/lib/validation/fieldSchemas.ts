import { string } from 'yup';

import { isIsoDate } from '../dates/isoDate';
import { encodeValidationMessage } from './validationMessage';

export const REQUIRED_MESSAGE = encodeValidationMessage('validation.required');

function createTextSchema(maxLength: number) {
  return string()
    .trim()
    .max(maxLength, encodeValidationMessage('validation.tooLong', { max: maxLength }));
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).required(REQUIRED_MESSAGE);
}

/** Casts blank or absent text to `null`. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .transform((text: string | null) => (text === '' ? null : text))
    .nullable()
    .default(null);
}

export const optionalDateSchema = string()
  .nullable()
  .default(null)
  .test({ name: 'isoDate', skipAbsent: true, test: (text) => isIsoDate(text ?? '') });

export const requiredDateSchema = optionalDateSchema.required(REQUIRED_MESSAGE);
