import { SECOND_MS } from '@cairnwell/core/time';
import { selectPendingWriteCount, selectUnsyncedCount } from '../store/outbox';
import type { ActiveSession } from './sessionManager';

const FLUSH_TIMEOUT_MS = 5 * SECOND_MS;

/** Tries to empty the outbox. Resolves with the number of writes that the server still lacks. */
export async function flushOutbox({ store, syncEngine }: ActiveSession): Promise<number> {
  if (selectPendingWriteCount(store.state.getState()) > 0)
    await syncEngine.waitForSync(FLUSH_TIMEOUT_MS);
  return selectUnsyncedCount(store.state.getState());
}
