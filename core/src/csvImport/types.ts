import type { DoseEntry, SymptomEntry } from '../entities';
import type { EntryTime } from '../time';

export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_COLUMN_COUNT = 200;
/** A line can yield a dose, a weight, body fat, a waist and symptoms. */
export const MAX_IMPORT_ENTRY_COUNT = 20_000;

/** What a column can hold, in the order in which the mapping screen lists it. */
export const COLUMN_ROLES = [
  ...(['date', 'time', 'type', 'value', 'unit', 'weight', 'pounds', 'dose', 'drugName'] as const),
  ...(['status', 'site', 'notes', 'bodyFat', 'waist', 'weightUnit', 'weightDate'] as const),
  ...(['weightTime', 'doseTime', 'scheduledDate', 'scheduledTime', 'month', 'year'] as const),
  ...(['tabletCount', 'person', 'deleted'] as const),
];
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Column index by role. Each column of `symptoms` holds the symptom that its header names. */
export type ColumnMapping = Partial<Record<ColumnRole, number> & { symptoms: readonly number[] }>;

export interface CsvLine {
  /** Starts at 1 and counts every physical line of the file. */
  lineNumber: number;
  sourceCells: readonly string[];
  /** Trimmed and truncated; a placeholder such as `--` is the empty string. */
  cells: readonly string[];
}

export interface CsvTable {
  /** The text of the table's own title, then of the lines at the top of the file. */
  preamble: readonly string[];
  /** Empty for a file without a header. */
  headers: readonly string[];
  lines: readonly CsvLine[];
  mapping: ColumnMapping;
  /** The header of the weight column, where each person has one. */
  person?: string;
}
export type CsvSection = Pick<CsvTable, 'headers' | 'lines'>;

export interface CsvDocument {
  /** Every non-blank line, including those of tables that hold nothing to import. */
  lines: readonly CsvLine[];
  tables: readonly CsvTable[];
  /** True for the app's own export, whose records the user has already accepted. */
  isOwnExport: boolean;
}

export type FileProblem =
  | { code: 'too_large' | 'archive' | 'spreadsheet' | 'not_text' | 'unreadable' }
  | { code: 'no_rows' | 'no_delimiter' | 'too_many_columns' | 'too_many_lines' }
  | { code: 'stray_quote' | 'split_date'; lineNumber: number }
  | { code: 'too_many_rows'; rowCount: number };

export type DateOrder = 'dayFirst' | 'monthFirst';
/** With `st`, 15.4 is decimal stones; with `stLb` it is 15 st 4 lb. */
export type SourceWeightUnit = 'kg' | 'lb' | 'st' | 'stLb' | 'g';
export type StatusMeaning = DoseEntry['status'] | 'noDose';

/** The user's answers to what a file does not state. */
export interface ImportOptions {
  dateOrder?: DateOrder;
  weightUnit?: SourceWeightUnit;
  waistUnit?: 'cm' | 'in';
  drugName?: string;
  person?: string;
  /** Four digits: the year of the first line, for a file whose dates have none. */
  firstYear?: string;
  /** Keyed by the lower-case cell of the status column. */
  statuses?: ReadonlyMap<string, StatusMeaning>;
}
export type ImportOptionName = keyof ImportOptions;

export interface RowTime extends EntryTime {
  /** False when only the date is known; `timestamp` is then local noon. */
  hasTime: boolean;
}

export interface RowSource extends Omit<CsvLine, 'cells'> {
  /** Identifies the entry within its file, whatever the options and the mapping. */
  key: string;
}

/** Why a row needs review. */
export type ReviewReason = 'note' | 'status' | 'stones' | 'strength' | 'interval' | 'jump' | 'date';

export interface DoseValue extends Pick<DoseEntry, 'drugName' | 'doseMg' | 'status' | 'note'> {
  type: 'dose';
  injectionSite: DoseEntry['injectionSite'];
}
export interface MeasurementValue {
  type: 'weight' | 'bodyFat' | 'waist';
  /** In kg, % or cm. */
  value: number;
}
export interface SymptomValue extends Pick<SymptomEntry, 'symptom' | 'severity' | 'note'> {
  type: 'symptom';
  /** The column's header. */
  name: string;
}
/** `cellReason` is set when the line's own cells leave the value in doubt. */
export type RowValue = (DoseValue | MeasurementValue | SymptomValue) & {
  cellReason?: ReviewReason;
};
export type ImportRow = RowSource & RowTime & RowValue;

export type RowProblem = { details?: Pick<DoseValue, 'injectionSite' | 'note'> } & (
  | { field: 'date'; code: 'invalid_date' | 'future_date' | 'before_birth' }
  | { field: 'weight'; code: 'weight_out_of_range' }
  | { field: 'weight' | 'dose'; code: 'unknown_unit' }
  | { field: MeasurementValue['type'] | 'dose' | 'drugName'; code: 'invalid_value' }
);
/** `time` and `value` hold the part that could be read, if any. */
export type RowError = RowSource &
  RowProblem & { type: RowValue['type']; time?: RowTime; value?: RowValue };
