import {
  DOCUMENT_CATALOGUE,
  getCatalogueEntry,
} from '../../../../src/lib/catalogue/documentCatalogue';
import { MONTH_NUMBERS } from '../../../../src/lib/dates/monthNames';
import type { CountryCode } from '../../../../src/lib/localization/countries';
import { FLAG_ALIASES } from '../../../../src/lib/seaService/flagAliases';
import { createCountryParser } from '../../../../src/lib/seaService/nameParsers';
import { RANK_ALIASES } from '../../../../src/lib/seaService/rankAliases';
import { VESSEL_TYPE_KEYWORDS } from '../../../../src/lib/seaService/vesselTypeKeywords';
import { VESSEL_TYPES } from '../../../../src/lib/seaService/voyage';
import type { PhraseTable, Vocabulary } from './vocabulary';

// Abbreviations such as "set", "out" and "mag" are ordinary words in another language.
const MONTH_ABBREVIATION_PATTERN = /^[a-z\p{Script=Cyrillic}]{3}$/u;

const DOCUMENT_ALIASES = DOCUMENT_CATALOGUE.map(({ id, title, aliases, fallbackAliases = [] }) => ({
  id,
  aliases: [title, ...aliases, ...fallbackAliases],
}));

/** Lists each alias that starts with a country, such as "Panama Endorsement", under that country. */
function buildCountryTable(): PhraseTable<CountryCode> {
  const parseCountry = createCountryParser('en');
  const table = { ...FLAG_ALIASES };
  for (const alias of DOCUMENT_ALIASES.flatMap(({ aliases }) => aliases)) {
    const words = alias.split(' ');
    const country = words
      .map((_word, index) => parseCountry(words.slice(0, index).join(' ')))
      .find(Boolean);
    if (country) table[country] = `${table[country] ?? ''} | ${alias}`;
  }
  return table;
}

function listMonthNames(): string {
  const names = [...MONTH_NUMBERS.keys()].filter((name) => !MONTH_ABBREVIATION_PATTERN.test(name));
  return Array.from({ length: 12 }, (_value, index) =>
    names.filter((name) => MONTH_NUMBERS.get(name) === index + 1).join('/'),
  ).join('|');
}

/** The names that the scanner and the CSV import also recognise. */
export const SHARED_VOCABULARY: Vocabulary = {
  documents: Object.fromEntries(DOCUMENT_ALIASES.map(({ id, aliases }) => [id, aliases.join('|')])),
  // In a question, the word "visa" refers to every visa.
  categories: { visa: getCatalogueEntry('otherVisa').fallbackAliases?.join('|') },
  ranks: RANK_ALIASES,
  vesselTypes: Object.fromEntries(
    VESSEL_TYPES.map((vesselType) => [vesselType, VESSEL_TYPE_KEYWORDS[vesselType].join('|')]),
  ),
  countries: buildCountryTable(),
  months: listMonthNames(),
};
