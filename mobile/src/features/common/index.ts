export type { BackgroundTask } from './backgroundTask';
export { describeError } from './describeError';
export { useDiscardGuard } from './useDiscardGuard';
export { useSaveAndClose } from './useSaveAndClose';
export { useSaveChanges } from './useSaveChanges';
export { useSaveOnce } from './useSaveOnce';
export { useUpdateProfile } from './useUpdateProfile';
export { SimpleTrackerCard } from './SimpleTrackerCard';
export { TrackerCard } from './TrackerCard';
