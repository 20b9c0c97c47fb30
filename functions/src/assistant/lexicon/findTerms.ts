import type { Lexicon, TrieNode } from './lexicon';
import type { Meaning, Term } from './term';
import { STEM_MARKER } from './tokenizeText';

interface PhraseMatch {
  startIndex: number;
  tokenCount: number;
  /** The number of matched characters, plus one for each whole word. */
  specificity: number;
  meanings: readonly Meaning[];
}

const MAX_STEM_LENGTH = 20;

/** Returns the trie keys that match `token`: the token itself and each prefix as a stem. */
function listKeys(token: string): { key: string; specificity: number }[] {
  const stemCount = Math.min(token.length, MAX_STEM_LENGTH);
  const stemKeys = Array.from({ length: stemCount }, (_value, index) => ({
    key: token.slice(0, index + 1) + STEM_MARKER,
    specificity: index + 1,
  }));
  return [{ key: token, specificity: token.length + 1 }, ...stemKeys];
}

function findMatches(tokens: readonly string[], lexicons: readonly Lexicon[]): PhraseMatch[] {
  const keysByIndex = tokens.map(listKeys);
  const matches: PhraseMatch[] = [];

  function extendMatch(match: PhraseMatch, node: TrieNode, isFallback: boolean) {
    for (const { key, specificity } of keysByIndex[match.startIndex + match.tokenCount] ?? []) {
      const child = node.children.get(key);
      if (!child) continue;
      const longerMatch = {
        startIndex: match.startIndex,
        tokenCount: match.tokenCount + 1,
        specificity: isFallback ? 0 : match.specificity + specificity,
        meanings: child.meanings,
      };
      if (child.meanings.length > 0) matches.push(longerMatch);
      extendMatch(longerMatch, child, isFallback);
    }
  }

  for (const startIndex of tokens.keys()) {
    for (const { root, isFallback } of lexicons) {
      extendMatch({ startIndex, tokenCount: 0, specificity: 0, meanings: [] }, root, isFallback);
    }
  }
  return matches;
}

/**
 * Partitions `tokens` into terms. Of two overlapping phrases the longer applies, then the more
 * specific, then the one that starts first, then the one from the earlier of `lexicons`.
 */
export function findTerms(tokens: readonly string[], lexicons: readonly Lexicon[]): Term[] {
  const matches = findMatches(tokens, lexicons).sort(
    (first, second) =>
      second.tokenCount - first.tokenCount || second.specificity - first.specificity,
  );
  const matchesByIndex = tokens.map((): PhraseMatch | null => null);
  for (const match of matches) {
    const endIndex = match.startIndex + match.tokenCount;
    if (matchesByIndex.slice(match.startIndex, endIndex).some(Boolean)) continue;
    matchesByIndex.fill(match, match.startIndex, endIndex);
  }
  return matchesByIndex.flatMap((match, index) => {
    if (match && match.startIndex !== index) return [];
    const endIndex = index + (match?.tokenCount ?? 1);
    return { tokens: tokens.slice(index, endIndex), meanings: match?.meanings ?? [] };
  });
}
