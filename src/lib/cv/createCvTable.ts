import type { CvColumn, CvTable } from './cvModel';

export interface ColumnDefinition<Entry> extends CvColumn {
  getLines: (entry: Entry) => (string | null | false)[];
  isWarning?: (entry: Entry) => boolean;
}

/** Creates one row per entry, and omits each column that is empty in every row. */
export function createCvTable<Entry>(
  definitions: readonly ColumnDefinition<Entry>[],
  entries: readonly Entry[],
): Pick<CvTable, 'columns' | 'rows'> {
  const usedDefinitions = definitions.filter(({ getLines }) =>
    entries.some((entry) => getLines(entry).some(Boolean)),
  );
  return {
    columns: usedDefinitions.map(({ label, width, isNumeric }) => ({ label, width, isNumeric })),
    rows: entries.map((entry) =>
      usedDefinitions.map(({ getLines, isWarning }) => ({
        lines: getLines(entry).filter((line): line is string => Boolean(line)),
        isWarning: isWarning?.(entry) ?? false,
      })),
    ),
  };
}
