import { extractFields } from '../../../functions/src/extraction/extractFields';

const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 22;
const LINE_PITCH = 26;

/** Lays `pageText` out on a monospaced grid. Three or more spaces separate the cells of a row. */
export function buildTextPage(pageText, probability = 0.99) {
  return pageText.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: {1,2}\S+)*/g)].map(({ 0: text, index }) => ({
      text,
      box: {
        left: index * CHARACTER_WIDTH,
        right: (index + text.length) * CHARACTER_WIDTH,
        top: rowIndex * LINE_PITCH,
        bottom: rowIndex * LINE_PITCH + LINE_HEIGHT,
      },
      characters: text.split('').map((_, characterIndex) => ({
        offset: (characterIndex + 0.5) / text.length,
        probability,
      })),
    })),
  );
}

export function extractFromText(...pageTexts) {
  return extractFields(pageTexts.map((pageText) => buildTextPage(pageText)));
}

/** Extracts from a course certificate whose remaining content is `bodyText`. */
export function extractFromCertificate(bodyText) {
  return extractFromText(`Advanced Fire Fighting\n\n\n${bodyText}`);
}
