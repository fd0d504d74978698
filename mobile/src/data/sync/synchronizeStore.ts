import { parseCursor } from '@cairnwell/core/sync';
import pLimit, { type LimitFunction } from 'p-limit';
import type { ApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/apiError';
import { getPullPosition, updatePullPosition } from '../store/cursor';
import type { LocalStore } from '../store/localStore';
import { enqueueWrites } from '../store/outbox';
import { listVersionKeyGroups, listVersions } from '../store/recordVersions';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';

const runQueues = new WeakMap<LocalStore, LimitFunction>();

/**
 * Queues everything that this device holds, to return what the server lacks. The cursor and
 * flag are cleared last, so that an interrupted run starts again; repeated writes are no-ops.
 */
async function enqueueAllVersions(store: LocalStore): Promise<void> {
  for (const { entity, keys } of await store.runTransaction(listVersionKeyGroups)) {
    await store.runTransaction(async (transaction) =>
      enqueueWrites(transaction, await listVersions(transaction, entity, keys)),
    );
  }
  await store.runTransaction((transaction) =>
    updatePullPosition(transaction, { cursor: undefined, needsFullPush: undefined }),
  );
}

async function exchangeChanges(store: LocalStore, api: ApiClient): Promise<void> {
  if ((await store.runTransaction(getPullPosition)).needsFullPush) await enqueueAllVersions(store);
  const { cursor } = await store.runTransaction(getPullPosition);
  try {
    // The epoch must be known before a write is acknowledged, or a restore would go undetected.
    // After an upgrade, which rewinds the cursor, so must the server's schema version.
    if (!cursor || parseCursor(cursor).revision === 0) await pullChanges(store, api);
    await pushOutbox(store, api);
    await pullChanges(store, api);
  } catch (error) {
    if (!hasErrorCode(error, 'epoch_changed')) throw error;
    await enqueueAllVersions(store);
    await exchangeChanges(store, api);
  }
}

/**
 * Runs one push and one pull, after any earlier run on `store` has ended. A store outlives its
 * engine when the user signs in again, and two pushes of one batch would each dequeue it, the
 * second removing writes that were never sent.
 */
export function synchronizeStore(store: LocalStore, api: ApiClient): Promise<void> {
  const enqueueRun = runQueues.get(store) ?? pLimit(1);
  runQueues.set(store, enqueueRun);
  return enqueueRun(() => exchangeChanges(store, api));
}
