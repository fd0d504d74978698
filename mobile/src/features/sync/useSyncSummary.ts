import { useState } from 'react';
import { useSyncStatus, type SyncStatus } from '@/data';
import { syncText } from '@/i18n/sync';

export type SyncCondition = keyof typeof syncText.conditions;

interface SyncSummary extends SyncStatus {
  condition: SyncCondition;
  /** One line for Home; null when the user has nothing to know or do. */
  notice: string | null;
}

function getCondition(status: SyncStatus, settledPhase: SyncStatus['phase']): SyncCondition {
  if (status.phase === 'unauthorized') return 'expired';
  if (status.rejectedWrites.length > 0) return 'rejected';
  if (settledPhase === 'offline') return 'offline';
  if (settledPhase === 'failed') return 'delayed';
  return status.pendingWriteCount > 0 || status.lastSyncedAt === null ? 'syncing' : 'synced';
}

function getNotice(status: SyncStatus, condition: SyncCondition): string | null {
  if (condition === 'expired') return syncText.conditions.expired.title;
  if (condition === 'rejected') return syncText.formatRejectedNotice(status.rejectedWrites.length);
  if (status.pendingWriteCount === 0) return null;
  if (condition === 'offline') return syncText.formatOfflineNotice(status.pendingWriteCount);
  return condition === 'delayed' ? syncText.formatDelayedNotice(status.pendingWriteCount) : null;
}

/** A retry keeps the previous run's outcome until it has its own, so the notice does not flicker. */
export function useSyncSummary(): SyncSummary {
  const status = useSyncStatus();
  const [settledPhase, setSettledPhase] = useState(status.phase);
  if (status.phase !== 'syncing' && status.phase !== settledPhase) setSettledPhase(status.phase);
  const condition = getCondition(status, settledPhase);
  return { ...status, condition, notice: getNotice(status, condition) };
}
