export const MAX_BATCH_WRITE_COUNT = 500;
export const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024;
export const MAX_CHANGE_PAGE_SIZE = 2000;
export const MAX_FIELD_STAMP_COUNT = 1000;
/** Applies to `isLarge` entities, whose stored versions would otherwise make a huge response. */
export const MAX_LARGE_BATCH_WRITE_COUNT = 10;
/** The error code of a valid new record that a full account cannot store. */
export const QUOTA_EXCEEDED_CODE = 'quota_exceeded';
