export {
  DOSE_CYCLE_WINDOW_DAY_COUNT,
  MIN_DOSE_CYCLE_DAY_COUNT,
  MIN_DOSE_CYCLE_DOSE_COUNT,
  summarizeDoseCycle,
  type DayGroup,
  type DoseCycle,
} from './doseCycle';
export {
  calculateMilestones,
  findNewMilestone,
  type Milestones,
  type NewMilestone,
} from './milestones';
export { listStrengthChanges } from './strengthChanges';
export {
  summarizeActivity,
  summarizeFluids,
  summarizeNutrient,
  summarizeSteps,
  type DailySummary,
} from './dailySummaries';
export { isDateInRange, resolvePeriod, type SummaryRange } from './periods';
export {
  calculateDisplayedChangeKg,
  summarizeWeightChange,
  type WeightChange,
} from './weightChange';
export { summarizeMaintenance, type MaintenanceRange } from './maintenance';
export { findStartingWeight, summarizeTotalChange } from './totalChange';
export { calculateTreatmentWeek, calculateWeekNumber } from './treatmentWeek';
export {
  hasWeightSummaryHistory,
  isNearSummaryStart,
  summarizeWeight,
  WEIGHT_SUMMARY_DAY_COUNT,
  type WeightSummary,
} from './weightSummary';
