import { object, string } from 'yup';

import { LANGUAGES } from '../localization/languages';
import { normalizeDigits } from '../text/normalizeText';
import { createRequiredTextSchema, REQUIRED_MESSAGE } from '../validation/fieldSchemas';
import { encodeValidationMessage } from '../validation/validationMessage';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_TIMEOUT_MS = 20_000;

// The limit of RFC 5321.
const MAX_EMAIL_LENGTH = 254;
// yup's email() accepts a domain without a dot, such as `name@gmail`.
const TOP_LEVEL_DOMAIN_PATTERN = /\.[^.@]{2,}$/;
const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
const INVALID_EMAIL_MESSAGE = encodeValidationMessage('signInValidation.invalidEmail');
const INVALID_CODE_MESSAGE = encodeValidationMessage('signInValidation.invalidCode');

/** Casts to a trimmed, lower-case address. */
export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH)
  .lowercase()
  .email(INVALID_EMAIL_MESSAGE)
  .matches(TOP_LEVEL_DOMAIN_PATTERN, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true });

/** Casts to ASCII digits without whitespace. */
export const signInCodeSchema = string()
  .transform((code: unknown) =>
    typeof code === 'string' ? normalizeDigits(code).replace(/\s/g, '') : code,
  )
  .required(REQUIRED_MESSAGE)
  .matches(SIGN_IN_CODE_PATTERN, { message: INVALID_CODE_MESSAGE, excludeEmptyString: true });

export const requestSignInCodeSchema = object({
  email: emailSchema,
  language: string().oneOf(LANGUAGES).required(),
});

export const verifySignInCodeSchema = object({ email: emailSchema, code: signInCodeSchema });
