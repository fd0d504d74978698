import * as z from 'zod';
import { DRINK_ML_RANGE, ENTRY_SOURCES, MAX_NAME_LENGTH } from '../constants';
import {
  createRangeSchema,
  createTextSchema,
  recordShape,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../fields';

export const waterEntrySchema = z.object({
  ...recordShape,
  ml: createRangeSchema(DRINK_ML_RANGE).int(),
  at: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  source: z.enum(ENTRY_SOURCES),
  /** The preset that was logged. Null for plain water. */
  name: createTextSchema(MAX_NAME_LENGTH).nullable(),
  /** Null when unknown. */
  createdAt: timestampSchema.nullable(),
});
export type WaterEntry = z.infer<typeof waterEntrySchema>;
