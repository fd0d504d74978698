import { RECORD_SCHEMA_VERSION } from '@cairnwell/core/entities';
import { upgradeTreatmentRecords } from '@cairnwell/core/treatmentUpgrade';
import type { PoolClient } from 'pg';
import { lockUserRevision, upsertVersions } from '../sync/writeQueries';
import { readTreatmentRecords } from './readTreatmentRecords';

async function upgradeUser(client: PoolClient, userId: string): Promise<void> {
  const versions = upgradeTreatmentRecords(await readTreatmentRecords({ client, userId }));
  for (const entity of new Set(versions.map((version) => version.entity))) {
    const scope = { client, userId, entity };
    const user = await lockUserRevision(scope);
    if (!user) return;
    await upsertVersions(
      scope,
      user.revision,
      versions.filter((version) => version.entity === entity),
    );
  }
}

/**
 * Converts the treatment records of schema version 1, once. Each takes a new revision, so that
 * devices pull it. Call it inside a transaction, after the SQL migrations.
 */
export async function upgradeStoredRecords(client: PoolClient): Promise<void> {
  const { rowCount } = await client.query(
    'update sync_state set record_schema_version = $1 where record_schema_version = 1',
    [RECORD_SCHEMA_VERSION],
  );
  if (rowCount === 0) return;
  const { rows } = await client.query<{ user_id: string }>(`
    select user_id from medication_plans
    union select user_id from dose_entries
    union select user_id from supply_packs`);
  for (const row of rows) await upgradeUser(client, row.user_id);
}
