import { MAX_NUMBER_LENGTH } from '../../../../src/lib/documents/documentFields';
import type { TextBlock } from '../layout/buildTextBlocks';
import { countAlphanumerics, createSpan, getMinimumProbability, type Span } from '../layout/span';
import { restoreDigits } from './restoreDigits';

export interface IdentifierValue extends Span {
  kind: 'identifier';
  identifier: string;
}

const MIN_CHARACTER_COUNT = 3;

const SEPARATOR = ' ?[/-] ?|_';
// A long number wraps after a hyphen.
const LINE_WRAP = '-\\n(?=[A-Z]*\\d)';
// A full stop before a lower-case word ends a sentence.
const INNER_FULL_STOP = '\\.(?!\\w?[a-z])| \\. ?|\\. (?=\\d)';
// Short parentheses belong to the number, as in "AFF(R)/118".
const PARENTHESIS = ' ?\\((?=\\w{1,5}\\))|(?<=\\(\\w{1,5})\\)[ /-]?';
// The dotted line of a form shows between the groups of a number that is typed on it.
const DOT_LEADER = '(?:[./-]\\.|\\.[/-])(?=\\d)';
const CONNECTOR = [DOT_LEADER, SEPARATOR, LINE_WRAP, INNER_FULL_STOP, PARENTHESIS].join('|');
// A space continues a number after a short upper-case prefix and before a group that has a digit.
const INNER_SPACE = '(?<=\\b(?:[A-Z]{1,4}|Co[CP])|\\d) (?=(?:[A-Z]{1,4}[ ./-]{0,3}){0,2}\\d)';
const IDENTIFIER_PATTERN = new RegExp(
  `[A-Za-z\\d]+(?:(?:${CONNECTOR}|${INNER_SPACE})[A-Za-z\\d]+)*`,
  'g',
);
// Matches the letter in "4O7", "447o" and "o447".
const MISREAD_DIGIT_PATTERN = /(?<=\d)[Ool]+(?=\d)|(?<=\d{3})o\b|\bo(?=\d{3})/g;
// Matches the zero in "0OW", "C0C" and "SS0/12".
const MISREAD_LETTER_PATTERN =
  /(?<=^|[/.-])0(?=[A-Z])|(?<=\b[A-Z]+)0(?=[A-Z])|(?<=[A-Z]{2})0(?=[/-])/g;
const DOTTED_SEPARATOR_PATTERN = /\.?([/-])\.?|(\.)\./g;
const SPACED_SEPARATOR_PATTERN = / ?([/.-])\s?/g;

/** Resolves O against 0 and l against 1 by the neighbouring characters. */
function repairLookalikes(text: string): string {
  return text.replace(MISREAD_DIGIT_PATTERN, restoreDigits).replace(MISREAD_LETTER_PATTERN, 'O');
}

function createIdentifierValue(span: Span): IdentifierValue {
  const text = span.text
    .replace(DOTTED_SEPARATOR_PATTERN, '$1$2')
    .replace(SPACED_SEPARATOR_PATTERN, '$1');
  // Only a PDF's text layer gives every character a probability of 1.
  const isExact = getMinimumProbability(span, /\w/g) === 1;
  // The label of a wrapped number is aligned with its first line.
  const [firstLineText = ''] = span.text.split('\n');
  const { box } = createSpan(span.block, span.startIndex, span.startIndex + firstLineText.length);
  return {
    ...span,
    box,
    kind: 'identifier',
    identifier: (isExact ? text : repairLookalikes(text)).toUpperCase(),
  };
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
    .map(({ 0: text, index }) =>
      createIdentifierValue(createSpan(block, index, index + text.length)),
    );
}
