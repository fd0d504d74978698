import * as z from 'zod';
import {
  doseEntrySchema,
  INTERVAL_DAYS_RANGE,
  MAX_DOSE_MG,
  MAX_SKIP_REASON_LENGTH,
  medicationPlanSchema,
  type MedicationPlan,
} from '../entities';
import { createEntryTimeSchema, createOptionalTextSchema, createTypedNumberSchema } from '../forms';
import { roundTo } from '../numbers';
import type { EntryTime, LocalDate, Timestamp } from '../time';
import type { DoseDetails } from './doses';
import { DOSE_FRACTION_DIGIT_COUNT } from './medicines';
import { findCurrentPlan, findNearestPlan } from './periods';
import type { PlanSettings } from './plans';

// Schemas are built inside functions, so that importing this module does not evaluate zod.

export interface PlanFormValues extends Omit<PlanSettings, 'doseMg' | 'intervalDays'> {
  doseMg: string;
  intervalDays: string;
}

export interface DoseFormValues extends Pick<DoseDetails, 'status' | 'injectionSite'> {
  doseMg: string;
  skipReason: string;
  /** Null means the time of submission. */
  entryTime: EntryTime | null;
}

function createStrengthSchema(): z.ZodType<number, string> {
  return createTypedNumberSchema(
    medicationPlanSchema.shape.doseMg,
    `Enter a number above 0 and no more than ${MAX_DOSE_MG}.`,
  ).refine(
    (doseMg) => roundTo(doseMg, DOSE_FRACTION_DIGIT_COUNT) === doseMg,
    `Use no more than ${DOSE_FRACTION_DIGIT_COUNT} decimal places.`,
  );
}

/** An ended plan supplies the routine but not the strength, which may differ after a break. */
export function createPlanFormValues(
  plans: readonly MedicationPlan[],
  today: LocalDate,
): PlanFormValues {
  const currentPlan = findCurrentPlan(plans, today);
  const plan = currentPlan ?? findNearestPlan(plans, today);
  return {
    drugName: plan?.drugName ?? '',
    doseMg: currentPlan ? String(currentPlan.doseMg) : '',
    form: plan?.form ?? 'injection',
    intervalDays: String(plan?.intervalDays ?? 7),
    startDate: currentPlan?.startDate ?? today,
    doseTime: plan?.doseTime ?? '09:00',
    remindersOn: plan?.remindersOn ?? true,
  };
}

export function createPlanFormSchema(): z.ZodType<PlanSettings, PlanFormValues> {
  return medicationPlanSchema
    .pick({ drugName: true, form: true, startDate: true, doseTime: true, remindersOn: true })
    .extend({
      doseMg: createStrengthSchema(),
      intervalDays: createTypedNumberSchema(
        medicationPlanSchema.shape.intervalDays,
        `Enter a whole number of days from ${INTERVAL_DAYS_RANGE.min} to ${INTERVAL_DAYS_RANGE.max}.`,
      ),
    });
}

export function createDoseFormSchema(
  getNow: () => Timestamp,
): z.ZodType<DoseDetails, DoseFormValues> {
  return doseEntrySchema
    .pick({ status: true, injectionSite: true })
    .extend({
      doseMg: createStrengthSchema(),
      skipReason: createOptionalTextSchema(MAX_SKIP_REASON_LENGTH),
      entryTime: createEntryTimeSchema(getNow),
    })
    .refine(({ status, skipReason }) => status === 'taken' || skipReason !== null, {
      path: ['skipReason'],
      message: 'Choose a reason or write your own.',
    });
}
