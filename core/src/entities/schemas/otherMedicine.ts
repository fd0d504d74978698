import * as z from 'zod';
import {
  DOSE_STATUSES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MEDICINE_AMOUNT_UNITS,
  MEDICINE_FREQUENCIES,
} from '../constants';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  recordShape,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../fields';

const medicineShape = {
  /** Shared by every period and every dose of one medicine. */
  medicineId: idSchema,
  name: createTextSchema(MAX_NAME_LENGTH, 'Enter the name of your medicine.'),
  amount: z.number().positive().max(1_000_000).nullable(),
  unit: z.enum(MEDICINE_AMOUNT_UNITS),
};

/** One period of a medicine other than the GLP-1 plan's: until its next period or `endDate`. */
export const medicineScheduleSchema = z.object({
  ...recordShape,
  ...medicineShape,
  frequency: z.enum(MEDICINE_FREQUENCIES),
  /** Empty for `asNeeded`. */
  times: z.array(localTimeSchema).max(12),
  /** For `weekdays`. ISO: 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).max(7),
  /** For `interval`. */
  intervalDays: z.int().min(1).max(365).nullable(),
  /** For `interval`: a date on which a dose is due. Null means `startDate`. */
  anchorDate: localDateSchema.nullable(),
  startDate: localDateSchema,
  /** Inclusive. */
  endDate: localDateSchema.nullable(),
  remindersOn: z.boolean(),
  createdAt: timestampSchema,
});
export type MedicineSchedule = z.infer<typeof medicineScheduleSchema>;

/** A scheduled dose derives its id from `medicineId`, `scheduledDate` and `scheduledTime`. */
export const medicineDoseSchema = z.object({
  ...recordShape,
  ...medicineShape,
  /** Both are null for a dose taken as needed. */
  scheduledDate: localDateSchema.nullable(),
  scheduledTime: localTimeSchema.nullable(),
  status: z.enum(DOSE_STATUSES),
  at: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
});
export type MedicineDose = z.infer<typeof medicineDoseSchema>;
