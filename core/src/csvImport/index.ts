export { parseDate, resolveDate } from './cells/date';
export { listColumns, type Column } from './layout/columns';
export { findMissingRole } from './layout/detectMapping';
export * from './matching';
export * from './parseDocument';
export * from './records';
export * from './rows/readRows';
export * from './types';
