import type { EntityFields, MedicationPlan } from '../entities';
import type { Timestamp } from '../time';

/** The fields of a plan that the user chooses. */
export type PlanSettings = Pick<
  MedicationPlan,
  'drugName' | 'doseMg' | 'form' | 'intervalDays' | 'startDate' | 'doseTime' | 'remindersOn'
>;

/** `createdAt` exceeds that of all `plans`, so the new row outranks them even when `now` is behind. */
export function buildPlanFields(
  settings: PlanSettings,
  plans: readonly MedicationPlan[],
  now: Timestamp,
): EntityFields<'medicationPlan'> {
  const createdAt = Math.max(now, ...plans.map((plan) => plan.createdAt + 1));
  return { ...settings, active: true, createdAt };
}
