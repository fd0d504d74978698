import { SECOND_MS } from '@cairnwell/core/time';
import pLimit, { type LimitFunction } from 'p-limit';
import { createRateLimitError, createUnavailableError } from './httpError';

/** Two, so that a slow coach reply does not delay the same user's sync. */
const MAX_ACTIVE_WRITE_COUNT = 2;
const MAX_OPEN_WRITE_COUNT = 128;
/** With the lock timeout, below the app's 15 s request timeout. */
const MAX_QUEUE_TIME_MS = 8000;

export type UserWriteQueue = <Result>(
  userId: string,
  task: () => Promise<Result>,
) => Promise<Result>;

/** Writes of one user contend for one row lock, so they wait here, where they hold no connection. */
export function createUserWriteQueue(): UserWriteQueue {
  const queuesByUserId = new Map<string, { runTask: LimitFunction; openCount: number }>();
  return async (userId, task) => {
    const queue = queuesByUserId.get(userId) ?? {
      runTask: pLimit(MAX_ACTIVE_WRITE_COUNT),
      openCount: 0,
    };
    if (queue.openCount >= MAX_OPEN_WRITE_COUNT)
      throw createRateLimitError(5 * SECOND_MS, 'That’s a lot of changes at once.');
    queuesByUserId.set(userId, queue);
    queue.openCount += 1;
    const deadline = performance.now() + MAX_QUEUE_TIME_MS;
    try {
      return await queue.runTask(() => {
        if (performance.now() > deadline) throw createUnavailableError();
        return task();
      });
    } finally {
      queue.openCount -= 1;
      if (queue.openCount === 0) queuesByUserId.delete(userId);
    }
  };
}
