import { decodeCsvBytes } from '../../../src/lib/csv/parseCsv';
import { parseVoyageTable } from '../../../src/lib/voyageCsv/parseVoyageTable';
import { planVoyageImport } from '../../../src/lib/voyageCsv/planVoyageImport';

export const CURRENT_DATE = '2027-01-08';

/** Runs the importer on a UTF-8 file that consists of `lines`. */
export function planCsvImport(lines, options = {}) {
  const { language = 'en' } = options;
  const text = decodeCsvBytes(new TextEncoder().encode(lines.join('\n')));
  return planVoyageImport(parseVoyageTable(text, language).rows, {
    language,
    currentDate: CURRENT_DATE,
    existingVoyages: [],
    selectedDateOrder: null,
    ...options,
  });
}

export function summarizeIssues(issues) {
  return issues.map(({ row, cause }) => [row.lineNumber, cause]);
}
