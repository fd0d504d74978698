import { useStore } from 'zustand';
import { selectPendingWriteCount, selectRejectedWrites, type RejectedWrite } from '../store/outbox';
import type { SyncState } from '../sync/syncEngine';
import { useActiveSession, useStoreState } from './useSession';

export interface SyncStatus extends SyncState {
  pendingWriteCount: number;
  rejectedWrites: readonly RejectedWrite[];
}

/** Changes several times per save, so call it from a small leaf component. */
export function useSyncStatus(): SyncStatus {
  const { syncEngine, isExpired } = useActiveSession();
  const { phase, lastSyncedAt } = useStore(syncEngine.state);
  const pendingWriteCount = useStoreState(selectPendingWriteCount);
  const rejectedWrites = useStoreState(selectRejectedWrites);
  return {
    phase: isExpired ? 'unauthorized' : phase,
    lastSyncedAt,
    pendingWriteCount,
    rejectedWrites,
  };
}
