import * as z from 'zod';
import { MAX_MERGED_NOTE_LENGTH, SYMPTOMS } from '../constants';
import { createTextSchema, localDateSchema, recordShape } from '../fields';

const scoreSchema = z.int().min(1).max(5).nullable();

export const wellbeingCheckinSchema = z.object({
  ...recordShape,
  date: localDateSchema,
  mood: scoreSchema,
  energy: scoreSchema,
  appetite: scoreSchema,
  foodNoise: scoreSchema,
  isPeriodDay: z.boolean(),
  symptoms: z.array(z.enum(SYMPTOMS)).max(SYMPTOMS.length),
  note: createTextSchema(MAX_MERGED_NOTE_LENGTH).nullable(),
});
export type WellbeingCheckin = z.infer<typeof wellbeingCheckinSchema>;
