import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import { Pool, type PoolClient } from 'pg';
import { buildConnectionOptions } from './connectionOptions';

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };
/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export interface SqlTimeouts {
  statementMs: number;
  lockMs: number;
  /** Releases the row locks of a replica that can no longer reach its connections. */
  idleTransactionMs: number;
}

/** Below the app's 15 s request timeout. */
export const REQUEST_TIMEOUTS: SqlTimeouts = {
  statementMs: 10_000,
  lockMs: 3000,
  idleTransactionMs: 15_000,
};

/** Below the 15 minutes after which pg-boss retries a job. */
export const JOB_TIMEOUTS: SqlTimeouts = {
  statementMs: 600_000,
  lockMs: 60_000,
  idleTransactionMs: 30_000,
};

/**
 * Connects on first use. Close it with `database.$client.end()`. Without `timeouts`, as migrations
 * and commands need, a statement or transaction may take any time.
 */
export function openDatabase(
  databaseUrl: string,
  poolSize: number,
  timeouts?: SqlTimeouts,
): Database {
  const pool = new Pool({
    ...buildConnectionOptions(databaseUrl, poolSize, timeouts?.statementMs),
    // Queries that are issued together on one connection share a round trip, and run in order.
    pipeline: true,
    // A connection pooler may refuse these as start-up parameters. The pool awaits this hook.
    onConnect:
      timeouts &&
      ((client): unknown =>
        client.query(`set statement_timeout = ${timeouts.statementMs};
          set lock_timeout = ${timeouts.lockMs};
          set idle_in_transaction_session_timeout = ${timeouts.idleTransactionMs}`)),
  });
  const database = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle does not release a connection on which `begin` fails, which would drain the pool.
  database.transaction = (task, config) =>
    runOnConnection(database, (connection) => connection.transaction(task, config));
  return database;
}

/** pg emits `error` on a cut connection, which ends the process unless it has a listener. */
export function logConnectionErrors({ $client: pool }: Database, logger: FastifyBaseLogger): void {
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
}

/** Runs `task` with exclusive use of one pooled connection. */
export async function runOnConnection<Result>(
  database: Database,
  task: (connection: NodePgDatabase & { $client: PoolClient }) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await task(drizzle(client, DRIZZLE_OPTIONS));
  } finally {
    client.release();
  }
}

/** Sends the queries that `issueQueries` starts in one system call, and awaits them all. */
export function runPipeline<Queries extends readonly unknown[] | []>(
  client: PoolClient,
  issueQueries: () => Queries,
): ReturnType<typeof Promise.all<Queries>> {
  const { stream } = client.connection;
  stream.cork();
  try {
    return Promise.all(issueQueries());
  } finally {
    stream.uncork();
  }
}
