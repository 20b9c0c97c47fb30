import { COUNTRY_CODES, type CountryCode } from '../localization/countries';
import type { Language } from '../localization/languages';
import { loadMessages, type Messages } from '../localization/messages';
import { removeParentheticals, splitLookupWords, toLookupKey } from '../text/lookupKey';
import { splitPhrases } from '../text/splitPhrases';
import { FLAG_ALIASES } from './flagAliases';
import { RANK_ALIASES } from './rankAliases';
import { RANK_CODES, type RankCode } from './ranks';
import { VESSEL_TYPE_KEYWORDS } from './vesselTypeKeywords';
import { VESSEL_TYPES, type VesselType } from './voyage';

/** Returns the code that `text` names in English or in the parser's language, or `null`. */
type NameParser<Code> = (text: string) => Code | null;

const IGNORED_WORDS = ['the', 'and'];

function createNameParser<Code extends string>(
  language: Language,
  codes: readonly Code[],
  selectNames: (messages: Messages) => Record<Code, string>,
  aliases: Partial<Record<Code, string>> = {},
): NameParser<Code> {
  const englishNames = selectNames(loadMessages('en'));
  const translatedNames = selectNames(loadMessages(language));
  // English names come last and overwrite equal translations, so that an export imports alike in
  // any language.
  const entries = [
    ...codes.map((code) => ({ name: translatedNames[code], code })),
    ...codes.flatMap((code) =>
      [code, englishNames[code], ...splitPhrases(aliases[code] ?? '')].map((name) => ({
        name,
        code,
      })),
    ),
  ];
  const codesByName = new Map(entries.map(({ name, code }) => [name.toLowerCase(), code]));
  const codesByKey = new Map(
    entries.map(({ name, code }) => [toLookupKey(name, IGNORED_WORDS), code]),
  );
  // Accents are compared first: Vietnamese "Áo" is Austria, and "AO" is Angola.
  return (text) =>
    codesByName.get(text.trim().normalize().toLowerCase()) ??
    codesByKey.get(toLookupKey(text, IGNORED_WORDS)) ??
    null;
}

export function createRankParser(language: Language): NameParser<RankCode> {
  return createNameParser(language, RANK_CODES, ({ ranks }) => ranks, RANK_ALIASES);
}

export function createCountryParser(language: Language): NameParser<CountryCode> {
  const parseName = createNameParser(
    language,
    COUNTRY_CODES,
    ({ countries }) => countries,
    FLAG_ALIASES,
  );
  return (text) => parseName(text) ?? parseName(removeParentheticals(text));
}

function findVesselTypeByKeyword(text: string): VesselType | null {
  const words = [...splitLookupWords(text), toLookupKey(text)];
  const hasKeyword = (vesselType: VesselType) =>
    VESSEL_TYPE_KEYWORDS[vesselType].some((keyword) => words.includes(keyword));
  return VESSEL_TYPES.find(hasKeyword) ?? null;
}

export function createVesselTypeParser(language: Language): NameParser<VesselType> {
  const parseName = createNameParser(language, VESSEL_TYPES, ({ vesselTypes }) => vesselTypes);
  return (text) => parseName(text) ?? findVesselTypeByKeyword(text);
}
