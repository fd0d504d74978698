import type { EntityName } from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import type { Pool } from 'pg';
import {
  buildRecordVersionExpression,
  buildVersionExpression,
  defineEntityStatement,
  getEntityTableName,
  IMPORTABLE_ENTITY_NAMES,
  listFields,
  UPDATED_AT_FIELD,
  type Statement,
} from './entitySql';

export interface WriteScope {
  client: Pick<Pool, 'query'>;
  userId: string;
  entity: EntityName;
}

interface WriteSnapshot {
  revision: number;
  versions: RecordVersion[];
  undoneBatchIds: string[];
}

// Ids are bound as JSON: with an array parameter, PostgreSQL plans again on every execution.
const getSnapshotStatement = defineEntityStatement(
  'read_snapshot',
  (entity) => `
    select json_build_object(
      'revision', revision,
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
          and id in (select json_array_elements_text($3)::uuid))
    ) as snapshot
    from users where id = $1`,
);

function serializeUniqueIds(ids: readonly string[]): string {
  return JSON.stringify([...new Set(ids)]);
}

/** Reads all that a merge depends on. Returns undefined when the user does not exist. */
export async function readWriteSnapshot(
  { client, userId, entity }: WriteScope,
  ids: readonly string[],
  importBatchIds: readonly string[] = [],
): Promise<WriteSnapshot | undefined> {
  const { rows } = await client.query<{ snapshot: WriteSnapshot }>({
    ...getSnapshotStatement(entity),
    values: [userId, serializeUniqueIds(ids), serializeUniqueIds(importBatchIds)],
  });
  return rows[0]?.snapshot;
}

const IMPORT_TOMBSTONES_STATEMENT: Statement = {
  name: 'list_import_tombstones',
  text: IMPORTABLE_ENTITY_NAMES.map(
    (entity) => `
      select ${buildVersionExpression(`'${entity}'`)} as version from ${getEntityTableName(entity)}
      where user_id = $1 and import_batch_id = any($2::uuid[])`,
  ).join(' union all '),
};

/** Returns the tombstones that would delete every record of `importBatchIds`. */
export async function listImportTombstones(
  { client, userId }: WriteScope,
  importBatchIds: readonly string[],
): Promise<RecordVersion[]> {
  if (importBatchIds.length === 0) return [];
  const { rows } = await client.query<{ version: RecordVersion }>({
    ...IMPORT_TOMBSTONES_STATEMENT,
    values: [userId, importBatchIds],
  });
  return rows.map((row) => row.version);
}

// Every step depends on `locked_user`, so the user's row lock is taken first, and nothing is
// written when the revision differs.
const getCommitStatement = defineEntityStatement('commit_versions', (entity) => {
  const fields = listFields(entity);
  const deletableEntities =
    entity === 'importBatch' ? [entity, ...IMPORTABLE_ENTITY_NAMES] : [entity];
  const deleteSteps = deletableEntities.map(
    (name) => `deleted_${getEntityTableName(name)} as (
      delete from ${getEntityTableName(name)} where user_id = $1
        and id = any(array(select id from upserted_tombstones where entity = '${name}')))`,
  );
  return `
    with locked_user as (
      update users set revision = revision + $3 where id = $1 and revision = $2 returning id
    ), upserted_records as (
      insert into ${getEntityTableName(entity)}
        (user_id, revision, ${fields.map((field) => field.column).join()})
      select locked_user.id, input.revision, ${fields.map((field) => field.inputExpression).join()}
      from locked_user, json_to_recordset($4)
        as input(revision bigint, ${fields.map((field) => field.inputDefinition).join()})
      on conflict (user_id, id) do update set revision = excluded.revision,
        ${fields.map(({ column }) => `${column} = excluded.${column}`).join()}
      returning id
    ), upserted_tombstones as (
      insert into tombstones (user_id, revision, entity, id, updated_at)
      select locked_user.id, input.revision, input.entity, input.id,
        ${UPDATED_AT_FIELD.inputExpression}
      from locked_user, json_to_recordset($5)
        as input(revision bigint, entity text, id uuid, ${UPDATED_AT_FIELD.inputDefinition})
      on conflict (user_id, entity, id) do update
        set revision = excluded.revision, updated_at = excluded.updated_at
      returning entity, id
    ), deleted_tombstones as (
      delete from tombstones where user_id = $1 and entity = '${entity}'
        and id = any(array(select id from upserted_records))
    ), ${deleteSteps.join()}
    select id from locked_user`;
});

/**
 * Atomically stores `versions`, at most one per id, each under its own revision. Returns false,
 * having stored nothing, when the user's revision is no longer `expectedRevision`.
 */
export async function commitVersions(
  { client, userId, entity }: WriteScope,
  expectedRevision: number,
  versions: readonly RecordVersion[],
): Promise<boolean> {
  const recordRows: object[] = [];
  const tombstoneRows: object[] = [];
  versions.forEach((version, index) => {
    const revision = expectedRevision + index + 1;
    if (version.record) recordRows.push({ ...version.record, revision });
    else tombstoneRows.push({ ...version, revision });
  });
  const { rowCount } = await client.query({
    ...getCommitStatement(entity),
    values: [
      userId,
      expectedRevision,
      versions.length,
      JSON.stringify(recordRows),
      JSON.stringify(tombstoneRows),
    ],
  });
  return rowCount === 1;
}
