export {
  formatDistance,
  formatDuration,
  formatPace,
  formatSpeed,
  formatStopwatch,
  getDistanceUnit,
  METRES_PER_UNIT,
  type DistanceUnit,
} from './display';
export { createWorkoutFormInput, createWorkoutFormSchema } from './form';
export {
  appendFixes,
  completeRecording,
  createRecording,
  getElapsedSec,
  MAX_FIX_ACCURACY_M,
  pauseRecording,
  recoverRecording,
  resumeRecording,
  type LocationFix,
  type Recording,
} from './recording';
export { calculateRouteBounds, calculateRouteDistanceM, downsampleRoute } from './route';
export {
  calculateWorkoutTotals,
  createWorkoutFields,
  getWorkoutDate,
  getWorkoutDurationSec,
  groupWorkoutsByWeek,
  listActiveIntervals,
  listDailyWorkoutTotals,
  sumPausedSec,
  type WorkoutWeek,
} from './workouts';
