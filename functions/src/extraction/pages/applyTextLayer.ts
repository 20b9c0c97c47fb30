import { closest, distance } from 'fastest-levenshtein';

import { toPhraseKey } from '../layout/findPhrases';
import type { TextLine, TextPage } from '../textLine';

const MAX_TEXT_LAYER_LENGTH = 20_000;
const CHARACTERS_PER_EDIT = 4;
const CERTAIN_PROBABILITY = 0.9;

function correctLine(line: TextLine, layerWords: string[]): TextLine {
  const characters = line.characters.map((character) => ({ ...character }));
  const text = line.text.replace(/\S+/g, (word, startIndex: number) => {
    const sameLengthWords = layerWords.filter(({ length }) => length === word.length);
    if (sameLengthWords.length === 0) return word;
    const layerWord = closest(word, sameLengthWords);
    const wordCharacters = characters.slice(startIndex, startIndex + word.length);
    const isConfirmed = (index: number) =>
      toPhraseKey(word.charAt(index)) === toPhraseKey(layerWord.charAt(index));
    // The layer of a scanned PDF is another engine's OCR. So it never overrides a certain
    // character, and a character on which the two disagree stays uncertain.
    const isCompatible = wordCharacters.every(
      ({ probability }, index) => probability < CERTAIN_PROBABILITY || isConfirmed(index),
    );
    if (!isCompatible || distance(word, layerWord) > word.length / CHARACTERS_PER_EDIT) return word;
    for (const [index, character] of wordCharacters.entries()) {
      if (isConfirmed(index)) character.probability = 1;
    }
    return layerWord;
  });
  return { ...line, text, characters };
}

/**
 * Corrects recognized words with a PDF's text layer. The layer has exact characters but no
 * positions, and may hold text that is not visible, so the rendered page stays the source.
 */
export function applyTextLayer(page: TextPage, textLayer: string): TextPage {
  const layerWords = [...new Set(textLayer.slice(0, MAX_TEXT_LAYER_LENGTH).split(/\s+/))];
  return page.map((line) => correctLine(line, layerWords));
}
