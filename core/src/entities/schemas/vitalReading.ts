import * as z from 'zod';
import { GLUCOSE_TIMINGS, MAX_NOTE_LENGTH, VITAL_KINDS } from '../constants';
import {
  createTextSchema,
  provenanceShape,
  recordShape,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../fields';

const valueSchema = z.number().positive().max(1000);

const measuredValuesSchema = z.object({
  /** Systolic pressure in mmHg, glucose in mmol/L or HbA1c in mmol/mol. */
  value: valueSchema,
  diastolicMmHg: valueSchema.nullable(),
  pulseBpm: valueSchema.nullable(),
  measuredAt: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

export const vitalReadingSchema = z.object({
  ...recordShape,
  ...provenanceShape,
  ...measuredValuesSchema.shape,
  kind: z.enum(VITAL_KINDS),
  glucoseTiming: z.enum(GLUCOSE_TIMINGS).nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  /** What the source supplied. Null until the reading is edited. */
  original: measuredValuesSchema.nullable(),
});
export type VitalReading = z.infer<typeof vitalReadingSchema>;
