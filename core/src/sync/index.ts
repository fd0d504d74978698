export {
  fieldStampsSchema,
  getBatchWriteEndpoint,
  listChangesEndpoint,
  recordVersionSchema,
  type ChangePage,
  type WriteResult,
} from './contracts';
export { formatCursor, parseCursor, type Cursor } from './cursor';
export { applyFieldEdit, restampLatestEdit, stampChangedFields } from './fieldEdits';
export { compactFieldStamps, getFieldStamps, getNextStamp, hasSeenStamps } from './fieldStamps';
export {
  MAX_BATCH_WRITE_COUNT,
  MAX_LARGE_BATCH_WRITE_COUNT,
  MAX_SYNC_BODY_BYTES,
  QUOTA_EXCEEDED_CODE,
} from './limits';
export {
  getImportBatchId,
  isFinalTombstone,
  isUndoneImportBatch,
  mergeVersions,
  shouldReplaceVersion,
} from './merge';
export { getRecordEndpoints, undoImportBatchEndpoint } from './recordContracts';
export type { FieldStamps, FieldValues, RecordVersion } from './recordVersion';
export {
  getPushEndpoint,
  parseServerVersion,
  pullEndpoint,
  VERSIONED_BATCH_TYPE,
  type PushResult,
} from './tolerantContracts';
export { restoreUnknownValues, toKnownRecord } from './unknownValues';
