import { normalizeForSearch } from '../text/normalizeText';
import { DOCUMENT_CATALOGUE, type CatalogueEntry } from './documentCatalogue';

interface IndexedAlias {
  entry: CatalogueEntry;
  tokens: string[];
  specificity: number;
}

const STOP_WORDS = new Set('a an and certificate cert for in of on the to'.split(' '));
// These abbreviations are also ordinary words or numbers, so they must be the whole name.
const WHOLE_NAME_ALIASES = new Set(['sea', 'sat', 'pp', '988']);
const SEPARATOR_PATTERN = /[\s!-%(-/:-@[-`{-~–—“”，。？（）：]+/;
const HAN_CHARACTER_PATTERN = /[\u4e00-\u9fff]/g;
const TOKEN_WEIGHT = 100;
const FALLBACK_PENALTY = 10_000;

/** Returns the distinct words of `name`, without stop words and without a final "s" or "'s". */
function tokenizeName(name: string): Set<string> {
  const words = normalizeForSearch(name)
    .replace(/['’]/g, '')
    .replace(HAN_CHARACTER_PATTERN, ' $& ')
    .split(SEPARATOR_PATTERN)
    .map((word) => (word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word));
  return new Set(words.filter((word) => word !== '' && word !== '&' && !STOP_WORDS.has(word)));
}

/** Indexes each alias under its longest token, so that a lookup tests only a few aliases. */
function buildAliasIndex(): Map<string, IndexedAlias[]> {
  const index = new Map<string, IndexedAlias[]>();

  function addAlias(entry: CatalogueEntry, alias: string, penalty: number) {
    const tokens = [...tokenizeName(alias)].sort((first, second) => second.length - first.length);
    const specificity = tokens.length * TOKEN_WEIGHT + tokens.join('').length - penalty;
    const key = tokens[0] ?? '';
    index.set(key, [...(index.get(key) ?? []), { entry, tokens, specificity }]);
  }

  for (const entry of DOCUMENT_CATALOGUE) {
    for (const alias of [entry.title, ...entry.aliases]) addAlias(entry, alias, 0);
    for (const alias of entry.fallbackAliases ?? []) addAlias(entry, alias, FALLBACK_PENALTY);
  }
  return index;
}

const ALIAS_INDEX = buildAliasIndex();

/** Returns the entry with the most specific title or alias whose words all occur in `name`. */
export function findCatalogueEntry(name: string): CatalogueEntry | null {
  const nameTokens = tokenizeName(name);
  let bestAlias: IndexedAlias | null = null;
  for (const nameToken of nameTokens) {
    if (nameTokens.size > 1 && WHOLE_NAME_ALIASES.has(nameToken)) continue;
    for (const alias of ALIAS_INDEX.get(nameToken) ?? []) {
      if (bestAlias !== null && alias.specificity <= bestAlias.specificity) continue;
      const hasAllTokens = alias.tokens.every((token) => nameTokens.has(token));
      if (hasAllTokens && !alias.entry.excludedNamePattern?.test(name)) bestAlias = alias;
    }
  }
  return bestAlias?.entry ?? null;
}
