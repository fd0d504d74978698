import * as z from 'zod';
import {
  DOSE_STATUSES,
  ENTRY_SOURCES,
  INJECTION_SITE_IDS,
  INTERVAL_DAYS_RANGE,
  MAX_DOSE_MG,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SKIP_REASON_LENGTH,
  MEDICINE_FORMS,
  PLAN_END_REASONS,
} from '../constants';
import {
  createRangeSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  recordShape,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../fields';

const medicineShape = {
  drugName: createTextSchema(MAX_NAME_LENGTH, 'Enter the name of your medicine.'),
  doseMg: z.number().positive().max(MAX_DOSE_MG),
};

/** One period of treatment: from `startDate` until the next period or `endDate`. */
export const medicationPlanSchema = z.object({
  ...recordShape,
  ...medicineShape,
  form: z.enum(MEDICINE_FORMS),
  intervalDays: createRangeSchema(INTERVAL_DAYS_RANGE).int(),
  startDate: localDateSchema,
  doseTime: localTimeSchema,
  remindersOn: z.boolean(),
  /** False when the period has an end of its own, past or future. */
  active: z.boolean(),
  /** The last date of an inactive period. Without `endReason`, the last on which it is known to hold. */
  endDate: localDateSchema.nullable(),
  endReason: z.enum(PLAN_END_REASONS).nullable(),
  /** `takenAt` of the last dose that the user saw when confirming `startDate`. */
  precedingDoseAt: timestampSchema.nullable(),
  /** Present on a period that was inferred from the doses logged under that plan. */
  splitFromPlanId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type MedicationPlan = z.infer<typeof medicationPlanSchema>;

export const doseEntrySchema = z.object({
  ...recordShape,
  ...medicineShape,
  planId: idSchema.nullable(),
  takenAt: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  /** False when only the date is known; `takenAt` is then local noon. */
  hasTime: z.boolean(),
  status: z.enum(DOSE_STATUSES),
  skipReason: createTextSchema(MAX_SKIP_REASON_LENGTH).nullable(),
  /** The planned dose that a skip cancels. */
  plannedDate: localDateSchema.nullable(),
  injectionSite: z.enum(INJECTION_SITE_IDS).nullable(),
  packId: idSchema.nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  source: z.enum(ENTRY_SOURCES),
  importBatchId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type DoseEntry = z.infer<typeof doseEntrySchema>;
