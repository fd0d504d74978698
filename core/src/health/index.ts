export { ACTIVITY_SUMMARY_KEY, type ActivitySummary, type ActivityTotals } from './activitySummary';
export {
  deriveDailyStepsId,
  getStepImportStartDate,
  listIncreasedStepTotals,
  type StepTotal,
} from './dailySteps';
export { normalizeRoute, planSampleImport } from './importPlan';
export {
  isOwnSource,
  OWN_SOURCE_ID,
  type CompletedWorkout,
  type ExerciseSample,
  type HealthSample,
  type MeasurementSample,
  type SampleOrigin,
  type TimeInterval,
  type VitalSample,
} from './samples';
export {
  deriveSourceSettingId,
  findSourceSetting,
  getImportTracker,
  listConnectedSources,
  listMissingSourceSettings,
  switchSourceSetting,
} from './sources';
