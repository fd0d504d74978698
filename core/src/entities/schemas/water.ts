import * as z from 'zod';
import { DRINK_ML_RANGE, ENTRY_SOURCES } from '../constants';
import { createRangeSchema, recordShape, timestampSchema, utcOffsetMinutesSchema } from '../fields';

export const waterEntrySchema = z.object({
  ...recordShape,
  ml: createRangeSchema(DRINK_ML_RANGE).int(),
  at: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  source: z.enum(ENTRY_SOURCES),
});
export type WaterEntry = z.infer<typeof waterEntrySchema>;
