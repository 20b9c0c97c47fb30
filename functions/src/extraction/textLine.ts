import { sumBy } from './collections';

/** A rectangle in the pixel coordinates of the upright page. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RecognizedCharacter {
  /** The horizontal position of the character's centre, from 0 (`box.left`) to 1 (`box.right`). */
  offset: number;
  probability: number;
}

/** One run of text. A wide gap, as between table cells, separates two lines. */
export interface TextLine {
  text: string;
  box: Box;
  /** One element per UTF-16 code unit of `text`. */
  characters: RecognizedCharacter[];
}

export type TextPage = TextLine[];

export function getMeanProbability({ characters }: Pick<TextLine, 'characters'>): number {
  return sumBy(characters, ({ probability }) => probability) / Math.max(1, characters.length);
}
