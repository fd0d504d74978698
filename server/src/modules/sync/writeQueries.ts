import { entityRegistry, type EntityName } from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import type { Pool } from 'pg';
import {
  buildRecordVersionExpression,
  buildVersionExpression,
  defineEntityStatement,
  getEntityTableName,
  IMPORTABLE_ENTITY_NAMES,
  listStoredFields,
  UPDATED_AT_FIELD,
  type Statement,
} from './entitySql';

export interface WriteScope {
  client: Pick<Pool, 'query'>;
  userId: string;
  entity: EntityName;
}

export interface WriteSnapshot {
  versions: RecordVersion[];
  undoneBatchIds: string[];
}

interface UserCounters {
  revision: number;
  storedByteCount: number | null;
}

/** Locks the user's row until the transaction ends. Returns undefined when there is no such user. */
export async function lockUserRevision({
  client,
  userId,
}: WriteScope): Promise<UserCounters | undefined> {
  const { rows } = await client.query<UserCounters>({
    name: 'lock_user_revision',
    text: `select revision::float8,
        case when revision = 0 then 0 else stored_byte_count::float8 end as "storedByteCount"
      from users where id = $1 for no key update`,
    values: [userId],
  });
  return rows[0];
}

// Ids are bound as JSON: with an array parameter, PostgreSQL plans again on every execution.
const getSnapshotStatement = defineEntityStatement(
  'read_snapshot',
  (entity) => `
    select json_build_object(
      'versions', array(
        select version from json_array_elements_text($2) as record_id, lateral (
          select ${buildRecordVersionExpression(entity)} as version
          from ${getEntityTableName(entity)} where user_id = $1 and id = record_id::uuid
          union all
          select ${buildVersionExpression('entity')}
          from tombstones where user_id = $1 and entity = '${entity}' and id = record_id::uuid
          limit 1
        ) as stored),
      'undoneBatchIds', array(
        select id from import_batches where user_id = $1 and status = 'undone'
          and ${entityRegistry[entity].isImportable ?? false})
    ) as snapshot`,
);

/** Reads all that a merge of writes to `ids` depends on. */
export async function readWriteSnapshot(
  { client, userId, entity }: WriteScope,
  ids: readonly string[],
): Promise<WriteSnapshot> {
  const { rows } = await client.query<{ snapshot: WriteSnapshot }>({
    ...getSnapshotStatement(entity),
    values: [userId, JSON.stringify([...new Set(ids)])],
  });
  if (!rows[0]) throw new Error('snapshot statement returned rowCount=0, expected 1');
  return rows[0].snapshot;
}

const IMPORTED_VERSIONS_STATEMENT: Statement = {
  name: 'list_imported_versions',
  text: IMPORTABLE_ENTITY_NAMES.map(
    (entity) => `
      select ${buildRecordVersionExpression(entity)} as version from ${getEntityTableName(entity)}
      where user_id = $1 and import_batch_id = any($2::uuid[])`,
  ).join(' union all '),
};

/** Returns every record of `importBatchIds`. */
export async function listImportedVersions(
  { client, userId }: WriteScope,
  importBatchIds: readonly string[],
): Promise<RecordVersion[]> {
  if (importBatchIds.length === 0) return [];
  const { rows } = await client.query<{ version: RecordVersion }>({
    ...IMPORTED_VERSIONS_STATEMENT,
    values: [userId, importBatchIds],
  });
  return rows.map((row) => row.version);
}

const getUpsertStatement = defineEntityStatement('upsert_versions', (entity) => {
  const fields = listStoredFields(entity);
  const deletableEntities =
    entity === 'importBatch' ? [entity, ...IMPORTABLE_ENTITY_NAMES] : [entity];
  const deleteSteps = deletableEntities.map(
    (name) => `deleted_${getEntityTableName(name)} as (
      delete from ${getEntityTableName(name)} where user_id = $1
        and id = any(array(select id from upserted_tombstones where entity = '${name}')))`,
  );
  return `
    with upserted_records as (
      insert into ${getEntityTableName(entity)}
        (user_id, revision, ${fields.map((field) => field.column).join()})
      select $1::uuid, input.revision, ${fields.map((field) => field.inputExpression).join()}
      from json_to_recordset($3)
        as input(revision bigint, ${fields.map((field) => field.inputDefinition).join()})
      on conflict (user_id, id) do update set revision = excluded.revision,
        ${fields.map(({ column }) => `${column} = excluded.${column}`).join()}
      returning id
    ), upserted_tombstones as (
      insert into tombstones (user_id, revision, entity, id, updated_at)
      select $1::uuid, input.revision, input.entity, input.id,
        ${UPDATED_AT_FIELD.inputExpression}
      from json_to_recordset($4)
        as input(revision bigint, entity text, id uuid, ${UPDATED_AT_FIELD.inputDefinition})
      on conflict (user_id, entity, id) do update
        set revision = excluded.revision, updated_at = excluded.updated_at
      returning entity, id
    ), deleted_tombstones as (
      delete from tombstones where user_id = $1 and entity = '${entity}'
        and id = any(array(select id from upserted_records))
    ), ${deleteSteps.join()}
    update users set revision = $2, stored_byte_count = $5 where id = $1`;
});

/** Stores `versions`, at most one per id, under the revisions that follow `lockedRevision`. */
export async function upsertVersions(
  { client, userId, entity }: WriteScope,
  lockedRevision: number,
  versions: readonly RecordVersion[],
  storedByteCount: number | null = null,
): Promise<void> {
  const recordRows: object[] = [];
  const tombstoneRows: object[] = [];
  versions.forEach((version, index) => {
    const { record, fieldStamps } = version;
    const revision = lockedRevision + index + 1;
    if (record) recordRows.push({ ...record, fieldStamps, revision });
    else tombstoneRows.push({ ...version, revision });
  });
  await client.query({
    ...getUpsertStatement(entity),
    values: [
      userId,
      lockedRevision + versions.length,
      JSON.stringify(recordRows),
      JSON.stringify(tombstoneRows),
      storedByteCount,
    ],
  });
}
