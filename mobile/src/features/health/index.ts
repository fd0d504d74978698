export { ConnectedSourcesRow } from './ConnectedSourcesRow';
export { ConnectedSourcesScreen } from './ConnectedSourcesScreen';
export { useHealthStatus, useIsBeforeSystemPrompt, writeHealthStoreOwner } from './healthAccess';
export { HealthAccessPrompt } from './HealthAccessPrompt';
export { healthTask } from './healthTask';
export { saveImportedRoute } from './importSamples';
export { exportDueWorkouts, queueWorkoutExport, scheduleWorkoutExport } from './pendingExports';
export { useActivitySummary } from './useActivitySummary';
export { useHealthActions } from './useHealthActions';
