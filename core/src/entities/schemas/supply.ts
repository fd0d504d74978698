import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../constants';
import { createTextSchema, localDateSchema, recordShape, timestampSchema } from '../fields';

/** A pen or a pack of tablets. The remaining dose count derives from the dose log. */
export const supplyPackSchema = z.object({
  ...recordShape,
  drugName: createTextSchema(MAX_NAME_LENGTH),
  doseCount: z.int().min(1).max(365),
  openedDate: localDateSchema,
  useByDate: localDateSchema.nullable(),
  reorderLeadDays: z.int().min(0).max(60).nullable(),
  createdAt: timestampSchema,
});
export type SupplyPack = z.infer<typeof supplyPackSchema>;
