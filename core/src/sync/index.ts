export {
  getBatchWriteEndpoint,
  listChangesEndpoint,
  recordVersionSchema,
  type ChangePage,
  type WriteResult,
} from './contracts';
export { formatCursor, parseCursor, type Cursor } from './cursor';
export { MAX_BATCH_WRITE_COUNT, MAX_LARGE_BATCH_WRITE_COUNT, MAX_SYNC_BODY_BYTES } from './limits';
export {
  getImportBatchId,
  isFinalTombstone,
  isUndoneImportBatch,
  shouldReplaceVersion,
  type RecordVersion,
} from './merge';
export { getRecordEndpoints, undoImportBatchEndpoint } from './recordContracts';
