import { inArray, isNotNull, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';
import { ConfigError } from '../../config';
import { erasureEvents } from '../../db/schema/erasures';
import type { AppDependencies } from '../../dependencies';
import { appendEvents, type ErasureEvent } from './erasureFiles';

const BATCH_EVENT_COUNT = 1000;
const POLLING_INTERVAL_MS = 1000;

/** Copies erasure events from PostgreSQL to files, where a restore cannot undo them. */
export class ErasureLog {
  private readonly runExclusively = pLimit(1);
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly dependencies: Pick<AppDependencies, 'config' | 'database'>,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /** Creates this host's file, or throws a `ConfigError`. */
  async checkDirectory(): Promise<void> {
    const directory = this.dependencies.config.ERASURE_LOG_DIRECTORY;
    await appendEvents(directory, []).catch((cause: unknown) => {
      throw new ConfigError(
        `ERASURE_LOG_DIRECTORY=${directory} must be a writable directory (${String(cause)})`,
      );
    });
  }

  /** Never rejects: after a failure the events stay in PostgreSQL for the next call. */
  async flushEvents(): Promise<void> {
    try {
      // Outside the lock, so that a request that erased nothing waits for no other.
      if ((await this.listPendingEvents(1)).length === 0) return;
      await this.runExclusively(() => this.copyPendingEvents());
    } catch (error) {
      this.logger.error({ err: error }, 'erasure log flush failed');
    }
  }

  /** Covers moderators' SQL, jobs, and a replica that stopped between a commit and its flush. */
  startPolling(): void {
    this.timer = setTimeout(() => {
      void this.flushEvents().then(() => this.timer && this.startPolling());
    }, POLLING_INTERVAL_MS);
  }

  async stopPolling(): Promise<void> {
    if (!this.timer) return;
    clearTimeout(this.timer);
    this.timer = undefined;
    await this.flushEvents();
  }

  private listPendingEvents(limit: number): Promise<ErasureEvent[]> {
    const { id, type, subjectHash, occurredAt } = erasureEvents;
    return this.dependencies.database
      .select({ id, type, subjectHash: sql<string>`${subjectHash}`, occurredAt })
      .from(erasureEvents)
      .where(isNotNull(subjectHash))
      .orderBy(occurredAt)
      .limit(limit);
  }

  /** Two replicas may copy the same event; the reader removes duplicates by id. */
  private async copyPendingEvents(): Promise<void> {
    const { config, database } = this.dependencies;
    const events = await this.listPendingEvents(BATCH_EVENT_COUNT);
    if (events.length === 0) return;
    await appendEvents(config.ERASURE_LOG_DIRECTORY, events);
    const ids = events.map(({ id }) => id);
    await database
      .update(erasureEvents)
      .set({ subjectHash: null })
      .where(inArray(erasureEvents.id, ids));
    if (events.length === BATCH_EVENT_COUNT) await this.copyPendingEvents();
  }
}
