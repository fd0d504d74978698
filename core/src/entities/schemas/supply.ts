import * as z from 'zod';
import { MAX_DOSE_MG, MAX_NAME_LENGTH } from '../constants';
import { createTextSchema, localDateSchema, recordShape, timestampSchema } from '../fields';

/** A pen or a pack of tablets. The remaining dose count derives from the doses that name it. */
export const supplyPackSchema = z.object({
  ...recordShape,
  drugName: createTextSchema(MAX_NAME_LENGTH),
  /** Null when the strength is unknown. */
  doseMg: z.number().positive().max(MAX_DOSE_MG).nullable(),
  doseCount: z.int().min(1).max(365),
  /** Null while unopened. */
  openedDate: localDateSchema.nullable(),
  /** Set when the pack is given up with doses left. An empty pack is finished without it. */
  isFinished: z.boolean(),
  /** The end of its life once opened. */
  useByDate: localDateSchema.nullable(),
  /** As printed on the box. */
  expiryDate: localDateSchema.nullable(),
  purchaseDate: localDateSchema.nullable(),
  pharmacy: createTextSchema(MAX_NAME_LENGTH).nullable(),
  pricePence: z.int().min(0).max(1_000_000).nullable(),
  reorderLeadDays: z.int().min(0).max(60).nullable(),
  createdAt: timestampSchema,
});
export type SupplyPack = z.infer<typeof supplyPackSchema>;
