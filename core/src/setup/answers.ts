import * as z from 'zod';
import { localDateSchema, type Tracker, type WeightUnit } from '../entities';
import {
  createPlanFormValues,
  createPrescriptionSchema,
  type PlanFormValues,
  type Prescription,
} from '../medication';
import type { LocalDate } from '../time';
import { createOptionalWeightInputSchema, createWeightInput, type WeightInput } from '../units';

export type SetupStep = 'features' | 'medication' | 'weight' | 'details';

/** The input of the `medication` and `weight` steps, as typed. */
export interface SetupAnswers extends Pick<PlanFormValues, keyof Prescription> {
  hasStarted: boolean;
  /** The last dose that was taken or, unless `hasStarted`, the first that is planned. */
  doseDate: LocalDate | null;
  /** The date of the first dose and of `startingWeight`. */
  progressStartDate: LocalDate | null;
  weight: WeightInput;
  startingWeight: WeightInput;
}

export function listSetupSteps(trackers: readonly Tracker[]): SetupStep[] {
  const trackerSteps = (['medication', 'weight'] as const).filter((name) =>
    trackers.includes(name),
  );
  return ['features', ...trackerSteps, 'details'];
}

export function createSetupAnswers(today: LocalDate): SetupAnswers {
  const { startDate, endDate, ...prescription } = createPlanFormValues([], [], today);
  return {
    ...prescription,
    hasStarted: true,
    doseDate: null,
    progressStartDate: null,
    weight: createWeightInput(null),
    startingWeight: createWeightInput(null),
  };
}

export function createTreatmentSchema(): z.ZodType<Prescription & { doseDate: LocalDate }> {
  return createPrescriptionSchema().extend({
    doseDate: z.string('Choose the date of your dose.').pipe(localDateSchema),
  });
}

function listIssues(
  step: 'medication' | 'weight',
  answers: SetupAnswers,
  unit: WeightUnit,
): { path: PropertyKey[]; message: string }[] {
  const { hasStarted, doseDate, progressStartDate } = answers;
  const path = ['progressStartDate'];
  if (step === 'medication') {
    const issues = createTreatmentSchema().safeParse(answers).error?.issues ?? [];
    return hasStarted && doseDate && progressStartDate && progressStartDate > doseDate
      ? [...issues, { path, message: 'This is after your last dose. Check both dates.' }]
      : issues;
  }
  const weightSchema = createOptionalWeightInputSchema(unit);
  const result = z
    .object({ weight: weightSchema, startingWeight: weightSchema })
    .safeParse(answers);
  if (!result.success) return result.error.issues;
  return result.data.startingWeight !== null && progressStartDate === null
    ? [{ path, message: 'Choose the date of your starting weight.' }]
    : [];
}

/** Checks the answers of one step, and returns them unchanged. */
export function createSetupStepSchema(
  step: 'medication' | 'weight',
  unit: WeightUnit,
): z.ZodType<SetupAnswers, SetupAnswers> {
  return z.custom<SetupAnswers>().superRefine((answers, context) => {
    for (const { path, message } of listIssues(step, answers, unit))
      context.addIssue({ code: 'custom', path, message });
  });
}
