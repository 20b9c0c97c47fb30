import Papa from 'papaparse';

// Text that already looks escaped is escaped again, so that `unescapeFormula` is an exact inverse.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/**
 * Prefixes an apostrophe to text that a spreadsheet would evaluate. The byte order mark makes
 * Excel read the file as UTF-8.
 */
export function formatCsv(rows: (string | number | null)[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
