import { parseServerVersion, pullEndpoint } from '@cairnwell/core/sync';
import type { ApiClient } from '../api/apiClient';
import { getPullPosition, updatePullPosition } from '../store/cursor';
import type { LocalStore } from '../store/localStore';
import { adoptVersions } from './adoptVersions';
import { SYNC_REQUEST_OPTIONS } from './requestOptions';
import { assertServerIsCurrent } from './serverVersion';
import { settleProvisionalPlans } from './settleProvisionalPlans';

/** Reads the change feed to its end. Each page is stored atomically with its cursor. */
export async function pullChanges(store: LocalStore, api: ApiClient): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor } = await store.runTransaction(getPullPosition);
    const page = await api.sendRequest(pullEndpoint, { query: { cursor } }, SYNC_REQUEST_OPTIONS);
    assertServerIsCurrent(page);
    const versions = page.changes.flatMap((change) => parseServerVersion(change) ?? []);
    hasMore = await store.runTransaction(async (transaction) => {
      await adoptVersions(
        transaction,
        versions.map((stored) => ({ entity: stored.entity, id: stored.id, stored })),
      );
      const position = getPullPosition(transaction);
      // The cursor was rewound while this page was in flight, so the feed restarts from there.
      if (position.cursor !== cursor) return true;
      await settleProvisionalPlans(transaction, versions, page.hasMore);
      const isLastChangedPage = !page.hasMore && page.cursor !== cursor;
      const hasCompletedPull = position.hasCompletedPull || !page.hasMore;
      const recordCount = versions.filter(({ record }) => record).length;
      updatePullPosition(transaction, {
        cursor: page.cursor,
        hasCompletedPull,
        receivedCount: hasCompletedPull ? undefined : (position.receivedCount ?? 0) + recordCount,
        ...(isLastChangedPage && { lastChangeSyncedAt: store.options.getNow() }),
      });
      return page.hasMore;
    });
  }
}
