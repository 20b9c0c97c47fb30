import { sumBy } from '../collections';
import type { RecognizedCharacter, TextLine } from '../textLine';

export type RecognizedText = Pick<TextLine, 'text' | 'characters'>;

const BLANK_INDEX = 0;
// The model seldom ranks a space first, so a blank frame above this probability counts as one.
const SPACE_THRESHOLD = 0.02;

function findMaximumIndex(values: Float32Array): number {
  let bestIndex = 0;
  let bestValue = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0;
    if (value > bestValue) {
      bestIndex = index;
      bestValue = value;
    }
  }
  return bestIndex;
}

/** Greedy CTC decoding of a frames × `alphabet` probability matrix. */
export function decodeCtc(probabilities: Float32Array, alphabet: string[]): RecognizedText {
  const frameCount = probabilities.length / alphabet.length;
  const spaceIndex = alphabet.length - 1;
  const characters: RecognizedCharacter[] = [];
  let text = '';
  let previousIndex = BLANK_INDEX;
  let pendingSpaceOffset: number | null = null;

  function appendSymbol(symbol: string, character: RecognizedCharacter) {
    text += symbol;
    while (characters.length < text.length) characters.push(character);
  }

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const frame = probabilities.subarray(
      frameIndex * alphabet.length,
      (frameIndex + 1) * alphabet.length,
    );
    const symbolIndex = findMaximumIndex(frame);
    const probability = frame[symbolIndex] ?? 0;
    const offset = (frameIndex + 0.5) / frameCount;
    const lastCharacter = characters.at(-1);
    if (symbolIndex === BLANK_INDEX || symbolIndex === spaceIndex) {
      if (text !== '' && (frame[spaceIndex] ?? 0) > SPACE_THRESHOLD) pendingSpaceOffset = offset;
    } else if (symbolIndex === previousIndex && lastCharacter !== undefined) {
      lastCharacter.probability = Math.max(lastCharacter.probability, probability);
    } else {
      if (pendingSpaceOffset !== null) {
        appendSymbol(' ', { offset: pendingSpaceOffset, probability: 1 });
      }
      pendingSpaceOffset = null;
      appendSymbol(alphabet[symbolIndex] ?? '', { offset, probability });
    }
    previousIndex = symbolIndex;
  }
  return { text, characters };
}

/** Estimates the number of correct characters, to compare two readings of one line. */
export function scoreRecognition({ text, characters }: RecognizedText): number {
  const printedCharacters = characters.filter((_, index) => text[index] !== ' ');
  return sumBy(printedCharacters, ({ probability }) => probability ** 3);
}
