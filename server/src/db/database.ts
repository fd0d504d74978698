import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Releases the row locks of a replica whose host has failed without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };
/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

/** Connects on first use. Close it with `database.$client.end()`. */
export function openDatabase(databaseUrl: string, poolSize: number): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  const database = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle does not release a connection on which `begin` fails, which would drain the pool.
  database.transaction = (task, config) =>
    runOnConnection(database, (connection) => connection.transaction(task, config));
  return database;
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
