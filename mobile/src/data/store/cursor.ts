import { formatCursor, parseCursor } from '@cairnwell/core/sync';
import { CURSOR_KEY } from './storageKeys';
import { getValue, type StoreState } from './storeState';
import type { Transaction } from './transaction';

export interface PullPosition {
  /** Absent until the first page has been applied. */
  cursor?: string;
  /** True once this device has read the change feed to its end. */
  hasCompletedPull: boolean;
  /** The number of records that the first pull has received, until it ends. */
  receivedCount?: number;
  /** The server may lack records that are in no outbox item, so every record must be sent again. */
  needsFullPush?: boolean;
  /** When `cursor` last reached the end of a feed that had changed. An idle sync stores nothing. */
  lastChangeSyncedAt?: number;
}

const INITIAL_PULL_POSITION: PullPosition = { hasCompletedPull: false };

export function selectPullPosition(state: StoreState): PullPosition {
  return getValue<PullPosition>(state.documents, CURSOR_KEY) ?? INITIAL_PULL_POSITION;
}

export function getPullPosition(transaction: Transaction): PullPosition {
  return transaction.getValue<PullPosition>(CURSOR_KEY) ?? INITIAL_PULL_POSITION;
}

export function updatePullPosition(transaction: Transaction, update: Partial<PullPosition>): void {
  transaction.setValue(CURSOR_KEY, { ...getPullPosition(transaction), ...update });
}

/** Restarts the change feed. The epoch is kept, so that a database restore is still detected. */
export function rewindCursor(transaction: Transaction): void {
  const { cursor } = getPullPosition(transaction);
  if (cursor)
    updatePullPosition(transaction, {
      cursor: formatCursor({ ...parseCursor(cursor), revision: 0 }),
    });
}
