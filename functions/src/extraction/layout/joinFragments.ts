import type { Box, TextLine } from '../textLine';
import { mergeBoxes } from './geometry';

function rescaleCharacters({ characters, box }: TextLine, target: Box) {
  return characters.map(({ offset, probability }) => ({
    offset:
      (box.left + offset * (box.right - box.left) - target.left) / (target.right - target.left),
    probability,
  }));
}

/** Where two boxes overlap, OCR also reads the first character of `second` at the end of `first`. */
function removeDuplicateCharacter(first: TextLine, second: TextLine): TextLine {
  const suffix = ` ${second.text.charAt(0)}`;
  const lastOffset = first.characters.at(-1)?.offset ?? 0;
  const lastCharacterX = first.box.left + lastOffset * (first.box.right - first.box.left);
  if (lastCharacterX < second.box.left || !first.text.endsWith(suffix)) return first;
  return {
    ...first,
    text: first.text.slice(0, -suffix.length),
    characters: first.characters.slice(0, -suffix.length),
  };
}

export function joinFragments(line: TextLine, second: TextLine): TextLine {
  const first = removeDuplicateCharacter(line, second);
  const box = mergeBoxes(first.box, second.box);
  const space = { offset: (first.box.right - box.left) / (box.right - box.left), probability: 1 };
  return {
    text: `${first.text} ${second.text}`,
    box,
    characters: [...rescaleCharacters(first, box), space, ...rescaleCharacters(second, box)],
  };
}
