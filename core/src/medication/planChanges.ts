import { pick } from 'es-toolkit/object/pick';
import type { EntityFields, MedicationPlan, SupplyPack } from '../entities';
import { addDays, toLocalDate, type LocalDate, type Timestamp } from '../time';
import { isSameMedicine } from './medicines';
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
const OPEN_END = { active: true, endDate: null, endReason: null };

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
    : OPEN_END;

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

function listCoursePlans(plans: readonly MedicationPlan[], planId: string): MedicationPlan[] {
  const course = listCourses(plans).find((periods) =>
    periods.some(({ plan }) => plan.id === planId),
  );
  return course?.map(({ plan }) => plan) ?? [];
}

/** Lists the packs that would match no plan once the name of `plan` is corrected to `drugName`. */
export function listMisnamedPacks(
  plans: readonly MedicationPlan[],
  packs: readonly SupplyPack[],
  plan: MedicationPlan,
  drugName: string,
): SupplyPack[] {
  const coursePlans = listCoursePlans(plans, plan.id);
  const otherNames = listPlanPeriods(plans)
    .filter((period) => !coursePlans.includes(period.plan))
    .map((period) => period.plan.drugName);
  return packs.filter(
    (pack) =>
      isSameMedicine(pack.drugName, plan.drugName) &&
      ![drugName, ...otherNames].some((name) => isSameMedicine(pack.drugName, name)),
  );
}

/** Corrects a mistake in one period. A corrected name or form applies to its whole course. */
export function correctPlan(
  plans: readonly MedicationPlan[],
  planId: string,
  fields: PlanSettings & Pick<PlanFields, 'endDate' | 'endReason'>,
): PlanWrite[] {
  const { drugName, form, startDate } = fields;
  const periods = listPlanPeriods(plans);
  const previous = periods[periods.findIndex(({ plan }) => plan.id === planId) - 1];
  const coursePlans = listCoursePlans(plans, planId);
  const lastDate = addDays(startDate, -1);
  const otherWrites = periods.flatMap((period): PlanWrite | [] => {
    const { plan, endDate } = period;
    const isInCourse = plan.id !== planId && coursePlans.includes(plan);
    const isRenamed = isInCourse && (plan.drugName !== drugName || plan.form !== form);
    // An end of its own follows the corrected start, unless a break still separates the two.
    const isMoved =
      period === previous &&
      !plan.active &&
      endDate !== lastDate &&
      (isInCourse || !hasEndedBefore(period, startDate));
    if (!isRenamed && !isMoved) return [];
    const patch = { ...(isRenamed && { drugName, form }), ...(isMoved && { endDate: lastDate }) };
    return { type: 'patch', id: plan.id, fields: patch };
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

/** Lets the last period continue without an end. */
export function cancelStop(plans: readonly MedicationPlan[]): PlanWrite[] {
  const id = listPlanPeriods(plans).at(-1)?.plan.id;
  return id ? [{ type: 'patch', id, fields: OPEN_END }] : [];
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
