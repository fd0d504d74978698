import * as z from 'zod';
import {
  ENTRY_SOURCES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  SYMPTOM_SEVERITIES,
  SYMPTOMS,
} from '../constants';
import {
  createTextSchema,
  idSchema,
  recordShape,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../fields';

export const symptomEntrySchema = z.object({
  ...recordShape,
  /** `other` for one of the user's own, which `customSymptomId` names. */
  symptom: z.enum(SYMPTOMS),
  customSymptomId: idSchema.nullable(),
  /** The user's own rating. Null when none was given. */
  severity: z.enum(SYMPTOM_SEVERITIES).nullable(),
  at: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  /** False when only the date is known; `at` is then local noon. */
  hasTime: z.boolean(),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  source: z.enum(ENTRY_SOURCES),
  importBatchId: idSchema.nullable(),
});
export type SymptomEntry = z.infer<typeof symptomEntrySchema>;

export const customSymptomSchema = z.object({
  ...recordShape,
  name: createTextSchema(MAX_NAME_LENGTH),
  /** A retired symptom is no longer offered, and still names its entries. */
  isRetired: z.boolean(),
});
export type CustomSymptom = z.infer<typeof customSymptomSchema>;
