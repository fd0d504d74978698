export { fetchAccountDetails, useDateOfBirth, useSignInMethod } from './accountDetails';
export type { ApiClient } from './api/apiClient';
export {
  ApiError,
  ConnectionError,
  hasErrorCode,
  isOfflineError,
  isRequestError,
} from './api/apiError';
export { subscribeToResume } from './appLifecycle';
export { DEVICE_DATABASE_NAME, readDatabaseValue } from './deviceDatabase';
export { addGoalHistory } from './goalHistory';
export { subscribeToClock, useNow, useToday } from './hooks/useClock';
export { PartialHistoryContext, useIsHistoryComplete } from './hooks/useCompleteHistory';
export { useDrinks } from './hooks/useDrinks';
export { useGoalOnDate } from './hooks/useGoalOnDate';
export { useFirstRecordDate, useNearestRecords } from './hooks/useNearestRecords';
export { useRecordGetter, type RecordGetter } from './hooks/useRecordGetter';
export {
  useAreEntitiesLoaded,
  useDayRecords,
  useDeviceValue,
  useFutureRecords,
  useIsTrackerEnabled,
  useLatestRecords,
  useProfile,
  useRecord,
  useRecords,
} from './hooks/useRecords';
export {
  ActiveSessionContext,
  SessionManagerContext,
  StorePausedContext,
  useActiveSession,
  useApi,
  useSession,
  useSessionManager,
  useStoreState,
} from './hooks/useSession';
export { useSyncStatus, type SyncStatus } from './hooks/useSyncStatus';
export {
  getEndpointKey,
  useEndpointMutation,
  useEndpointQuery,
  useInfiniteEndpointQuery,
  usePublicEndpointQuery,
} from './online/endpointHooks';
export { getQueryClient, mountQueryClient, useAppQueryClient } from './online/queryClients';
export { useUserQueryClient } from './online/useUserQueryClient';
export { listDeletedAccountIds } from './session/deletedAccounts';
export { flushOutbox } from './session/flushOutbox';
export { isSameUser } from './session/retainedAccounts';
export { SessionManager, type ActiveSession } from './session/sessionManager';
export {
  commitChanges,
  hasStoredVersion,
  invertChanges,
  type CommitOptions,
} from './store/commitChanges';
export { selectPullPosition } from './store/cursor';
export {
  selectIsHistoryComplete,
  selectReceivedRecordCount,
  waitForCompleteHistory,
} from './store/historyState';
export { reportTaskError, StoreClosedError, type LocalStore } from './store/localStore';
export { RecordDeletedError } from './store/nextVersion';
export { selectUnsyncedCount, type RejectedWrite } from './store/outbox';
export { isQuotaRejection } from './store/quotaRejections';
export {
  listPartitionKeys,
  readLatestRecords,
  readRecord,
  readRecords,
  selectDeviceValue,
  selectHasDraft,
  selectProfile,
  subscribeToRecords,
  type DraftName,
} from './store/queries';
export {
  createRecord,
  deleteRecord,
  editRecord,
  insertRecord,
  patchRecord,
  putRecord,
  retryVersion,
  undoImportBatch,
  type RecordChange,
} from './store/recordChanges';
export { readTreatmentRecords } from './treatmentRecords';
