import type { Language } from '../localization/languages';
import type { CvSectionId } from './cvSections';

export interface CvField {
  label: string;
  value: string;
}

export interface CvColumn {
  label: string;
  /** Relative to the widths of the table's other columns. */
  width: number;
  isNumeric?: boolean;
}

export interface CvCell {
  /** The main value, followed by secondary values. Empty for a cell without a value. */
  lines: string[];
  isWarning: boolean;
}

export interface CvTable {
  id: CvSectionId;
  title: string;
  columns: CvColumn[];
  /** Each row has one cell per column. */
  rows: CvCell[][];
}

/** The translated, formatted and unescaped content that both the preview and the PDF display. */
export interface CvModel {
  language: Language;
  /** The PDF's title and base file name. */
  documentTitle: string;
  heading: string;
  subheading: string | null;
  availability: string | null;
  contactLines: string[];
  personalDetails: { title: string; fields: CvField[] } | null;
  tables: CvTable[];
  footnote: string;
}
