import { CsvFileError } from '../csv/CsvFileError';
import { parseCsv } from '../csv/parseCsv';
import type { Language } from '../localization/languages';
import { loadMessages } from '../localization/messages';
import { createColumnFinder, listMissingColumns, type ColumnIndexes } from './voyageColumns';

export interface HeaderRow {
  delimiter: string;
  lineNumber: number;
  cells: string[];
  columnIndexes: ColumnIndexes;
}

const DELIMITERS = [',', ';', '\t', '|'];
// An agency's application form has personal details and certificates above the sea service.
const MAX_HEADER_SEARCH_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 100;
const MAX_HEADER_SEARCH_LENGTH = 50_000;

// Papa Parse's own delimiter detection fails on title rows, so the header selects the delimiter.
export function findHeaderRow(text: string, language: Language): HeaderRow {
  const findColumns = createColumnFinder(language);
  let fewestMissingColumns = listMissingColumns({});
  for (const delimiter of DELIMITERS) {
    const rows = parseCsv(
      text.slice(0, MAX_HEADER_SEARCH_LENGTH),
      delimiter,
      MAX_HEADER_SEARCH_ROW_COUNT,
    );
    for (const [rowIndex, row] of rows.entries()) {
      // A header cell that is merged across two rows has its text in the upper one.
      const cells = row.cells
        .slice(0, MAX_COLUMN_COUNT)
        .map((cell, index) => cell || (rows[rowIndex - 1]?.cells[index] ?? ''));
      const columnIndexes = findColumns(cells);
      const missingColumns = listMissingColumns(columnIndexes);
      if (missingColumns.length === 0) {
        return { delimiter, lineNumber: row.lineNumber, cells, columnIndexes };
      }
      if (missingColumns.length < fewestMissingColumns.length) {
        fewestMissingColumns = missingColumns;
      }
    }
  }
  const labels = loadMessages(language).voyageFields;
  const columns = fewestMissingColumns.map((column) => labels[column]).join(', ');
  throw new CsvFileError('missingColumns', { columns });
}
