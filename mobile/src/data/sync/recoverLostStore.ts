import { parseCursor, pullEndpoint } from '@cairnwell/core/sync';
import type { ApiClient } from '../api/apiClient';
import { getPullPosition } from '../store/cursor';
import type { LocalStore } from '../store/localStore';
import { addRejectedWrite, enqueueWrites, selectRejectedWrites } from '../store/outbox';
import { listVersionKeyGroups, listVersions } from '../store/recordVersions';
import { DEVICE_VALUE_PREFIX } from '../store/storageKeys';
import { getValue, listKeys } from '../store/storeState';
import { adoptVersions } from './adoptVersions';
import { SYNC_REQUEST_OPTIONS } from './requestOptions';

async function hasEpochChanged(store: LocalStore, api: ApiClient): Promise<boolean> {
  const { cursor } = await store.runTransaction(getPullPosition);
  if (!cursor) return true;
  const page = await api.sendRequest(pullEndpoint, { query: { limit: 1 } }, SYNC_REQUEST_OPTIONS);
  return parseCursor(page.cursor).epoch !== parseCursor(cursor).epoch;
}

/**
 * Moves the contents of `lostStore`, whose account a database restore lost, into `store`, which
 * belongs to the account that now has its email. If the epoch is unchanged, the earlier account was
 * deleted, not lost, and nothing moves. An interrupted call can be repeated.
 */
export async function recoverLostStore(
  lostStore: LocalStore,
  store: LocalStore,
  api: ApiClient,
): Promise<void> {
  if (!(await hasEpochChanged(lostStore, api))) return;
  for (const { entity, keys } of await lostStore.runTransaction(listVersionKeyGroups)) {
    const versions = await lostStore.runTransaction((source) => listVersions(source, entity, keys));
    await store.runTransaction(async (transaction) => {
      await adoptVersions(
        transaction,
        versions.map((stored) => ({ entity, id: stored.id, stored })),
      );
      enqueueWrites(transaction, versions);
    });
  }
  const lostState = lostStore.state.getState();
  await store.runTransaction((transaction) => {
    for (const write of selectRejectedWrites(lostState)) addRejectedWrite(transaction, write);
    for (const key of listKeys(lostState, DEVICE_VALUE_PREFIX))
      transaction.setValue(key, transaction.getValue(key) ?? getValue(lostState.documents, key));
  });
  await lostStore.options.database.clear();
}
