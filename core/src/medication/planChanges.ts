import { pick } from 'es-toolkit/object/pick';
import type { EntityFields, MedicationPlan } from '../entities';
import { addDays, toLocalDate, type LocalDate, type Timestamp } from '../time';
import {
  findPeriodOnDate,
  hasEndedBefore,
  isMedicineChange,
  listCourses,
  listPlanPeriods,
} from './periods';

type PlanFields = EntityFields<'medicationPlan'>;

const PRESCRIBED_FIELDS = ['drugName', 'doseMg', 'form', 'intervalDays', 'doseTime'] as const;
const SETTING_FIELDS = [
  ...PRESCRIBED_FIELDS,
  'startDate',
  'remindersOn',
  'precedingDoseAt',
] as const;

/** The fields of a plan that its form supplies. */
export type PlanSettings = Pick<PlanFields, (typeof SETTING_FIELDS)[number]>;

export type PlanWrite =
  | { type: 'create'; fields: PlanFields }
  | { type: 'patch'; id: string; fields: Partial<PlanFields> }
  | { type: 'delete'; id: string };

/**
 * Applies `values` from their `startDate`, and leaves every earlier date as it was. Periods that
 * began between that date and `now` are replaced. Those still to come stay, and follow the routine.
 */
export function changePlan(
  plans: readonly MedicationPlan[],
  values: PlanSettings,
  now: Timestamp,
): PlanWrite[] {
  const settings = pick(values, SETTING_FIELDS);
  const { startDate, doseTime, remindersOn } = settings;
  const period = findPeriodOnDate(listPlanPeriods(plans), startDate);
  const plan = period?.plan;
  const today = toLocalDate(now);
  const laterWrites = plans
    .filter((row) => row.startDate > startDate)
    .map((row): PlanWrite => {
      if (row.startDate <= today) return { type: 'delete', id: row.id };
      const fields = { remindersOn, ...(row.doseTime === plan?.doseTime && { doseTime }) };
      return { type: 'patch', id: row.id, fields };
    });
  const isEndPlanned = plan?.endReason && !plan.active && (plan.endDate ?? '') >= today;
  const end = isEndPlanned
    ? { active: false, endDate: plan.endDate, endReason: plan.endReason }
    : { active: true, endDate: null, endReason: null };

  const isSamePeriod =
    plan &&
    !plan.splitFromPlanId &&
    (PRESCRIBED_FIELDS.every((field) => plan[field] === settings[field]) ||
      (period.startDate === startDate && !isMedicineChange(plan, settings)));
  if (isSamePeriod) {
    const fields = { ...settings, ...end, startDate: period.startDate };
    return [{ type: 'patch', id: plan.id, fields }, ...laterWrites];
  }
  // The new row outranks one with the same `startDate` even when `now` is behind.
  const createdAt = Math.max(now, ...plans.map((row) => row.createdAt + 1));
  return [{ type: 'create', fields: { ...settings, ...end, createdAt } }, ...laterWrites];
}

/** Corrects a mistake in one period. A corrected name or form applies to its whole course. */
export function correctPlan(
  plans: readonly MedicationPlan[],
  planId: string,
  fields: PlanSettings & Pick<PlanFields, 'endDate' | 'endReason'>,
): PlanWrite[] {
  const { drugName, form, startDate } = fields;
  const course = listCourses(plans).find((periods) =>
    periods.some(({ plan }) => plan.id === planId),
  );
  const otherWrites = (course ?? []).flatMap(({ plan, endDate }, index): PlanWrite | [] => {
    // An inferred period has an end of its own, which must follow the start of the next one.
    const isMoved =
      course?.[index + 1]?.plan.id === planId && !plan.active && endDate !== addDays(startDate, -1);
    if (plan.id === planId || (!isMoved && plan.drugName === drugName && plan.form === form))
      return [];
    const end = isMoved && { endDate: addDays(startDate, -1) };
    return { type: 'patch', id: plan.id, fields: { drugName, form, ...end } };
  });
  return [{ type: 'patch', id: planId, fields }, ...otherWrites];
}

/** Pauses or finishes treatment from `stopDate`, and cancels whatever was planned from then on. */
export function stopTreatment(
  plans: readonly MedicationPlan[],
  stopDate: LocalDate,
  endReason: NonNullable<MedicationPlan['endReason']>,
): PlanWrite[] {
  const lastDate = addDays(stopDate, -1);
  const deletions = plans
    .filter(({ startDate }) => startDate >= stopDate)
    .map(({ id }): PlanWrite => ({ type: 'delete', id }));
  const period = listPlanPeriods(plans).findLast(({ startDate }) => startDate < stopDate);
  if (!period) return deletions;
  const endDate = hasEndedBefore(period, lastDate) ? period.endDate : lastDate;
  return [
    { type: 'patch', id: period.plan.id, fields: { active: false, endDate, endReason } },
    ...deletions,
  ];
}

/** Removes a period. The one that it followed without a break continues in its place. */
export function removePlan(plans: readonly MedicationPlan[], planId: string): PlanWrite[] {
  const periods = listPlanPeriods(plans);
  const index = periods.findIndex(({ plan }) => plan.id === planId);
  const [previous, period] = [periods[index - 1], periods[index]];
  const deletion: PlanWrite = { type: 'delete', id: planId };
  if (!previous || !period || previous.endDate !== addDays(period.startDate, -1)) return [deletion];
  const { active, endDate, endReason } = period.plan;
  return [
    deletion,
    { type: 'patch', id: previous.plan.id, fields: { active, endDate, endReason } },
  ];
}
