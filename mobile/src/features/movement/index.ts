export { WorkoutDetailsScreen } from './detail/WorkoutDetailsScreen';
export { WorkoutEntryScreen } from './entry/WorkoutEntryScreen';
export { movementTracker } from './movementTracker';
export { MovementOverviewScreen } from './overview/MovementOverviewScreen';
export { RecordingScreen } from './recording/RecordingScreen';
export { recordingTask } from './recording/recordingTask';
export { getWorkoutRecorder } from './recording/workoutRecorder';
