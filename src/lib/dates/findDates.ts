import { normalizeDigits } from '../text/normalizeText';
import { isIsoDate, type IsoDate } from './isoDate';
import { parseMonthName } from './monthNames';

export interface DateMatch {
  /** `text.slice(startIndex, endIndex)`. */
  rawText: string;
  startIndex: number;
  endIndex: number;
  /** The distinct readings, day-first before month-first. Two readings mean an ambiguous date. */
  candidates: [IsoDate, ...IsoDate[]];
  /**
   * The date under each convention, or `null` if that convention gives no calendar date (13/01
   * month-first). Both are equal when the spelling fixes the order (4 March, 2027-03-04).
   */
  dayFirst: IsoDate | null;
  monthFirst: IsoDate | null;
}

interface DateFormat {
  pattern: RegExp;
  /** The meaning of the three capture groups; `numeric` is either `dmy` or `mdy`. */
  order: 'ymd' | 'dmy' | 'mdy' | 'numeric';
}

// Two-digit years below this value are in the 2000s, and the others in the 1900s.
const CENTURY_PIVOT = 60;
const ROMAN_MONTHS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');

// Latin, Greek, Cyrillic, Devanagari, Bengali, Sinhala and Burmese letters.
const LETTER = '[a-zÀ-ɏͰ-ӿ\\u0900-\\u09ff\\u0d80-\\u0dff\\u1000-\\u109f\\u200d]';
// A passport prints the month in two languages, as in "MAR/MARS".
const MONTH = `(${LETTER}{2,14}(?: ?/ ?${LETTER}{2,14})?)`;
const NUMBER = '(\\d{1,2})';
const DAY = `${NUMBER}(?: ?(?:st|nd|rd|th|er|º|°))?`;
const FULL_YEAR = '((?:19|20)\\d\\d)';
const YEAR = "['’]?((?:19|20)\\d\\d|\\d\\d(?!:\\d))";
const GAP = '[\\s.,/–-]{0,3}';
const SEPARATOR = ' ?[./–-] ?';

function createFormat(order: DateFormat['order'], source: string): DateFormat {
  return { order, pattern: new RegExp(`(?<!\\d)${source}(?!\\d)`, 'gi') };
}

/** Where two formats match overlapping text, the earlier one applies. */
const DATE_FORMATS = [
  createFormat('ymd', `${FULL_YEAR} ?[年년] ?${NUMBER} ?[月월] ?${NUMBER}(?: ?[日일号])?`),
  createFormat('dmy', `${NUMBER} ?(?:th[aá]ng|thg) ?${NUMBER}(?: ?n[aă]m|,)? ?${FULL_YEAR}`),
  createFormat('numeric', `${NUMBER} ?\\. ?${NUMBER} ?\\. ?${FULL_YEAR}`),
  createFormat('numeric', `${NUMBER} ?/ ?${NUMBER} ?/ ?${FULL_YEAR}`),
  createFormat('ymd', `${FULL_YEAR}-${NUMBER}-${NUMBER}(?!-\\d{4}(?!-\\d))`),
  createFormat('numeric', `(?<!\\d[./])${NUMBER}${SEPARATOR}${NUMBER}${SEPARATOR}${FULL_YEAR}`),
  createFormat('ymd', `${FULL_YEAR}${SEPARATOR}${NUMBER}${SEPARATOR}${NUMBER}`),
  createFormat(
    'dmy',
    `${DAY}${GAP}(?:day ?)?(?:of ?|de |ng )?${MONTH}${GAP}(?:del? )?${FULL_YEAR}`,
  ),
  createFormat('mdy', `(?<!${LETTER})${MONTH}${GAP}${DAY}${GAP}${FULL_YEAR}`),
  createFormat('ymd', `${FULL_YEAR}${GAP}${MONTH}${GAP}${DAY}`),
  createFormat('dmy', `${DAY}${GAP}${MONTH}${GAP}${YEAR}`),
  createFormat('mdy', `(?<!${LETTER})${MONTH}${GAP}${DAY}(?:, ?|[ /-])${YEAR}`),
  createFormat('dmy', `${NUMBER}[ ./-]{1,2}([ivx]{1,4})[ ./-]{1,2}${FULL_YEAR}`),
  createFormat('numeric', `(?<!\\d[./])${NUMBER}[./-]${NUMBER}[./-]${YEAR}(?![./]\\d)`),
  createFormat('numeric', `(\\d\\d) {1,2}(\\d\\d) {1,2}${FULL_YEAR}`),
  createFormat('ymd', `${FULL_YEAR} (\\d\\d) (\\d\\d)`),
];

function parseMonth(text: string): number | null {
  if (/^\d+$/.test(text)) return Number(text);
  const romanIndex = ROMAN_MONTHS.indexOf(text.toLowerCase());
  if (romanIndex >= 0) return romanIndex + 1;
  const [firstName = '', secondName = ''] = text.split(/ ?\/ ?/);
  return parseMonthName(secondName) ?? parseMonthName(firstName);
}

/** Builds a date from a two- or four-digit `year` and a `month` number or name, if it exists. */
export function buildIsoDate(year: string, month: string, day: string): IsoDate | null {
  const monthNumber = parseMonth(month);
  if (monthNumber === null) return null;
  const fullYear = year.padStart(4, Number(year) < CENTURY_PIVOT ? '20' : '19');
  const date = `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : null;
}

function parseMatch(match: RegExpExecArray, order: 'ymd' | 'dmy' | 'mdy'): IsoDate | null {
  const [, first = '', second = '', third = ''] = match;
  if (order === 'ymd') return buildIsoDate(first, second, third);
  return order === 'dmy' ? buildIsoDate(third, second, first) : buildIsoDate(third, first, second);
}

/** Finds every complete calendar date in `text`, in order of position. */
export function findDates(text: string): DateMatch[] {
  let remainingText = normalizeDigits(text);
  const matches: DateMatch[] = [];
  for (const { pattern, order } of DATE_FORMATS) {
    if (!/\d/.test(remainingText)) break;
    for (const match of remainingText.matchAll(pattern)) {
      const dayFirst = parseMatch(match, order === 'numeric' ? 'dmy' : order);
      const monthFirst = order === 'numeric' ? parseMatch(match, 'mdy') : dayFirst;
      const date = dayFirst ?? monthFirst;
      if (date === null) continue;
      const startIndex = match.index;
      const endIndex = startIndex + match[0].length;
      const rawText = text.slice(startIndex, endIndex);
      const candidates: DateMatch['candidates'] =
        monthFirst === null || monthFirst === date ? [date] : [date, monthFirst];
      matches.push({ rawText, startIndex, endIndex, candidates, dayFirst, monthFirst });
      // Masking keeps later formats from matching a part of this date.
      remainingText =
        remainingText.slice(0, startIndex).padEnd(endIndex, '#') + remainingText.slice(endIndex);
    }
  }
  return matches.sort((first, second) => first.startIndex - second.startIndex);
}
