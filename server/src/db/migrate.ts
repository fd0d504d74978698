import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { upgradeStoredRecords } from '../modules/treatment/upgradeStoredRecords';
import { runOnConnection, type Database } from './database';
import { syncState } from './schema/sync';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));
const MIGRATION_LOCK_KEY = sql`hashtext('cairnwell.migrations')`;

/** The advisory lock lets several replicas start at once. */
export function migrateDatabase(database: Database): Promise<void> {
  return runOnConnection(database, async (connection) => {
    await connection.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK_KEY})`);
    try {
      await migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY });
      await connection.insert(syncState).values({}).onConflictDoNothing();
      await connection.transaction(() => upgradeStoredRecords(connection.$client));
    } finally {
      await connection.execute(sql`select pg_advisory_unlock(${MIGRATION_LOCK_KEY})`);
    }
  });
}
