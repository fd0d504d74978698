import type { Profile, WeightReading, WeightUnit } from '../entities';
import { filterReadingsByKind, getReadingDate, getReadingValue } from '../measurements';
import { addDays, type LocalDate } from '../time';
import { KG_PER_POUND, KG_PER_STONE } from '../units';
import { calculateMinGoalWeightKg } from './goalWeight';
import { findStartingWeight } from './totalChange';
import { calculateDisplayedChangeKg } from './weightChange';

const STEP_KG: Record<WeightUnit, number> = { kg: 5, stLb: KG_PER_STONE };
/** Below the displayed precision of both units. It absorbs floating-point error. */
const TOLERANCE_KG = 0.01 * KG_PER_POUND;
/** Daily variation up to this far above a reached goal keeps the `maintaining` status. */
const MAINTENANCE_MARGIN_KG = 2;
/** A milestone is new for this many days, counting the day of its weight. */
const NEW_MILESTONE_DAY_COUNT = 3;

type MilestoneSettings = Pick<
  Profile,
  'heightCm' | 'goalWeightKg' | 'weightUnit' | 'progressStartDate'
>;
type MilestoneDismissal = Pick<Profile, 'dismissedMilestoneCount' | 'dismissedGoalWeightKg'>;

export type Milestones = { stoneCount: number } & (
  | { status: 'needsDetails' }
  | { status: 'towardStone' | 'towardGoal'; remainingKg: number }
  | { status: 'maintaining'; goalWeightKg: number }
);

/**
 * Stones count from the starting weight to the lowest since, so a gain removes none. Returns null
 * without a weight, below the minimum BMI, and for a goal that is not below the starting weight.
 */
export function calculateMilestones(
  readings: readonly WeightReading[],
  { heightCm, goalWeightKg, weightUnit, progressStartDate }: MilestoneSettings,
): Milestones | null {
  const weights = filterReadingsByKind(readings, 'weight');
  const startReading = findStartingWeight(weights, progressStartDate);
  if (!startReading) return null;
  const values = weights.slice(weights.indexOf(startReading)).map(getReadingValue);
  const startKg = getReadingValue(startReading);
  const latestKg = values.at(-1) ?? startKg;
  if (heightCm === null || goalWeightKg === null) return { status: 'needsDetails', stoneCount: 0 };
  const isBelowMinimum = Math.min(latestKg, goalWeightKg) < calculateMinGoalWeightKg(heightCm);
  if (isBelowMinimum || goalWeightKg >= startKg) return null;

  const getLossKg = (fromKg: number, toKg: number): number =>
    calculateDisplayedChangeKg(toKg, fromKg, weightUnit);
  const stepKg = STEP_KG[weightUnit];
  const lowestKg = values.reduce((lowest, value) => Math.min(lowest, value));
  const countedLossKg = getLossKg(startKg, Math.max(lowestKg, goalWeightKg));
  const stoneCount = Math.floor((countedLossKg + TOLERANCE_KG) / stepKg);
  if (getLossKg(lowestKg, goalWeightKg) <= 0 && latestKg <= goalWeightKg + MAINTENANCE_MARGIN_KG)
    return { status: 'maintaining', stoneCount, goalWeightKg };
  const nextLossKg = (stoneCount + 1) * stepKg;
  return nextLossKg + TOLERANCE_KG < getLossKg(startKg, goalWeightKg)
    ? { status: 'towardStone', stoneCount, remainingKg: nextLossKg - getLossKg(startKg, latestKg) }
    : { status: 'towardGoal', stoneCount, remainingKg: getLossKg(latestKg, goalWeightKg) };
}

export interface NewMilestone {
  type: 'stone' | 'goal';
  stoneCount: number;
  /** The profile fields that mark it as shown, on every device. */
  dismissal: Partial<MilestoneDismissal>;
}

/** Returns the stone or goal that a weight of the last three days reached, unless it was shown. */
export function findNewMilestone(
  readings: readonly WeightReading[],
  profile: MilestoneSettings & MilestoneDismissal,
  today: LocalDate,
): NewMilestone | null {
  const current = calculateMilestones(readings, profile);
  if (!current) return null;
  const { stoneCount } = current;
  const startReading = findStartingWeight(readings, profile.progressStartDate);
  const lastEarlierDate = addDays(today, -NEW_MILESTONE_DAY_COUNT);
  const lastEarlierIndex = readings.findLastIndex(
    (reading) => reading === startReading || getReadingDate(reading) <= lastEarlierDate,
  );
  const earlier = calculateMilestones(readings.slice(0, lastEarlierIndex + 1), profile);
  if (!earlier) return null;

  const dismissal = { dismissedMilestoneCount: stoneCount };
  if (current.status === 'maintaining') {
    const dismissedGoalWeightKg = current.goalWeightKg;
    const isNew =
      earlier.status !== 'maintaining' && profile.dismissedGoalWeightKg !== dismissedGoalWeightKg;
    return isNew
      ? { type: 'goal', stoneCount, dismissal: { ...dismissal, dismissedGoalWeightKg } }
      : null;
  }
  const isNew = stoneCount > earlier.stoneCount && stoneCount !== profile.dismissedMilestoneCount;
  return isNew ? { type: 'stone', stoneCount, dismissal } : null;
}
