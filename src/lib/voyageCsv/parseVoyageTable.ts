import { CsvFileError } from '../csv/CsvFileError';
import { parseCsv, type CsvRow } from '../csv/parseCsv';
import type { Language } from '../localization/languages';
import { MAX_VOYAGE_COUNT } from '../seaService/voyage';
import { parseDateCell } from './dateCells';
import { findHeaderRow, type HeaderRow } from './findHeaderRow';
import type { ColumnIndexes, VoyageColumn } from './voyageColumns';

/** Has no entry for a column that is absent, blank or a placeholder such as "n/a". */
export type VoyageCells = Partial<Record<VoyageColumn, string>>;

export interface VoyageRow {
  lineNumber: number;
  cells: VoyageCells;
  /** The row has text beyond the last header, so its cells may be in the wrong columns. */
  hasExtraCells: boolean;
}

export interface VoyageTable {
  headers: VoyageCells;
  ignoredHeaders: string[];
  rows: VoyageRow[];
}

// Leaves room for titles, repeated headers and subtotals.
const MAX_CSV_ROW_COUNT = 2 * MAX_VOYAGE_COUNT;
const PLACEHOLDER_PATTERN = /^(?:[-–—?*=_`]*|#?n\/a|n\.?a\.?|nil|none|null|unknown)$/i;
const TOTAL_PATTERN = /total|\bsum\b|kabuuan|всього|разом|tổng|合计|总计|कुल|মোট|එකතුව|စုစုပေါင်း/i;

function selectCells(cells: readonly string[], columnIndexes: ColumnIndexes): VoyageCells {
  return Object.fromEntries(
    Object.entries(columnIndexes)
      .map(([column, index]) => [column, cells[index] ?? ''] as const)
      .filter(([, cell]) => !PLACEHOLDER_PATTERN.test(cell)),
  );
}

function isTotalsRow(row: CsvRow, { vesselName, rank, signOn = '' }: VoyageCells): boolean {
  if (vesselName && rank) return false;
  return TOTAL_PATTERN.test(row.cells.join(' ')) && parseDateCell(signOn) === null;
}

/** Returns `null` for a totals row, a repeated header or a row with nothing in the known columns. */
function toVoyageRow(row: CsvRow, header: HeaderRow, headers: VoyageCells): VoyageRow | null {
  const cells = selectCells(row.cells, header.columnIndexes);
  if (
    isTotalsRow(row, cells) ||
    cells.signOn === headers.signOn ||
    Object.keys(cells).length === 0
  ) {
    return null;
  }
  const hasExtraCells = row.cells.slice(header.cells.length).some(Boolean);
  return { lineNumber: row.lineNumber, cells, hasExtraCells };
}

/** Locates the sea service table in CSV `text`. Throws `CsvFileError` when it is unreadable. */
export function parseVoyageTable(text: string, language: Language): VoyageTable {
  if (text.trim() === '') throw new CsvFileError('noRows');
  const header = findHeaderRow(text, language);
  const csvRows = parseCsv(text, header.delimiter, MAX_CSV_ROW_COUNT);
  const malformedRow = csvRows.find((row) => row.hasUnbalancedQuote);
  if (malformedRow) throw new CsvFileError('unbalancedQuote', { line: malformedRow.lineNumber });

  const headers = selectCells(header.cells, header.columnIndexes);
  const rows = csvRows
    .filter((row) => row.lineNumber > header.lineNumber)
    .flatMap((row) => toVoyageRow(row, header, headers) ?? []);
  if (rows.length > MAX_VOYAGE_COUNT || csvRows.length === MAX_CSV_ROW_COUNT) {
    throw new CsvFileError('tooManyRows', { max: MAX_VOYAGE_COUNT });
  }
  if (rows.length === 0) throw new CsvFileError('noRows');

  const usedIndexes = Object.values(header.columnIndexes);
  const ignoredHeaders = header.cells.filter((cell, index) => cell && !usedIndexes.includes(index));
  return { headers, ignoredHeaders, rows };
}
