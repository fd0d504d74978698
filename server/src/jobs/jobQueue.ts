import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { fromDrizzle, PgBoss } from 'pg-boss';
import { buildConnectionOptions } from '../db/connectionOptions';
import { REQUEST_TIMEOUTS, type QueryExecutor } from '../db/database';

/** A finished job stays in the database for a time, so no payload identifies a user. */
interface JobPayloads {
  removeDeletedAccounts: object;
  revokeAppleToken: { encryptedRefreshToken: string };
  purgeExpiredData: object;
  mailOpenReportCount: object;
}
type JobName = keyof JobPayloads;

export type JobHandlers = { [Name in JobName]: (payload: JobPayloads[Name]) => Promise<void> };

const JOB_NAMES: readonly JobName[] = [
  'removeDeletedAccounts',
  'revokeAppleToken',
  'purgeExpiredData',
  'mailOpenReportCount',
];
const POOL_SIZE = 2;
const POLLING_INTERVAL_SECONDS = 10;
/** In UTC. Each occurrence runs on one replica. */
const CRON_EXPRESSIONS = {
  purgeExpiredData: '17 * * * *',
  mailOpenReportCount: '0 7 * * *',
} satisfies Partial<Record<JobName, string>>;
/** The delay doubles from 30 s to 6 h, so the last retry is after about 8 days. */
const QUEUE_OPTIONS = {
  retryLimit: 40,
  retryDelay: 30,
  retryBackoff: true,
  retryDelayMax: 6 * 60 * 60,
  deleteAfterSeconds: 60 * 60,
};

/** pg-boss, which connects and creates its schema on first use. */
export class JobQueue {
  private readonly boss: PgBoss;
  private startup: Promise<void> | undefined;

  constructor(databaseUrl: string) {
    this.boss = new PgBoss(
      buildConnectionOptions(databaseUrl, POOL_SIZE, REQUEST_TIMEOUTS.statementMs),
    );
  }

  /** The job is committed or rolled back with `transaction`. */
  async enqueueJob<Name extends JobName>(
    transaction: QueryExecutor,
    name: Name,
    payload: JobPayloads[Name],
  ): Promise<void> {
    await (this.startup ??= this.createQueues());
    await this.boss.send(name, payload, { db: fromDrizzle(transaction, sql) });
  }

  async startWorkers(handlers: JobHandlers, logger: FastifyBaseLogger): Promise<void> {
    this.boss.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
    await (this.startup ??= this.createQueues());
    for (const name of JOB_NAMES) await this.startWorker(name, handlers, logger);
    for (const [name, expression] of Object.entries(CRON_EXPRESSIONS))
      await this.boss.schedule(name, expression);
  }

  /** Waits for running jobs. */
  async close(): Promise<void> {
    if (this.startup) await this.boss.stop();
  }

  private async createQueues(): Promise<void> {
    await this.boss.start();
    for (const name of JOB_NAMES) await this.boss.createQueue(name, QUEUE_OPTIONS);
  }

  private async startWorker<Name extends JobName>(
    name: Name,
    handlers: JobHandlers,
    logger: FastifyBaseLogger,
  ): Promise<void> {
    const options = { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS };
    await this.boss.work<JobPayloads[Name]>(name, options, async (jobs) => {
      try {
        for (const job of jobs) await handlers[name](job.data);
      } catch (error) {
        logger.error({ err: error, jobName: name }, 'job failed');
        // pg-boss stores the thrown error, and the original may quote bound values.
        throw new Error(`job name=${name} failed; the server log has the cause`);
      }
    });
  }
}
