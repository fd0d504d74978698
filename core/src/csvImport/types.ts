import type { DoseEntry } from '../entities';
import type { EntryTime } from '../time';

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;

/** What a column can hold, in the order in which the mapping screen lists it. */
export const COLUMN_ROLES = [
  'date',
  'time',
  'type',
  'value',
  'unit',
  'weight',
  'pounds',
  'dose',
  'drugName',
  'status',
  'weightUnit',
  'weightDate',
  'weightTime',
  'doseTime',
  'scheduledDate',
  'scheduledTime',
  'month',
  'year',
  'tabletCount',
  'notes',
  'person',
  'deleted',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Column index by role. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

export interface CsvLine {
  /** Starts at 1 and counts every physical line of the file. */
  lineNumber: number;
  /** Trimmed; a placeholder such as `--` is the empty string. */
  cells: readonly string[];
}

export interface CsvSection {
  /** The text of the table's own title, then of the lines at the top of the file. */
  preamble: readonly string[];
  /** Empty for a file without a header. */
  headers: readonly string[];
  lines: readonly CsvLine[];
}

export interface CsvTable extends CsvSection {
  mapping: ColumnMapping;
  /** The header of the weight column or the title of the table, where each person has one. */
  person?: string;
}

export interface CsvDocument {
  /** Every non-blank line, including those of tables that hold no dose or weight. */
  lines: readonly CsvLine[];
  tables: readonly CsvTable[];
}

export type FileProblem =
  | { code: 'too_large' | 'archive' | 'spreadsheet' | 'not_text' | 'no_rows' | 'unreadable' }
  | { code: 'too_many_rows'; rowCount: number };

export type DateOrder = 'dayFirst' | 'monthFirst';

/** With `st`, 15.4 is decimal stones; with `stLb` it is 15 st 4 lb. */
export type SourceWeightUnit = 'kg' | 'lb' | 'st' | 'stLb' | 'g';

/** The user's answers to what a file does not state. */
export interface ImportOptions {
  dateOrder?: DateOrder;
  weightUnit?: SourceWeightUnit;
  drugName?: string;
  person?: string;
  /** Four digits: the year of the first line, for a file whose dates have none. */
  firstYear?: string;
}
export type ImportOptionName = keyof ImportOptions;

export interface RowTime extends EntryTime {
  /** False when only the date is known; `timestamp` is then local noon. */
  hasTime: boolean;
}

/** Where a row came from, and its cells as the file spells them. */
export interface RowSource {
  lineNumber: number;
  originalDate: string;
  originalValue: string;
}

export type DoseValue = { type: 'dose' } & Pick<DoseEntry, 'drugName' | 'doseMg' | 'status'>;
export interface WeightValue {
  type: 'weight';
  weightKg: number;
}
export type ImportRow = RowSource & RowTime & (DoseValue | WeightValue);

export type RowProblem =
  | { field: 'date'; code: 'invalid_date' | 'future_date' }
  | { field: 'weight'; code: 'invalid_value' | 'unknown_unit' | 'weight_out_of_range' }
  | { field: 'dose'; code: 'invalid_value' | 'unknown_unit' }
  | { field: 'drugName' | 'status' | 'remark'; code: 'invalid_value' };
export type RowError = RowSource & RowProblem;
