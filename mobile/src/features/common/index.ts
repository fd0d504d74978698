export { ChecklistRow } from './cards/ChecklistRow';
export { NoTrackersCard } from './cards/NoTrackersCard';
export { SimpleTrackerCard } from './cards/SimpleTrackerCard';
export { TrackerCard } from './cards/TrackerCard';
export { openAppSettings } from './device/openAppSettings';
export { reportActionFailure } from './device/reportActionFailure';
export {
  canSkipSystemPrompt,
  useDevicePermission,
  type DevicePermission,
} from './device/useDevicePermission';
export { ChipScroller } from './forms/ChipScroller';
export { confirmDiscard } from './forms/confirmDiscard';
export { DraftNotice } from './forms/DraftNotice';
export type { DraftStorage } from './forms/draftStorage';
export { EntryDayNotice } from './forms/EntryDayNotice';
export { FormDateField } from './forms/FormDateField';
export { FormSheet, type FormSheetProps } from './forms/FormSheet';
export { FormWeightField } from './forms/FormWeightField';
export { useDiscardGuard } from './forms/useDiscardGuard';
export { useDraftStorage } from './forms/useDraftStorage';
export { useEntryDay } from './forms/useEntryDay';
export { describeRecord } from './history/describeRecord';
export { FutureEntryRows } from './history/FutureEntryRows';
export { HistoryGate } from './history/HistoryGate';
export { PendingHistoryCard } from './history/PendingHistoryCard';
export { describeError } from './online/describeError';
export { QueryStatus } from './online/QueryStatus';
export { SubmitButton } from './online/SubmitButton';
export { useDebouncedValue } from './online/useDebouncedValue';
export { useOnlineSubmit } from './online/useOnlineSubmit';
export { useRecoveryAction } from './online/useRecoveryAction';
export { FocusedStoreScope } from './records/FocusedStoreScope';
export { RecordLoader } from './records/RecordLoader';
export { saveChanges, useSaveChanges } from './records/useSaveChanges';
export { useUpdateProfile } from './records/useUpdateProfile';
export type { BackgroundTask } from './tasks/backgroundTask';
export { runRefreshListeners, subscribeToRefresh } from './tasks/refreshListeners';
export type { DiaryEntry, TrackerDefinition, TrackerLog } from './trackers/trackerDefinition';
