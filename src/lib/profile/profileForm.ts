import { object, string, type ObjectSchema } from 'yup';

import type { IsoDate } from '../dates/isoDate';
import { COUNTRY_CODES } from '../localization/countries';
import { MAX_RANK_LENGTH } from '../seaService/ranks';
import { normalizeDigits } from '../text/normalizeText';
import { createOptionalTextSchema, optionalDateSchema } from '../validation/fieldSchemas';
import { encodeValidationMessage } from '../validation/validationMessage';
import type { ProfileFields } from './profile';

const MAX_LINE_LENGTH = 120;
const MAX_PARAGRAPH_LENGTH = 300;
const MAX_PHONE_NUMBER_LENGTH = 60;
// At least six digits. A second number or a note such as "(WhatsApp)" is allowed.
const PHONE_NUMBER_PATTERN = /(\d\D*){6}/;

export function createProfileFormSchema(currentDate: IsoDate): ObjectSchema<ProfileFields> {
  return object({
    displayName: createOptionalTextSchema(MAX_LINE_LENGTH),
    nationality: string<string>().oneOf<string>(COUNTRY_CODES).nullable().default(null),
    birthDate: optionalDateSchema.test(
      'pastDate',
      encodeValidationMessage('profile.errors.birthDate'),
      (birthDate) => birthDate === null || birthDate < currentDate,
    ),
    currentRank: createOptionalTextSchema(MAX_RANK_LENGTH),
    desiredRank: createOptionalTextSchema(MAX_RANK_LENGTH),
    availabilityDate: optionalDateSchema,
    phoneNumber: createOptionalTextSchema(MAX_PHONE_NUMBER_LENGTH)
      .transform((text: string | null) => text && normalizeDigits(text))
      .matches(PHONE_NUMBER_PATTERN, encodeValidationMessage('profile.errors.phoneNumber')),
    contactEmail: createOptionalTextSchema(MAX_LINE_LENGTH).email(
      encodeValidationMessage('profile.errors.contactEmail'),
    ),
    address: createOptionalTextSchema(MAX_PARAGRAPH_LENGTH),
    nearestAirport: createOptionalTextSchema(MAX_LINE_LENGTH),
    spokenLanguages: createOptionalTextSchema(MAX_LINE_LENGTH),
    education: createOptionalTextSchema(MAX_PARAGRAPH_LENGTH),
    nextOfKin: createOptionalTextSchema(MAX_PARAGRAPH_LENGTH),
  }).noUnknown();
}
