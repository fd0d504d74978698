import type * as z from 'zod';
import {
  INTERVAL_DAYS_RANGE,
  localDateSchema,
  medicationPlanSchema,
  type DoseEntry,
  type MedicationPlan,
} from '../entities';
import { createTypedNumberSchema } from '../forms';
import { toLocalTime, type LocalDate } from '../time';
import { createStrengthSchema } from './doseForm';
import { findMedicineByBrand, isDailyMedicine, isSameMedicine } from './medicines';
import { findCurrentPlan, findNearestPlan, listPlanPeriods, type PlanPeriod } from './periods';
import type { PlanSettings } from './planChanges';
import { getDoseDate } from './plannedDates';

const DEFAULT_DOSE_TIME = '09:00';

export type PlanFormOutput = PlanSettings & Pick<MedicationPlan, 'endDate'>;

export interface PlanFormValues extends Omit<
  PlanFormOutput,
  'doseMg' | 'intervalDays' | 'startDate' | 'precedingDoseAt'
> {
  doseMg: string;
  intervalDays: string;
  /** Null until the user gives the first date of a different medicine. */
  startDate: LocalDate | null;
}

function toFormValues(settings: PlanSettings): PlanFormValues {
  const { drugName, doseMg, form, intervalDays, startDate, doseTime, remindersOn } = settings;
  return {
    drugName,
    doseMg: String(doseMg),
    form,
    intervalDays: String(intervalDays),
    startDate,
    endDate: null,
    doseTime,
    remindersOn,
  };
}

export function createCorrectionFormValues({ plan, startDate }: PlanPeriod): PlanFormValues {
  return { ...toFormValues(plan), startDate, endDate: plan.active ? null : plan.endDate };
}

/** Proposes the plan that the latest taken doses show. `doses` are in ascending time order. */
function proposePlanFromDoses(doses: readonly DoseEntry[]): PlanSettings | undefined {
  const takenDoses = doses.filter(({ status }) => status === 'taken');
  const lastDose = takenDoses.at(-1);
  if (!lastDose) return undefined;
  const { drugName, doseMg } = lastDose;
  const startIndex = takenDoses.findLastIndex(
    (dose) => dose.doseMg !== doseMg || !isSameMedicine(dose.drugName, drugName),
  );
  return {
    drugName,
    doseMg,
    form: findMedicineByBrand(drugName)?.form ?? 'injection',
    intervalDays: isDailyMedicine(drugName) ? 1 : 7,
    startDate: getDoseDate(takenDoses[startIndex + 1] ?? lastDose),
    doseTime: lastDose.hasTime
      ? toLocalTime(lastDose.takenAt, lastDose.utcOffsetMinutes)
      : DEFAULT_DOSE_TIME,
    remindersOn: true,
  };
}

/** An ended plan supplies the routine but not the strength, which may differ after a break. */
export function createPlanFormValues(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
  today: LocalDate,
): PlanFormValues {
  const currentPlan = findCurrentPlan(plans, today);
  if (currentPlan) return { ...toFormValues(currentPlan), startDate: today };
  const endedPlan = findNearestPlan(plans, today);
  if (endedPlan) return { ...toFormValues(endedPlan), doseMg: '', startDate: today };
  const proposal = proposePlanFromDoses(doses);
  if (proposal) return toFormValues(proposal);
  return {
    drugName: '',
    doseMg: '',
    form: 'injection',
    intervalDays: '7',
    startDate: today,
    endDate: null,
    doseTime: DEFAULT_DOSE_TIME,
    remindersOn: true,
  };
}

export type Prescription = Omit<PlanFormOutput, 'startDate' | 'endDate' | 'precedingDoseAt'>;

/** Parses the fields of a plan other than its dates. */
export function createPrescriptionSchema(): z.ZodObject<{
  [Name in keyof Prescription]: z.ZodType<Prescription[Name], PlanFormValues[Name]>;
}> {
  return medicationPlanSchema
    .pick({ drugName: true, form: true, doseTime: true, remindersOn: true })
    .extend({
      doseMg: createStrengthSchema(),
      intervalDays: createTypedNumberSchema(
        medicationPlanSchema.shape.intervalDays,
        `Enter a whole number of days from ${INTERVAL_DAYS_RANGE.min} to ${INTERVAL_DAYS_RANGE.max}.`,
      ),
    });
}

/** A correction keeps its period between the adjacent ones, or another would become current. */
export function createPlanFormSchema(
  plans: readonly MedicationPlan[] = [],
  correctedPlanId?: string,
): z.ZodType<PlanFormOutput, PlanFormValues> {
  const periods = listPlanPeriods(plans);
  const index = periods.findIndex(({ plan }) => plan.id === correctedPlanId);
  const [previous, next] = index < 0 ? [] : [periods[index - 1], periods[index + 1]];
  const isBeforeNext = (date: LocalDate | null): boolean => !next || !date || date < next.startDate;
  const lateMessage =
    'Your next period has started by then. Choose an earlier date, or correct that one first.';
  return createPrescriptionSchema()
    .extend({
      endDate: medicationPlanSchema.shape.endDate.refine(isBeforeNext, lateMessage),
      startDate: localDateSchema
        .nullable()
        .refine((date) => date !== null, 'Choose the date that your prescriber gave you.')
        .pipe(localDateSchema)
        .refine(isBeforeNext, lateMessage)
        .refine(
          (date) => !previous || date > previous.startDate,
          'Your previous period starts on or after this. Choose a later date, or correct that one first.',
        ),
    })
    .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
      message: 'This is before the start date. Check both dates.',
    });
}
