import type { Profile, WeightReading, WeightUnit } from '../entities';
import { getReadingValue } from '../measurements';
import { KG_PER_POUND, KG_PER_STONE } from '../units';
import { calculateMinGoalWeightKg } from './goalWeight';

/** `toleranceKg` is half the displayed precision, so that a remainder never reads as zero. */
const MILESTONE_SCALES: Record<WeightUnit, { stepKg: number; toleranceKg: number }> = {
  kg: { stepKg: 5, toleranceKg: 0.05 },
  stLb: { stepKg: KG_PER_STONE, toleranceKg: 0.05 * KG_PER_POUND },
};
/** Daily variation up to this far above a reached goal keeps the `maintaining` status. */
const MAINTENANCE_MARGIN_KG = 2;

export type Milestones = { stoneCount: number } & (
  | { status: 'needsDetails' }
  | { status: 'towardStone' | 'towardGoal'; remainingKg: number }
  | { status: 'maintaining'; goalWeightKg: number }
);

/**
 * Stones count from the first of `weights` to the lowest, so a gain removes none. Returns null
 * without a weight, below the minimum BMI, and for a goal that is not below the first weight.
 */
export function calculateMilestones(
  weights: readonly WeightReading[],
  { heightCm, goalWeightKg, weightUnit }: Pick<Profile, 'heightCm' | 'goalWeightKg' | 'weightUnit'>,
): Milestones | null {
  const values = weights.map(getReadingValue);
  const startKg = values[0];
  const latestKg = values.at(-1);
  if (startKg === undefined || latestKg === undefined) return null;
  if (heightCm === null || goalWeightKg === null) return { status: 'needsDetails', stoneCount: 0 };
  const isBelowMinimum = Math.min(latestKg, goalWeightKg) < calculateMinGoalWeightKg(heightCm);
  if (isBelowMinimum || goalWeightKg >= startKg) return null;

  const { stepKg, toleranceKg } = MILESTONE_SCALES[weightUnit];
  const lowestKg = values.reduce((lowest, value) => Math.min(lowest, value));
  const stoneCount = Math.floor(
    (startKg - Math.max(lowestKg, goalWeightKg) + toleranceKg) / stepKg,
  );
  if (lowestKg <= goalWeightKg + toleranceKg && latestKg <= goalWeightKg + MAINTENANCE_MARGIN_KG)
    return { status: 'maintaining', stoneCount, goalWeightKg };
  const nextStoneKg = startKg - (stoneCount + 1) * stepKg;
  return nextStoneKg > goalWeightKg + toleranceKg
    ? { status: 'towardStone', stoneCount, remainingKg: latestKg - nextStoneKg }
    : { status: 'towardGoal', stoneCount, remainingKg: latestKg - goalWeightKg };
}

/** The value that `dismissedMilestoneCount` stores. A reached goal counts as one milestone. */
export function countMilestones({ status, stoneCount }: Milestones): number {
  return stoneCount + (status === 'maintaining' ? 1 : 0);
}

/** A gain after the goal lowers the count by one, and must not bring a dismissed card back. */
export function isMilestoneDismissed(
  milestones: Milestones,
  dismissedCount: number | null,
): boolean {
  const milestoneCount = countMilestones(milestones);
  return (
    dismissedCount === milestoneCount ||
    (milestones.status === 'towardGoal' && dismissedCount === milestoneCount + 1)
  );
}
