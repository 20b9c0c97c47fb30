import { object, ref, string } from 'yup';

import { emailSchema, signInCodeSchema } from '../callables/signIn';
import { normalizeDigits } from '../text/normalizeText';
import { encodeValidationMessage } from '../validation/validationMessage';
import { normalizeRecoveryCode, RECOVERY_CODE_PATTERN } from './recoveryCode';

/** The length of a PIN and of a sign-in code. */
export const CODE_DIGIT_COUNT = 6;

/** Returns the first `CODE_DIGIT_COUNT` digits of typed or pasted text, as ASCII. */
export function extractCodeDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_DIGIT_COUNT);
}

export const emailFormSchema = object({ email: emailSchema });

export const signInCodeFormSchema = object({ code: signInCodeSchema });

export const recoveryCodeFormSchema = object({
  recoveryCode: string()
    .transform(normalizeRecoveryCode)
    .defined()
    .matches(RECOVERY_CODE_PATTERN, encodeValidationMessage('recoveryCode.invalid')),
});

export const newPinFormSchema = object({
  pin: string().defined().length(CODE_DIGIT_COUNT, encodeValidationMessage('lock.incompletePin')),
  repeatedPin: string()
    .defined()
    .oneOf([ref('pin')], encodeValidationMessage('lock.pinMismatch')),
});
