import { useSyncStatus, type SyncStatus } from '@/data';
import { syncText } from '@/i18n/sync';

export type SyncCondition = keyof typeof syncText.conditions;

interface SyncSummary extends SyncStatus {
  condition: SyncCondition;
  /** One line for Home; null when the user has nothing to know or do. */
  notice: string | null;
}

function getCondition(status: SyncStatus): SyncCondition {
  if (status.phase === 'unauthorized') return 'expired';
  if (status.rejectedWrites.length > 0) return 'rejected';
  if (status.settledPhase === 'offline') return 'offline';
  if (status.settledPhase === 'failed') return 'delayed';
  return status.pendingWriteCount > 0 || status.lastSyncedAt === null ? 'syncing' : 'synced';
}

function getNotice(status: SyncStatus, condition: SyncCondition): string | null {
  if (condition === 'expired') return syncText.conditions.expired.title;
  if (condition === 'rejected') return syncText.formatRejectedNotice(status.rejectedWrites.length);
  if (status.pendingWriteCount === 0) return null;
  if (condition === 'offline') return syncText.formatOfflineNotice(status.pendingWriteCount);
  return condition === 'delayed' ? syncText.formatDelayedNotice(status.pendingWriteCount) : null;
}

export function useSyncSummary(): SyncSummary {
  const status = useSyncStatus();
  const condition = getCondition(status);
  return { ...status, condition, notice: getNotice(status, condition) };
}
