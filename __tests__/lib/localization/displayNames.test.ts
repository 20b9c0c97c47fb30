import { ENGLISH_COUNTRY_NAMES } from '../../../src/lib/localization/countries';
import { createTranslator } from '../../../src/lib/localization/createTranslator';
import {
  getCountryName,
  getRankName,
  joinCaptionParts,
} from '../../../src/lib/localization/displayNames';
import { loadMessages } from '../../../src/lib/localization/messages';

const { t } = createTranslator('en');

it.each([
  ['chiefOfficer', 'Chief Officer'],
  ['Gas Engineer', 'Gas Engineer'],
])('names the rank %s as %s', (rank, expectedName) => {
  expect(getRankName(rank, t)).toBe(expectedName);
});

it.each([
  ['MT', 'Malta'],
  ['ZZ', 'ZZ'],
])('names the country code %s as %s', (countryCode, expectedName) => {
  expect(getCountryName(countryCode, t)).toBe(expectedName);
});

it('has the same English country names as ENGLISH_COUNTRY_NAMES', () => {
  expect(loadMessages('en').countries).toEqual(ENGLISH_COUNTRY_NAMES);
});

it('omits the empty parts of a caption', () => {
  expect(joinCaptionParts(['Master', null, '', false, 'Tanker'])).toBe('Master · Tanker');
});
