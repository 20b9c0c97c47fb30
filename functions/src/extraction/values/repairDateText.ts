import { distance } from 'fastest-levenshtein';

import { parseMonthName } from '../../../../src/lib/dates/monthNames';
import { ORDINAL_DAYS, TENS } from '../vocabulary/ordinalDays';
import { restoreDigits } from './restoreDigits';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const ABBREVIATIONS = MONTH_NAMES.map((name) => name.slice(0, 3));
const ABBREVIATION = `(?:${ABBREVIATIONS.join('|').toUpperCase()})`;
const MIN_FUZZY_NAME_LENGTH = 5;

const MISREAD_ABBREVIATIONS: Record<string, string> = {
  '0CT': 'OCT',
  N0V: 'NOV',
  JU1: 'JUL',
  JUI: 'JUL',
  '5EP': 'SEP',
  FE8: 'FEB',
  AU6: 'AUG',
};
// The lookahead excludes the French "juin" and "juillet".
const MISREAD_ABBREVIATION_PATTERN = new RegExp(
  `(?:${Object.keys(MISREAD_ABBREVIATIONS).join('|')})(?![nl])`,
  'gi',
);
// Matches "2O27" and the "O1" of "O1JAN".
const DIGIT_LOOKALIKE_PATTERN = /(?<![A-Za-z])[\dOoIl]+(?![A-Za-z])|\b[OIl]\d/g;
// The other language of a bilingual month, such as "БЕР/MAR", is often misread.
const LEADING_TRANSLATION_PATTERN = new RegExp(
  `(?<=\\b\\d\\d ?)\\S{0,2}[^\\d\\s/]\\S{0,2}(?: ?[/I7] ?|(?<=[A-Z]{2}) ?)(?=${ABBREVIATION} ?\\d\\d)`,
  'g',
);
// Matches "/MARS" in "13 MAR/MARS 29".
const TRAILING_TRANSLATION_PATTERN = new RegExp(
  `(?<=\\d ?${ABBREVIATION}) ?-?[/I]? ?[A-Z][A-Z0]{1,3}[A-Z](?= ?\\d\\d)`,
  'g',
);

const ORDINAL_DAY_PATTERN = new RegExp(
  `\\b(?:(twenty|thirty)[ -]?)?(${Object.keys(ORDINAL_DAYS).join('|')})(?= ?(?:day ?)?of)`,
  'gi',
);

// Matches a comma or colon that stands for a full stop in "21,10:2027".
const MISREAD_SEPARATOR_PATTERN =
  /(?<=\b\d\d)[,:·](?= ?\d\d[.,:·] ?\d{4})|(?<=\b\d\d[.,:·] ?\d\d)[,:·](?= ?\d{4})/g;

// "21 10 27" is a date only as a whole value; within a line, it may be a telephone number.
const SPACED_SHORT_DATE_PATTERN = /(?<=^|: ?)(\d\d) (\d\d) (\d\d)$/gm;

// Matches "Day 27 Month 01 Year ".
const NAMED_PARTS_PATTERN = /day:? ?\d\d? ?month:? ?\w{1,9} ?year:? ?(?=\d{4})/gi;
const WORD_BEFORE_DIGIT_PATTERN = /[a-z]{4,}(?=[ ,.-]*\d)/gi;
const HYPHEN_LOOKALIKE_PATTERN = /[—一](?=\w)/g;
const FORM_FILLER_PATTERN = /[_"”*]/g;

function repairMonthName(word: string): string {
  if (parseMonthName(word) !== null) return word;
  const name = MONTH_NAMES.find(
    (candidate) =>
      candidate.length >= MIN_FUZZY_NAME_LENGTH && distance(candidate, word.toLowerCase()) === 1,
  );
  return name?.slice(0, 3).padEnd(word.length) ?? word;
}

function replaceOrdinalDay(text: string, tens: string | undefined, ordinal: string): string {
  const day = ORDINAL_DAYS[ordinal.toLowerCase()] ?? 0;
  const tensValue = tens === undefined ? 0 : (TENS[tens.toLowerCase()] ?? 0);
  return String(tensValue + day).padStart(text.length);
}

function replaceWithSpaces(text: string): string {
  return ' '.repeat(text.length);
}

/** Converts "Day 27 Month 01 Year " to "27.01.", padded with spaces. */
function removePartNames(text: string): string {
  return text
    .replace(/day:?/i, replaceWithSpaces)
    .replace(/(?:month|year):?/gi, (name) => '.'.padEnd(name.length));
}

/** Corrects the OCR errors that are common in dates. Every character keeps its index. */
export function repairDateText(text: string): string {
  return text
    .replace(
      MISREAD_ABBREVIATION_PATTERN,
      (word) => MISREAD_ABBREVIATIONS[word.toUpperCase()] ?? word,
    )
    .replace(WORD_BEFORE_DIGIT_PATTERN, repairMonthName)
    .replace(DIGIT_LOOKALIKE_PATTERN, (word) => (/\d/.test(word) ? restoreDigits(word) : word))
    .replace(LEADING_TRANSLATION_PATTERN, replaceWithSpaces)
    .replace(TRAILING_TRANSLATION_PATTERN, replaceWithSpaces)
    .replace(MISREAD_SEPARATOR_PATTERN, '.')
    .replace(ORDINAL_DAY_PATTERN, replaceOrdinalDay)
    .replace(NAMED_PARTS_PATTERN, removePartNames)
    .replace(SPACED_SHORT_DATE_PATTERN, '$1.$2.$3')
    .replace(HYPHEN_LOOKALIKE_PATTERN, '-')
    .replace(FORM_FILLER_PATTERN, ' ');
}
