import * as z from 'zod';
import {
  idSchema,
  localDateSchema,
  PLAN_END_REASONS,
  timestampSchema,
  TRACKERS,
  VOLUME_UNITS,
  WEIGHT_UNITS,
} from '../entities';
import { localTimeSchema } from '../entities/fields';
import { COMPANION_SCHEMA_VERSION, UNDOABLE_ENTITIES } from './protocol';

// mobile/targets/watch/Model/CompanionSnapshot.swift declares the same fields. One that version
// 1.0.0 lacked is optional, because the watch and the Android widgets store the last snapshot.

const doseTimesSchema = z.object({
  dueAt: timestampSchema,
  overdueAt: timestampSchema,
  skippedDate: localDateSchema.nullable(),
  lastTakenAt: timestampSchema.nullable(),
  /** Empty when the plan's reminders are off. */
  reminderTimes: z.array(timestampSchema),
});
export type DoseTimes = z.infer<typeof doseTimesSchema>;

const plannedMedicineSchema = z.object({
  planId: idSchema,
  drugName: z.string(),
  doseMg: z.number(),
  medicineLabel: z.string(),
});
export type PlannedMedicine = z.infer<typeof plannedMedicineSchema>;

const medicationSectionSchema = z.object({
  // On the date of `generatedAt`. `findMedicineOnDate` gives it for any date.
  ...plannedMedicineSchema.shape,
  /** Whether widgets and the complication, which others can see, may show `medicineLabel`. */
  isMedicineVisible: z.boolean(),
  /** A second dose less than this long after `lastTakenAt` gets a warning. */
  nearbyDoseWindowMs: z.int(),
  times: doseTimesSchema,
  /** What `times` becomes if the watch logs a dose on that date. */
  timesByLogDate: z.record(localDateSchema, doseTimesSchema),
  /** Doses taken since yesterday, any of which the watch may have undone. */
  recentDoses: z.array(z.object({ id: idSchema, takenAt: timestampSchema, date: localDateSchema })),
  timesWithoutRecentDoses: doseTimesSchema,
});
export type MedicationSection = z.infer<typeof medicationSectionSchema>;

const treatmentSectionSchema = z.object({
  /** The plan periods from yesterday on, oldest first. `endDate` is inclusive. */
  medicines: z.array(plannedMedicineSchema.extend({ endDate: localDateSchema.nullable() })),
  /** Why the last period ends, if it does. */
  endReason: z.enum(PLAN_END_REASONS).nullable(),
  /** Doses taken since yesterday, oldest first. `time` is null when only the date is known. */
  takenDoses: z.array(
    z.object({ id: idSchema, date: localDateSchema, time: localTimeSchema.nullable() }),
  ),
});
export type TreatmentSection = z.infer<typeof treatmentSectionSchema>;
export type TakenDose = TreatmentSection['takenDoses'][number];

export const undoTargetSchema = z.object({
  id: idSchema,
  entity: z.enum(UNDOABLE_ENTITIES),
  occurredAt: timestampSchema,
  /** The size of a drink. */
  ml: z.int().optional(),
});
export type UndoTarget = z.infer<typeof undoTargetSchema>;

/** What widgets and the watch know. A section is null when its tracker is off or has no data. */
export const companionSnapshotSchema = z.object({
  schemaVersion: z.literal(COMPANION_SCHEMA_VERSION),
  installationId: idSchema,
  /** Increases with each snapshot of one installation, whatever the clock does. */
  revision: z.int(),
  generatedAt: timestampSchema,
  /** Accounts whose unsent events the watch erases. */
  deletedAccountIds: z.array(idSchema).optional(),
  /** Null when nobody is signed in. */
  accountId: idSchema.nullable(),
  enabledFeatures: z.array(z.enum(TRACKERS)),
  distanceUnit: z.enum(['mi', 'km']),
  /** With this, `weight` is null and `isMedicineVisible` is false. */
  isDiscreet: z.boolean().optional(),
  /** Null when no further dose is planned. */
  medication: medicationSectionSchema.nullable(),
  /** Null when there has never been a plan. */
  treatment: treatmentSectionSchema.nullish(),
  water: z
    .object({
      unit: z.enum(VOLUME_UNITS),
      goalMl: z.int(),
      quickDrinkMl: z.int(),
      /** `ml` is what the drink adds to `sumWaterMl`, so that a plain sum equals the phone's total. */
      drinks: z.array(z.object({ id: idSchema, ml: z.int(), date: localDateSchema })),
    })
    .nullable(),
  weight: z
    .object({
      unit: z.enum(WEIGHT_UNITS),
      latestKg: z.number(),
      latestDate: localDateSchema,
      changeKg: z.number().nullable(),
      /** The date of the weight nearest to 30 days before `generatedAt`. */
      changeStartDate: localDateSchema.optional(),
    })
    .nullable(),
  activity: z
    .object({
      date: localDateSchema,
      steps: z.number().nullable(),
      activeKcal: z.number().nullable(),
    })
    .nullable(),
  undoTargets: z.array(undoTargetSchema),
  acknowledgedEventIds: z.array(z.string()),
});
export type CompanionSnapshot = z.infer<typeof companionSnapshotSchema>;

export type SnapshotHeader = Pick<
  CompanionSnapshot,
  'installationId' | 'revision' | 'generatedAt' | 'deletedAccountIds'
>;
