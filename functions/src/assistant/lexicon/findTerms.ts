import type { Lexicon, TrieNode } from './lexicon';
import type { Meaning, Term } from './term';
import { STEM_MARKER } from './tokenizeText';

interface TrieKey {
  key: string;
  /** The number of matched characters, plus one for a whole word. */
  specificity: number;
}

interface PhraseMatch {
  tokenCount: number;
  specificity: number;
  meanings: readonly Meaning[];
}

const MAX_STEM_LENGTH = 20;
const UNKNOWN_TOKEN_MATCH: PhraseMatch = { tokenCount: 1, specificity: 0, meanings: [] };

/** Returns the trie keys that match `token`: the token itself and each prefix as a stem. */
function listKeys(token: string): TrieKey[] {
  const stemCount = Math.min(token.length, MAX_STEM_LENGTH);
  const stemKeys = Array.from({ length: stemCount }, (_value, index) => ({
    key: token.slice(0, index + 1) + STEM_MARKER,
    specificity: index + 1,
  }));
  return [
    { key: token, specificity: token.length + 1 },
    // The tokenizer removes a final "s", which can be the last letter of a stem.
    { key: `${token}s${STEM_MARKER}`, specificity: token.length },
    ...stemKeys,
  ];
}

/** Returns the phrases that start at `startIndex`: longest first, then the most specific. */
function findMatches(
  keysByIndex: readonly TrieKey[][],
  startIndex: number,
  lexicons: readonly Lexicon[],
): PhraseMatch[] {
  const matches: PhraseMatch[] = [];

  function extendMatch(match: PhraseMatch, node: TrieNode, isFallback: boolean) {
    for (const { key, specificity } of keysByIndex[startIndex + match.tokenCount] ?? []) {
      const child = node.children.get(key);
      if (!child) continue;
      const longerMatch = {
        tokenCount: match.tokenCount + 1,
        specificity: isFallback ? 0 : match.specificity + specificity,
        meanings: child.meanings,
      };
      if (child.meanings.length > 0) matches.push(longerMatch);
      extendMatch(longerMatch, child, isFallback);
    }
  }

  for (const { root, isFallback } of lexicons) {
    extendMatch({ tokenCount: 0, specificity: 0, meanings: [] }, root, isFallback);
  }
  return matches.sort(
    (first, second) =>
      second.tokenCount - first.tokenCount || second.specificity - first.specificity,
  );
}

/**
 * Partitions `tokens` into the terms with the greatest sum of squared lengths, which favours long
 * phrases and few unknown tokens. Between equal phrases, the earlier of `lexicons` applies.
 */
export function findTerms(tokens: readonly string[], lexicons: readonly Lexicon[]): Term[] {
  const keysByIndex = tokens.map(listKeys);
  // The score and the first phrase of the best partition of each suffix of `tokens`.
  const partitions = tokens.map(() => ({ score: -1, firstMatch: UNKNOWN_TOKEN_MATCH }));
  for (const [index, partition] of [...partitions.entries()].reverse()) {
    for (const match of [...findMatches(keysByIndex, index, lexicons), UNKNOWN_TOKEN_MATCH]) {
      const matchScore = match === UNKNOWN_TOKEN_MATCH ? 0 : match.tokenCount ** 2;
      const score = matchScore + (partitions[index + match.tokenCount]?.score ?? 0);
      if (score <= partition.score) continue;
      partition.score = score;
      partition.firstMatch = match;
    }
  }

  const terms: Term[] = [];
  let index = 0;
  while (index < tokens.length) {
    const { tokenCount, meanings } = partitions[index]?.firstMatch ?? UNKNOWN_TOKEN_MATCH;
    terms.push({ tokens: tokens.slice(index, index + tokenCount), meanings });
    index += tokenCount;
  }
  return terms;
}
