import type { EntityRecord } from '@cairnwell/core/entities';
import { defineEntityStatement, getEntityTableName, listFields } from './entitySql';
import type { WriteScope } from './writeQueries';

// The subqueries read the statement's snapshot, but the update rechecks the user's latest row. So
// the revisions differ exactly when a write that `not exists` cannot see has committed.
const getInsertStatement = defineEntityStatement('insert_new_record', (entity) => {
  const fields = listFields(entity);
  const tableName = getEntityTableName(entity);
  return `
    with locked_user as (
      update users set revision = revision + 1
      where id = $1 and revision = (select revision from users where id = $1)
        and not exists (select from ${tableName} where user_id = $1 and id = $2)
        and not exists (
          select from tombstones where user_id = $1 and entity = '${entity}' and id = $2)
      returning id, revision
    )
    insert into ${tableName} (user_id, revision, ${fields.map((field) => field.column).join()})
    select locked_user.*, ${fields.map((field) => field.inputExpression).join()}
    from locked_user,
      json_to_record($3) as input(${fields.map((field) => field.inputDefinition).join()})`;
});

/**
 * Returns false, having stored nothing, when `record.id` has a version to merge with or another
 * write of the user intervened.
 */
export async function insertNewRecord(
  { client, userId, entity }: WriteScope,
  record: EntityRecord,
): Promise<boolean> {
  const { rowCount } = await client.query({
    ...getInsertStatement(entity),
    values: [userId, record.id, JSON.stringify(record)],
  });
  return rowCount === 1;
}
