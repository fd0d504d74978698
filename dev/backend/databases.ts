import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

export class DatabaseConnectionError extends Error {
  override readonly name = 'DatabaseConnectionError';
}

/** Only the server and the credentials of this address are used, never its database. */
function getServerUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`
  );
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

async function runMaintenanceTask(task: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const reason = (error instanceof Error && error.message) || 'connection refused';
    throw new DatabaseConnectionError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start it, or set DATABASE_URL=postgres://user:password@host:port.`,
      { cause: error },
    );
  }
  try {
    await task(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseName: string): Promise<void> {
  return runMaintenanceTask(async (client) => {
    const result = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (result.rowCount === 1) return;
    await client.query(
      `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  });
}

export function dropDatabase(databaseName: string): Promise<void> {
  const dropStatement = `drop database if exists ${escapeIdentifier(databaseName)}`;
  return runMaintenanceTask(async (client) => {
    try {
      await client.query(`${dropStatement} with (force)`);
    } catch (error) {
      if (!(error instanceof DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE_CODE)
        throw error;
      // An ordinary role may not force out an autovacuum worker, but a plain drop cancels it.
      await client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
        [databaseName],
      );
      await client.query(dropStatement);
    }
  });
}
