import type { DocumentFields } from '../documents/documentFields';
import { COUNTRY_CODES, ENGLISH_COUNTRY_NAMES, type CountryCode } from '../localization/countries';
import { normalizeForSearch } from '../text/normalizeText';
import { splitPhrases } from '../text/splitPhrases';

/**
 * Adjectives, short names and administrations that identify a flag state on a certificate. They
 * match inside free text, where `FLAG_ALIASES` such as "PAN" and "NOR" would be ambiguous.
 */
const ISSUER_ALIASES: Partial<Record<CountryCode, string>> = {
  AG: 'Antigua | ADOMS',
  BS: 'Bahamian | BMA',
  CN: 'Chinese',
  CY: 'Cypriot',
  DK: 'Danish | DIS',
  GB: 'UK | MCA | Maritime and Coastguard Agency',
  GR: 'Greek | Hellenic',
  HK: 'Hong Kong | HK',
  IN: 'Indian | DG Shipping',
  KY: 'Cayman',
  LR: 'Liberian | LISCR',
  MH: 'Marshall | RMI | IRI',
  MT: 'Maltese',
  NL: 'Dutch',
  NO: 'Norwegian | NIS',
  PA: 'Panamanian | AMP | SEGUMAR',
  PH: 'Philippine | Maritime Industry Authority',
  PT: 'Portuguese | Madeira',
  RO: 'Romanian',
  SG: 'MPA',
  UA: 'Ukrainian',
  US: 'United States | US | USA | USCG',
  VN: 'Vietnam | Viet Nam | Vinamarine',
};

function normalizeWords(text: string): string {
  return normalizeForSearch(text)
    .replace(/&/g, ' and ')
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

/** Creates a function that returns the first country in a document's `issuer`, else in its `name`. */
export function createIssuingCountryFinder(): (document: DocumentFields) => CountryCode | null {
  const codesByName = new Map(
    COUNTRY_CODES.flatMap((code) =>
      [ENGLISH_COUNTRY_NAMES[code], ...splitPhrases(ISSUER_ALIASES[code] ?? '')].map(
        (name) => [normalizeWords(name), code] as const,
      ),
    ),
  );
  // Longest first, so that "Guinea-Bissau" does not match as "Guinea".
  const names = [...codesByName.keys()].sort((first, second) => second.length - first.length);
  const namePattern = new RegExp(`\\b(?:${names.join('|')})\\b`);

  return ({ name, issuer }) => {
    const match = namePattern.exec(normalizeWords(`${issuer ?? ''} ${name}`));
    return codesByName.get(match?.[0] ?? '') ?? null;
  };
}
