export { getWorkoutDurationSec } from './duration';
export { createWorkoutCorrection, findWorkoutAnomaly, type WorkoutFigures } from './corrections';
export {
  formatDistance,
  formatDuration,
  formatPace,
  formatSpeed,
  formatStopwatch,
  getDistanceUnit,
  type DistanceUnit,
} from './display';
export { appendFixes, MAX_FIX_ACCURACY_M, type LocationFix } from './fixFilter';
export { createWorkoutFormInput, createWorkoutFormSchema, type WorkoutFormOutput } from './form';
export { areWorkoutsOverlapping, mergeOverlappingWorkouts, type MergedWorkout } from './overlaps';
export {
  cancelInterruption,
  completeRecording,
  createRecording,
  getElapsedSec,
  isRecordingPartial,
  pauseRecording,
  recoverRecording,
  resumeRecording,
  type Recording,
} from './recording';
export { calculateRouteBounds, calculateRouteDistanceM, downsampleRoute } from './route';
export { createWeeklyTargetFormSchema, findWeeklyTarget, type WeeklyTarget } from './weeklyTarget';
export {
  calculateWorkoutTotals,
  createWorkoutFields,
  getWorkoutDate,
  groupWorkoutsByWeek,
  isDistanceActivity,
  listActiveIntervals,
  listDailyWorkoutTotals,
  sumPausedSec,
  toExportedWorkout,
  type WorkoutWeek,
} from './workouts';
