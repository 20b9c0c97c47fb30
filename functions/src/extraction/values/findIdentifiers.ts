import { MAX_NUMBER_LENGTH } from '../../../../src/lib/documents/documentFields';
import type { TextBlock } from '../layout/buildTextBlocks';
import { countAlphanumerics, createSpan, type Span } from '../layout/span';
import { restoreDigits } from './repairDateText';

export interface IdentifierValue extends Span {
  kind: 'identifier';
  identifier: string;
}

const MIN_CHARACTER_COUNT = 3;

const CONNECTOR = '(?: ?[/-] ?|[._]|\\. (?=\\d)| ?\\((?=\\w{1,5}\\))|(?<=\\(\\w{1,5})\\)[ /-]?)';
// A space continues a number after a short upper-case prefix and before a group that has a digit.
const INNER_SPACE = '(?<=\\b(?:[A-Z]{1,4}|Co[CP])|\\d) (?=(?:[A-Z]{1,4}[ ./-]{0,3}){0,2}\\d)';
const IDENTIFIER_PATTERN = new RegExp(
  `[A-Za-z\\d]+(?:(?:${CONNECTOR}|${INNER_SPACE})[A-Za-z\\d]+)*`,
  'g',
);

function normalizeIdentifier(text: string): string {
  return text
    .replace(/ ?([/.-]) ?/g, '$1')
    .replace(/(?<=\d)[Ool]+(?=\d)|(?<=\d{3})o\b|\bo(?=\d{3})/g, restoreDigits)
    .toUpperCase();
}

/** Finds the words that could be a document number, outside `excludedSpans`. */
export function findIdentifiers(block: TextBlock, excludedSpans: Span[]): IdentifierValue[] {
  const characters = block.text.split('');
  for (const span of excludedSpans) {
    if (span.block === block) characters.fill('\n', span.startIndex, span.endIndex);
  }
  return [...characters.join('').matchAll(IDENTIFIER_PATTERN)]
    .filter(
      ([text]) =>
        /\d/.test(text) &&
        countAlphanumerics(text) >= MIN_CHARACTER_COUNT &&
        text.length <= MAX_NUMBER_LENGTH,
    )
    .map(({ 0: text, index }) => ({
      ...createSpan(block, index, index + text.length),
      kind: 'identifier',
      identifier: normalizeIdentifier(text),
    }));
}
