import { countDaysBetween } from '../dates/dateArithmetic';
import type { IsoDate } from '../dates/isoDate';
import type { Language } from '../localization/languages';
import {
  createCountryParser,
  createRankParser,
  createVesselTypeParser,
} from '../seaService/nameParsers';
import { MAX_RANK_LENGTH } from '../seaService/ranks';
import { parseImoNumber } from '../seaService/vesselParticulars';
import { MAX_VOYAGE_TEXT_LENGTH, type VoyageContent } from '../seaService/voyage';
import { getVoyageEnd, normalizeSignOff } from '../seaService/voyageDates';
import type { DateOrder } from './dateCells';
import { parseRowDates } from './parseRowDates';
import type { VoyageRow } from './parseVoyageTable';
import { parsePowerCell, parseTonnageCell } from './quantityCells';
import { InvalidRowError, type RowIssue } from './rowIssue';
import type { VoyageColumn } from './voyageColumns';

export interface RowParserOptions {
  language: Language;
  currentDate: IsoDate;
  dateOrder: DateOrder | null;
}

export interface ParsedRow {
  row: VoyageRow;
  voyage: VoyageContent;
  warnings: RowIssue[];
}

// A longer voyage usually has a mistyped year.
const MAX_USUAL_VOYAGE_DAYS = 450;

function getRequiredText(row: VoyageRow, column: VoyageColumn, maxLength: number): string {
  const cell = row.cells[column];
  if (cell === undefined) throw new InvalidRowError(row, 'missingValue', column);
  if (cell.length > maxLength) throw new InvalidRowError(row, 'tooLong', column);
  return cell;
}

/**
 * The parser throws `InvalidRowError` for a bad vessel name, rank or date. Any other unreadable
 * cell produces a warning.
 */
export function createRowParser({ language, currentDate, dateOrder }: RowParserOptions) {
  const parseRank = createRankParser(language);
  const parseVesselType = createVesselTypeParser(language);
  const parseCountry = createCountryParser(language);

  return function parseRow(row: VoyageRow): ParsedRow {
    const warnings: RowIssue[] = [];

    function parseCell<Value>(
      column: VoyageColumn,
      parseValue: (cell: string) => Value | null,
      cause: RowIssue['cause'] = 'unreadableValue',
    ): Value | null {
      const cell = row.cells[column];
      if (cell === undefined) return null;
      const value = cell.length > MAX_VOYAGE_TEXT_LENGTH ? null : parseValue(cell);
      if (value === null) warnings.push({ row, cause, column });
      return value;
    }

    if (row.hasExtraCells) throw new InvalidRowError(row, 'extraCells');
    const voyage: VoyageContent = {
      vesselName: getRequiredText(row, 'vesselName', MAX_VOYAGE_TEXT_LENGTH),
      rank:
        parseCell('rank', parseRank, 'unknownRank') ??
        getRequiredText(row, 'rank', MAX_RANK_LENGTH),
      ...normalizeSignOff(parseRowDates(row, dateOrder, language), currentDate),
      vesselType: parseCell('vesselType', parseVesselType, 'unknownVesselType') ?? 'other',
      flag: parseCell('flag', parseCountry),
      imo: parseCell('imo', parseImoNumber),
      company: parseCell('company', String),
      grossTonnage: parseCell('grossTonnage', parseTonnageCell),
      deadweightTonnage: parseCell('deadweightTonnage', parseTonnageCell),
      engineType: parseCell('engineType', String),
      enginePowerKw:
        parseCell('enginePowerKw', (cell) => parsePowerCell(cell, 'kw')) ??
        parseCell('enginePowerBhp', (cell) => parsePowerCell(cell, 'bhp')),
    };
    if (
      countDaysBetween(voyage.signOn, getVoyageEnd(voyage, currentDate)) > MAX_USUAL_VOYAGE_DAYS
    ) {
      warnings.push({ row, cause: 'longVoyage' });
    }
    return { row, voyage, warnings };
  };
}
