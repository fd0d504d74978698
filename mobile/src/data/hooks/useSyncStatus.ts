import { useState } from 'react';
import { useStore } from 'zustand';
import { selectPendingWriteCount, selectRejectedWrites, type RejectedWrite } from '../store/outbox';
import type { SyncState } from '../sync/syncEngine';
import { useActiveSession, useStoreState } from './useSession';

export interface SyncStatus extends SyncState {
  /** The outcome of the last run, which a retry keeps until it has its own, so nothing flickers. */
  settledPhase: Exclude<SyncState['phase'], 'syncing'>;
  pendingWriteCount: number;
  rejectedWrites: readonly RejectedWrite[];
}

/** Changes several times per save, so call it from a small leaf component. */
export function useSyncStatus(): SyncStatus {
  const { syncEngine, isExpired } = useActiveSession();
  const { phase: enginePhase, lastSyncedAt } = useStore(syncEngine.state);
  const phase = isExpired ? 'unauthorized' : enginePhase;
  const [settledPhase, setSettledPhase] = useState<SyncStatus['settledPhase']>('idle');
  if (phase !== 'syncing' && phase !== settledPhase) setSettledPhase(phase);
  const pendingWriteCount = useStoreState(selectPendingWriteCount);
  const rejectedWrites = useStoreState(selectRejectedWrites);
  return {
    phase,
    settledPhase,
    lastSyncedAt,
    pendingWriteCount,
    rejectedWrites,
  };
}
