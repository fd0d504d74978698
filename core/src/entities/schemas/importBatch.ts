import * as z from 'zod';
import { IMPORT_BATCH_STATUSES } from '../constants';
import { createTextSchema, recordShape, timestampSchema } from '../fields';

const rowCountSchema = z.int().min(0).max(1_000_000);

export const importBatchSchema = z.object({
  ...recordShape,
  fileName: createTextSchema(255),
  createdAt: timestampSchema,
  rowsImported: rowCountSchema,
  rowsSkipped: rowCountSchema,
  /** `undone` is terminal and deletes every record whose `importBatchId` is this batch's id. */
  status: z.enum(IMPORT_BATCH_STATUSES),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;
