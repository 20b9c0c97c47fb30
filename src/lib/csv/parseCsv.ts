import Papa from 'papaparse';

import { CsvFileError } from './CsvFileError';
import { unescapeFormula } from './formatCsv';

export interface CsvRow {
  /** 1-based, as a spreadsheet numbers rows: a line break inside a quoted cell does not count. */
  lineNumber: number;
  cells: string[];
  /** Such a row may contain the text of the rows after it. */
  hasUnbalancedQuote: boolean;
}

export function decodeCsvBytes(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new CsvFileError('notUtf8', {}, { cause: error });
  }
}

function normalizeCell(cell: string): string {
  return unescapeFormula(cell.replace(/[\n\t\u00a0\u202f]+/g, ' ').trim());
}

/** Returns the first `maxRowCount` rows that are not blank, with trimmed single-line cells. */
export function parseCsv(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let lineNumber = 0;
  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      lineNumber += 1;
      if (data.every((cell) => cell.trim() === '')) return;
      rows.push({
        lineNumber,
        cells: data.map(normalizeCell),
        hasUnbalancedQuote: errors.length > 0,
      });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}
