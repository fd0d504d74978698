export { WorkoutDetailsScreen } from './detail/WorkoutDetailsScreen';
export { WorkoutEntryScreen } from './entry/WorkoutEntryScreen';
export { MovementCard } from './MovementCard';
export { MovementOverviewScreen } from './overview/MovementOverviewScreen';
export { RecordButton } from './recording/RecordButton';
export { RecordingScreen } from './recording/RecordingScreen';
export { recordingTask } from './recording/recordingTask';
export { getWorkoutRecorder } from './recording/workoutRecorder';
