import type { VoyageRow } from './parseVoyageTable';
import type { VoyageColumn } from './voyageColumns';

/** The row is not imported. */
type RejectionCause =
  | 'missingValue'
  | 'invalidDate'
  | 'oppositeDateOrder'
  | 'tooLong'
  | 'endBeforeSignOn'
  | 'extraCells'
  | 'missingSignOff'
  | 'secondActiveVoyage';

/** The row is imported, and the user should check it. */
type WarningCause = 'unreadableValue' | 'unknownVesselType' | 'unknownRank' | 'longVoyage';

export interface RowIssue {
  row: VoyageRow;
  cause: RejectionCause | WarningCause;
  /** Absent when the cause concerns the whole row. */
  column?: VoyageColumn;
}

export class InvalidRowError extends Error {
  readonly issue: RowIssue;

  constructor(row: VoyageRow, cause: RejectionCause, column?: VoyageColumn) {
    super(`Invalid voyage row at lineNumber ${row.lineNumber}: ${cause}`);
    this.name = 'InvalidRowError';
    this.issue = { row, cause, column };
  }
}
