import { compareByCreation, type EntityFields, type MedicationPlan } from '../entities';
import type { Timestamp } from '../time';
import { isSameMedicine } from './medicines';

/** The fields of a plan that the user chooses. */
export type PlanSettings = Omit<EntityFields<'medicationPlan'>, 'active' | 'createdAt'>;

/** Includes stopped plans. */
export function findNewestPlan(plans: readonly MedicationPlan[]): MedicationPlan | undefined {
  return [...plans].sort(compareByCreation).at(-1);
}

/** Returns the newest plan unless it is stopped. An older plan never becomes current by that. */
export function findCurrentPlan(plans: readonly MedicationPlan[]): MedicationPlan | undefined {
  const newestPlan = findNewestPlan(plans);
  return newestPlan?.active ? newestPlan : undefined;
}

/** A change of medicine starts a new plan; any other change edits the current one. */
export function isMedicineChange(
  plan: MedicationPlan,
  settings: Pick<PlanSettings, 'drugName' | 'form'>,
): boolean {
  return plan.form !== settings.form || !isSameMedicine(plan.drugName, settings.drugName);
}

/** `createdAt` exceeds that of all `plans`, so the new plan is current even when `now` is behind. */
export function buildPlanFields(
  settings: PlanSettings,
  plans: readonly MedicationPlan[],
  now: Timestamp,
): EntityFields<'medicationPlan'> {
  const createdAt = Math.max(now, (findNewestPlan(plans)?.createdAt ?? 0) + 1);
  return { ...settings, active: true, createdAt };
}
