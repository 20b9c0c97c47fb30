import { COUNTRY_CODES } from '../../../src/lib/localization/countries';
import { LANGUAGES } from '../../../src/lib/localization/languages';
import { loadMessages } from '../../../src/lib/localization/messages';
import {
  createCountryParser,
  createRankParser,
  createVesselTypeParser,
} from '../../../src/lib/seaService/nameParsers';
import { RANK_ALIASES } from '../../../src/lib/seaService/rankAliases';
import { RANK_CODES } from '../../../src/lib/seaService/ranks';
import { VESSEL_TYPES } from '../../../src/lib/seaService/voyage';
import { splitPhrases } from '../../../src/lib/text/splitPhrases';

it.each([
  ['2/O', 'secondOfficer'],
  ['2ND OFF.', 'secondOfficer'],
  ['Capt.', 'master'],
  ['1 A/E', 'secondEngineer'],
  ['A.B.', 'ableSeafarer'],
  ['Cadet', null],
])('parses the rank %s as %s', (text, expectedRank) => {
  expect(createRankParser('en')(text)).toBe(expectedRank);
});

it('assigns no alias to two ranks', () => {
  const parseRank = createRankParser('en');

  expect(
    RANK_CODES.flatMap((rank) =>
      splitPhrases(RANK_ALIASES[rank]).filter((alias) => parseRank(alias) !== rank),
    ),
  ).toEqual([]);
});

it.each([
  ['Oil/Chem', 'tanker'],
  ['LNG carrier', 'tanker'],
  ['BULKER', 'bulk'],
  ['Ro-Pax', 'passenger'],
  ['Multi-purpose', 'general'],
  ['Car carrier', 'other'],
  ['Panamax', null],
])('parses the vessel type %s as %s', (text, expectedType) => {
  expect(createVesselTypeParser('en')(text)).toBe(expectedType);
});

it.each([
  ['lr', 'LR'],
  ['Marshall Is.', 'MH'],
  ['The Bahamas', 'BS'],
  ['Antigua and Barbuda', 'AG'],
  ['Norway (NIS)', 'NO'],
  ['UK', 'GB'],
  ['Atlantis', null],
])('parses the country %s as %s', (text, expectedCode) => {
  expect(createCountryParser('en')(text)).toBe(expectedCode);
});

describe.each([
  ['ranks', createRankParser, RANK_CODES],
  ['vesselTypes', createVesselTypeParser, VESSEL_TYPES],
  ['countries', createCountryParser, COUNTRY_CODES],
])('the parser for %s', (namespace, createParser, codes) => {
  function parseAllNames(parserLanguage, nameLanguage) {
    const parseName = createParser(parserLanguage);
    return codes.map((code) => parseName(loadMessages(nameLanguage)[namespace][code]));
  }

  it.each(LANGUAGES)('recognizes every translated name in %s', (language) => {
    expect(parseAllNames(language, language)).toEqual(codes);
  });

  it.each(LANGUAGES)('recognizes every English name in %s', (language) => {
    expect(parseAllNames(language, 'en')).toEqual(codes);
  });
});
