import englishCountryNames from './englishCountryNames.json';

export type CountryCode = keyof typeof englishCountryNames;

/** Ships' papers name countries in English, so these are matched in every interface language. */
export const ENGLISH_COUNTRY_NAMES: Record<CountryCode, string> = englishCountryNames;

/** The officially assigned ISO 3166-1 alpha-2 codes. */
export const COUNTRY_CODES = Object.keys(englishCountryNames) as readonly CountryCode[];

export function isCountryCode(code: string): code is CountryCode {
  return Object.hasOwn(englishCountryNames, code);
}
