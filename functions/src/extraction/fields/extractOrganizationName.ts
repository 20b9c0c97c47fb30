import type { Span } from '../layout/span';
import { formatHeading } from './formatHeading';

// A name is a run of capitalized words. It continues on the next line only at a connecting word.
const CONNECTOR = '(?:of|and|for|the|de|del|do|da|di|la|y|für|und|OF|AND|FOR|&)';
const WORD = `["“]?(?:\\b[ei])?[A-ZÀ-ÖØ-Þİ\\u4e00-\\u9fff][\\p{L}'."”-]*`;
const WORD_SEPARATOR = `(?: |(?:\\s${CONNECTOR})+\\s)`;
const NAME_START_PATTERN = new RegExp(`(?:${WORD}${WORD_SEPARATOR}){0,7}\\p{L}*$`, 'u');
const NAME_END_PATTERN = new RegExp(`^[\\p{L}]*(?:(?:(?:\\s${CONNECTOR})+\\s| )${WORD}){0,7}`, 'u');
const NAME_CONTEXT_LENGTH = 80;
const DIVISION_PATTERN = / (?:department|directorate|division|section|unit)$/i;
const PARENT_NAME_PATTERN = /^[A-Z]\w+(?: [A-Z&][A-Za-z.]*)+$/;
const STATE_TITLE_OR_PERSON_PATTERN = /republi|government|kingdom|certif|^(?:capt|dr)\b/i;
// The full stop after a shorter word, such as "Ltd.", marks an abbreviation.
const NEXT_SENTENCE_PATTERN = /(?<=\w{4})\..*$/;

/** Returns the organization that a letterhead prints above the name of its division. */
function findParentName({ block, firstLine }: Span): string | null {
  const [parentLine, divisionLine] = block.lines;
  const hasParent =
    divisionLine === firstLine &&
    DIVISION_PATTERN.test(firstLine.text) &&
    PARENT_NAME_PATTERN.test(parentLine.text) &&
    !STATE_TITLE_OR_PERSON_PATTERN.test(parentLine.text);
  return hasParent ? formatHeading(parentLine.text) : null;
}

/** Expands an organization word, such as "Academy", to the name that contains it. */
export function extractOrganizationName(word: Span): string {
  const { block, startIndex, endIndex, text } = word;
  const start =
    NAME_START_PATTERN.exec(block.text.slice(0, startIndex).slice(-NAME_CONTEXT_LENGTH))?.[0] ?? '';
  const end = NAME_END_PATTERN.exec(block.text.slice(endIndex))?.[0] ?? '';
  const name = formatHeading(`${start}${text}${end}`)
    .replace(/^The /, '')
    .replace(NEXT_SENTENCE_PATTERN, '');
  const parentName = findParentName(word);
  return parentName === null ? name : `${name}, ${parentName}`;
}
