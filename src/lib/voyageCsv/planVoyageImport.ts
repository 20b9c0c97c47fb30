import type { IsoDate } from '../dates/isoDate';
import type { Language } from '../localization/languages';
import type { VoyageContent, VoyageSummary } from '../seaService/voyage';
import { findActiveVoyage, findLatestVoyage, isVoyageActive } from '../seaService/voyageDates';
import { getVoyageKey } from '../seaService/voyageKeys';
import { createRowParser, type ParsedRow, type RowParserOptions } from './createRowParser';
import { analyzeDateOrder, type AmbiguousDate, type DateOrder } from './dateCells';
import type { VoyageRow } from './parseVoyageTable';
import { InvalidRowError, type RowIssue } from './rowIssue';

interface VoyageImportOptions {
  language: Language;
  currentDate: IsoDate;
  existingVoyages: readonly VoyageSummary[];
  /** The user's answer. It overrides the order that the file's values imply. */
  selectedDateOrder: DateOrder | null;
}

export interface VoyageImportPlan {
  /** While this is set and `dateOrder` is `null`, the user must choose, and the lists are empty. */
  ambiguousDate: AmbiguousDate | null;
  dateOrder: DateOrder | null;
  voyages: VoyageContent[];
  duplicateCount: number;
  rejections: RowIssue[];
  warnings: RowIssue[];
}

interface RowSelection {
  acceptedRows: ParsedRow[];
  rejections: RowIssue[];
}

function parseRows(rows: readonly VoyageRow[], options: RowParserOptions): RowSelection {
  const parseRow = createRowParser(options);
  const selection: RowSelection = { acceptedRows: [], rejections: [] };
  for (const row of rows) {
    try {
      selection.acceptedRows.push(parseRow(row));
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      selection.rejections.push(error.issue);
    }
  }
  return selection;
}

function removeDuplicates(
  rows: readonly ParsedRow[],
  existingVoyages: readonly VoyageSummary[],
): ParsedRow[] {
  const knownKeys = new Set(existingVoyages.map(getVoyageKey));
  return rows.filter(({ voyage }) => {
    const key = getVoyageKey(voyage);
    const isNew = !knownKeys.has(key);
    knownKeys.add(key);
    return isNew;
  });
}

function enforceSingleActiveVoyage(
  rows: readonly ParsedRow[],
  { existingVoyages, currentDate }: VoyageImportOptions,
): RowSelection {
  const newVoyages = rows.map(({ voyage }) => voyage);
  const latestVoyage = findLatestVoyage([...newVoyages, ...existingVoyages], currentDate);
  const activeVoyage =
    findActiveVoyage(existingVoyages, currentDate) ?? findActiveVoyage(newVoyages, currentDate);
  const selection: RowSelection = { acceptedRows: [], rejections: [] };
  for (const parsedRow of rows) {
    const { row, voyage } = parsedRow;
    const isActive = isVoyageActive(voyage, currentDate);
    const isEndBlank = !row.cells.signOff && !row.cells.plannedSignOff;
    if (isActive && isEndBlank && voyage.signOn !== latestVoyage?.signOn) {
      // Importing an omitted sign-off would count every day since then as sea time.
      selection.rejections.push({ row, cause: 'missingSignOff' });
    } else if (isActive && voyage !== activeVoyage) {
      selection.rejections.push({ row, cause: 'secondActiveVoyage' });
    } else {
      selection.acceptedRows.push(parsedRow);
    }
  }
  return selection;
}

/** Decides what importing `rows` would save, skip and reject. It changes nothing. */
export function planVoyageImport(
  rows: readonly VoyageRow[],
  options: VoyageImportOptions,
): VoyageImportPlan {
  const { detectedOrder, ambiguousDate } = analyzeDateOrder(
    rows
      .flatMap(({ cells }) => [cells.signOn, cells.signOff, cells.plannedSignOff])
      .filter((cell) => cell !== undefined),
  );
  const dateOrder = options.selectedDateOrder ?? detectedOrder;
  if (ambiguousDate && !dateOrder) {
    return {
      ambiguousDate,
      dateOrder,
      voyages: [],
      duplicateCount: 0,
      rejections: [],
      warnings: [],
    };
  }

  const parsed = parseRows(rows, { ...options, dateOrder });
  const newRows = removeDuplicates(parsed.acceptedRows, options.existingVoyages);
  const { acceptedRows, rejections } = enforceSingleActiveVoyage(newRows, options);
  return {
    ambiguousDate,
    dateOrder,
    voyages: acceptedRows.map(({ voyage }) => voyage),
    duplicateCount: parsed.acceptedRows.length - newRows.length,
    rejections: [...parsed.rejections, ...rejections].sort(
      (first, second) => first.row.lineNumber - second.row.lineNumber,
    ),
    warnings: acceptedRows.flatMap(({ warnings }) => warnings),
  };
}
