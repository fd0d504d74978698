export { ConnectedSourcesRow } from './ConnectedSourcesRow';
export { ConnectedSourcesScreen } from './ConnectedSourcesScreen';
export { exportWorkout } from './exportWorkout';
export { useHealthStatus, writeHealthStoreOwner } from './healthAccess';
export { HealthAccessPrompt } from './HealthAccessPrompt';
export { healthTask } from './healthTask';
export { saveImportedRoute } from './importSamples';
export { useActivitySummary } from './useActivitySummary';
export { useHealthActions } from './useHealthActions';
