export { parseDate, resolveDate } from './cells/date';
export { findColumnAmbiguities, type ColumnAmbiguity } from './layout/ambiguousColumns';
export { listColumns, type Column } from './layout/columns';
export { findMissingRole } from './layout/detectMapping';
export { matchRows, type RowMatch } from './matching';
export { findOutlierWeights } from './outliers';
export { findFileNameProblem, parseDocument } from './parseDocument';
export { buildBatchRecords, countBatchRecords, excludeDrugNames, listDrugNames } from './records';
export { listUnansweredOptions, readRows, type ReadResult } from './rows/readRows';
export type { UnreadLine } from './rows/unreadLines';
export {
  COLUMN_ROLES,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type ColumnMapping,
  type ColumnRole,
  type CsvDocument,
  type CsvTable,
  type DateOrder,
  type FileProblem,
  type ImportOptionName,
  type ImportOptions,
  type ImportRow,
  type RowError,
  type RowProblem,
  type RowSource,
} from './types';
