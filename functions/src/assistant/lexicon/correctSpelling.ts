import { distance } from 'fastest-levenshtein';

import type { Lexicon } from './lexicon';
import { STEM_MARKER } from './tokenizeText';

const MIN_TOKEN_LENGTH = 4;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_SUBSTITUTION = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_STEM_LENGTH = 6;
const COMMON_PREFIX_LENGTH_FOR_TWO_EDITS = 3;
/** Orders a stem with one edit after a whole word with one edit and before a word with two. */
const STEM_MATCH_DISTANCE = 1.5;

function isTransposition(token: string, word: string): boolean {
  const index = [...token].findIndex((character, position) => character !== word[position]);
  const swappedPair = token.charAt(index + 1) + token.charAt(index);
  return token.slice(0, index) + swappedPair + token.slice(index + 2) === word;
}

/** Returns the edit distance, or `Infinity` when it is too large for words of this length. */
function measureWordDistance(token: string, word: string): number {
  if (isTransposition(token, word)) return 1;
  // Replacing a letter of a short word usually gives another word: "match" and "march".
  const minLength =
    token.length === word.length ? MIN_LENGTH_FOR_SUBSTITUTION : MIN_LENGTH_FOR_ONE_EDIT;
  if (word.length < minLength) return Infinity;
  const allowsTwoEdits =
    Math.min(token.length, word.length) >= MIN_LENGTH_FOR_TWO_EDITS &&
    word.startsWith(token.slice(0, COMMON_PREFIX_LENGTH_FOR_TWO_EDITS));
  const maxDistance = allowsTwoEdits ? 2 : 1;
  const editDistance = distance(token, word);
  return editDistance <= maxDistance ? editDistance : Infinity;
}

/** Returns `Infinity` unless `stem` is one edit from a prefix of `token`. */
function measureStemDistance(token: string, stem: string): number {
  if (stem.length < MIN_STEM_LENGTH) return Infinity;
  const prefixes = [-1, 0, 1].map((offset) => token.slice(0, stem.length + offset));
  const hasMatch = prefixes.some((prefix) => measureWordDistance(prefix, stem) === 1);
  return hasMatch ? STEM_MATCH_DISTANCE : Infinity;
}

/** Returns the nearest word of `lexicons` that has the same first letter, or `token` itself. */
export function correctSpelling(token: string, lexicons: readonly Lexicon[]): string {
  // A Burmese token is one syllable, and one edit turns it into an unrelated syllable.
  if (token.length < MIN_TOKEN_LENGTH || /\p{Script=Myanmar}/u.test(token)) return token;
  let nearestMatch = { word: token, distance: Infinity };
  for (const { tokens } of lexicons) {
    for (const candidate of tokens) {
      if (candidate[0] !== token[0]) continue;
      const word = candidate.replace(STEM_MARKER, '');
      const measureDistance = word === candidate ? measureWordDistance : measureStemDistance;
      const candidateDistance = token === word ? 0 : measureDistance(token, word);
      if (candidateDistance < nearestMatch.distance) {
        nearestMatch = { word, distance: candidateDistance };
      }
    }
  }
  return nearestMatch.word;
}
